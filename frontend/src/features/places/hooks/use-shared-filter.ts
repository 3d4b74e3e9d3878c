import { useMemo } from 'react';
import { useSettings } from '@/features/settings';
import { useCatalog } from '../catalog-context';
import { useOpenNowFilter } from '../store';
import type { FilterSelection } from '../types';

/** The filter of Camera, Map and List, without the categories that a sync has since removed. */
export function useSharedFilter(): FilterSelection {
  const { nodesById } = useCatalog().categoryTree;
  const storedIds = useSettings((settings) => settings.activeCategoryIds);
  const categoryIds = useMemo(
    () => storedIds.filter((id) => nodesById.has(id)),
    [storedIds, nodesById],
  );
  const isOpenNowOnly = useOpenNowFilter((state) => state.isOpenNowOnly);
  return { categoryIds, isOpenNowOnly, isBusinessOnly: false };
}
