import type { CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { ICON_SIZES } from '@/constants/theme';
import { CategoryIcon } from './CategoryIcon';

interface CategoryChipProps {
  category: CategoryNode;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactElement {
  return (
    <Chip
      {...chipProps}
      label={category.name}
      icon={<CategoryIcon category={category} size={ICON_SIZES.medium} />}
    />
  );
}
