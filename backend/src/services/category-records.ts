import { BUILT_IN_CATEGORIES, type Category } from '@lookabout/domain';
import type { QueryExecutor } from '../core/database';
import { categories } from '../models/category';
import type { ContentChange } from './content-transaction';

export function listCategories(executor: QueryExecutor): Promise<Category[]> {
  return executor.select().from(categories).orderBy(categories.sortOrder, categories.id);
}

/** Includes the built-in categories that no place has used yet. */
export async function listAvailableCategories(executor: QueryExecutor): Promise<Category[]> {
  const storedCategories = await listCategories(executor);
  const storedIds = new Set(storedCategories.map(({ id }) => id));
  const getRank = ({ id }: Category): number =>
    BUILT_IN_CATEGORIES.findIndex((category) => category.id === id);
  // A fixed order gives an ambiguous name the same category before and after an import.
  return [...storedCategories, ...BUILT_IN_CATEGORIES.filter(({ id }) => !storedIds.has(id))].sort(
    (a, b) => getRank(a) - getRank(b),
  );
}

/** Inserts the built-in top-level categories, and the built-in ones among `categoryIds`, where missing. */
export async function ensureBuiltInCategories(
  { transaction, raiseVersion }: ContentChange,
  categoryIds: string[],
): Promise<void> {
  const requiredIds = new Set(categoryIds);
  const insertedRows = await transaction
    .insert(categories)
    .values(
      BUILT_IN_CATEGORIES.filter(({ id, parentId }) => parentId === null || requiredIds.has(id)),
    )
    .onConflictDoNothing()
    .returning({ id: categories.id });
  if (insertedRows.length > 0) raiseVersion();
}
