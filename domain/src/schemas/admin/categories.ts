import { z } from 'zod';
import type { Category } from '../content';
import { createTextSchema } from '../place-input';

const MAX_NAME_LENGTH = 60;

export const categoryInputSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name'),
  icon: z.string().min(1, 'Choose an icon'),
  parentId: z.string().nullable(),
});
export type CategoryInput = z.infer<typeof categoryInputSchema>;

export interface CategoryIcon {
  name: string;
  /** SVG path data for a view box of 24 by 24. */
  path: string;
}

export interface CategoryDetails extends Category {
  iconPath: CategoryIcon['path'];
  /** Published places, without those of sub-categories. */
  placeCount: number;
  /** False for a built-in sub-category that is stored only once a place uses it. */
  isActive: boolean;
  /** Whether a new place of this category starts in the shopping guide. */
  isBusiness: boolean;
  /** True for a built-in top-level category, which can be neither moved nor deleted. */
  isProtected: boolean;
}
