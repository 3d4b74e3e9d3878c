import type { CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ICON_SIZES } from '@/constants/theme';
import { CategoryIcon, getCategoryIconName } from './CategoryIcon';

interface CategoryChipProps {
  category: CategoryNode;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, isSelected, onPress }: CategoryChipProps): ReactElement {
  const icon = isSelected ? (
    <Icon name={getCategoryIconName(category)} color="onPrimary" />
  ) : (
    <CategoryIcon category={category} size={ICON_SIZES.medium} />
  );
  return <Chip label={category.name} icon={icon} isSelected={isSelected} onPress={onPress} />;
}
