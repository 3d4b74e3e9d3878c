import { CUSTOM_CATEGORY_COLOR } from '@lookabout/domain';
import { Center } from '@mantine/core';
import { mdiMapMarker } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { useCategory } from '../hooks/use-categories';

const ICON_SIZE_RATIO = 0.65;

interface CategoryBadgeProps {
  categoryId: string | null;
  sizePx?: number;
}

export function CategoryBadge({ categoryId, sizePx = 28 }: CategoryBadgeProps): ReactElement {
  const { color = CUSTOM_CATEGORY_COLOR, iconPath = mdiMapMarker } = useCategory(categoryId) ?? {};
  return (
    <Center w={sizePx} h={sizePx} flex="none" bdrs="sm" bg={color} c="var(--color-category-icon)">
      <Icon path={iconPath} sizePx={sizePx * ICON_SIZE_RATIO} />
    </Center>
  );
}
