import type { CategoryNode } from '@lookabout/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { updateSettings } from '@/features/settings';
import { useCatalog } from '../catalog-context';
import { useSharedFilter } from '../hooks/use-shared-filter';
import { getHighlightedIds, toggleCategory } from '../services/category-selection';
import { clearFilters, toggleOpenNowFilter } from '../store';
import { CategoryChip } from './CategoryChip';
import { OpenNowChip } from './OpenNowChip';

/** The filter that Camera, Map and List share. A selected category reveals a row of its children. */
export const FilterChips = memo(function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const { categoryTree, places } = useCatalog();
  const { categoryIds: selectedIds, isOpenNowOnly } = useSharedFilter();
  const usedIds = useMemo(
    () => new Set(places.flatMap((place) => place.category.pathIds)),
    [places],
  );

  const highlightedIds = getHighlightedIds(categoryTree, selectedIds);
  const isOffered = ({ id }: CategoryNode): boolean => usedIds.has(id) || highlightedIds.has(id);
  const listRevealedChildren = (categories: CategoryNode[]): CategoryNode[] =>
    categories
      .filter(({ id }) => highlightedIds.has(id))
      .flatMap(({ children }) => [...children, ...listRevealedChildren(children)]);
  const subCategories = listRevealedChildren(categoryTree.roots).filter(isOffered);

  const renderChip = (category: CategoryNode): ReactElement => (
    <CategoryChip
      key={category.id}
      category={category}
      isSelected={highlightedIds.has(category.id)}
      onPress={() =>
        updateSettings({ activeCategoryIds: toggleCategory(categoryTree, selectedIds, category) })
      }
    />
  );

  return (
    <View>
      <ChipRow>
        <Chip
          label={t('places.all')}
          isSelected={highlightedIds.size === 0 && !isOpenNowOnly}
          onPress={clearFilters}
        />
        <OpenNowChip isSelected={isOpenNowOnly} onPress={toggleOpenNowFilter} />
        {categoryTree.roots.filter(isOffered).map(renderChip)}
      </ChipRow>
      {subCategories.length > 0 && <ChipRow>{subCategories.map(renderChip)}</ChipRow>}
    </View>
  );
});
