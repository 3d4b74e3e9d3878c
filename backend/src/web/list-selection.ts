import { MAX_QUERY_LENGTH } from '@lookabout/domain';
import { z } from 'zod';
import { SHOPPING_PATH, TOWN_PATH } from './paths';

export const listQuerySchema = z.object({
  q: z.string().trim().max(MAX_QUERY_LENGTH).default(''),
  category: z.string().default(''),
  open: z.literal('now').optional(),
  page: z.coerce.number().int().min(1).default(1),
});

/** What the URL of a list page selects. */
export interface ListSelection {
  isBusinessOnly: boolean;
  query: string;
  /** Empty for all categories. */
  categoryId: string;
  isOpenNowOnly: boolean;
  pageNumber: number;
}

export function toListSelection(
  path: string,
  { q, category, open, page }: z.infer<typeof listQuerySchema>,
): ListSelection {
  return {
    isBusinessOnly: path === SHOPPING_PATH,
    query: q,
    categoryId: category,
    isOpenNowOnly: open === 'now',
    pageNumber: page,
  };
}

/** The inverse of `toListSelection`. Default values are omitted, so each page has one URL. */
export function getListPath(selection: Partial<ListSelection>): string {
  const { isBusinessOnly, query, categoryId, isOpenNowOnly, pageNumber = 1 } = selection;
  const parameters = new URLSearchParams();
  if (query) parameters.set('q', query);
  if (categoryId) parameters.set('category', categoryId);
  if (isOpenNowOnly) parameters.set('open', 'now');
  if (pageNumber > 1) parameters.set('page', String(pageNumber));

  const path = isBusinessOnly ? SHOPPING_PATH : TOWN_PATH;
  return parameters.size > 0 ? `${path}?${parameters.toString()}` : path;
}
