import type { CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { getIconPath } from '../../core/icons';
import { Icon } from './Icon';

interface CategoryIconProps {
  category: CategoryNode;
  /** An `artwork` fills its parent where a place has no photo. */
  variant?: 'badge' | 'pin' | 'artwork';
}

export function CategoryIcon({ category, variant = 'badge' }: CategoryIconProps): ReactElement {
  return (
    <span
      className={`category-icon category-${variant}`}
      style={{ backgroundColor: category.color }}
    >
      <Icon path={getIconPath(category.icon)} />
    </span>
  );
}
