import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  BUILT_IN_CATEGORIES,
  buildCategoryTree,
  expandCategoryIds,
  getCategoryPath,
  normalizeSearchText,
  type Category,
  type CategoryDetails,
  type CategoryInput,
  type FormEdit,
} from '@lookabout/domain';
import { count, eq, not } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../core/database';
import { ConflictError, InvalidInputError, NotFoundError } from '../core/errors';
import { getIconPath, isIconName } from '../core/icons';
import { categories } from '../models/category';
import { places } from '../models/place';
import { isBusinessCategory } from '../osm/places/place-details';
import {
  ensureBuiltInCategories,
  listAvailableCategories,
  listCategories,
} from './category-records';
import { writeContent, type ContentChange } from './content-transaction';
import { applyFormEdit } from './form-edits';

/** Every import creates these again, and the app's colours and filters refer to them. */
const PROTECTED_IDS = new Set(
  BUILT_IN_CATEGORIES.filter(({ parentId }) => parentId === null).map(({ id }) => id),
);

export async function listCategoryDetails(executor: QueryExecutor): Promise<CategoryDetails[]> {
  const storedIds = new Set((await listCategories(executor)).map(({ id }) => id));
  const countRows = await executor
    .select({ id: places.categoryId, placeCount: count() })
    .from(places)
    .where(not(places.deleted))
    .groupBy(places.categoryId);
  const placeCountsById = new Map(countRows.map(({ id, placeCount }) => [id, placeCount]));
  const availableCategories = await listAvailableCategories(executor);
  const tree = buildCategoryTree(availableCategories);

  return availableCategories.map((category) => ({
    ...category,
    iconPath: getIconPath(category.icon),
    placeCount: placeCountsById.get(category.id) ?? 0,
    isActive: storedIds.has(category.id) || PROTECTED_IDS.has(category.id),
    isBusiness: isBusinessCategory(category.id, getCategoryPath(tree, category.id)[0].id),
    isProtected: PROTECTED_IDS.has(category.id),
  }));
}

/** Stores a built-in category on its first use. For an unknown id, the error names `field`. */
export async function ensureCategory(
  change: ContentChange,
  categoryId: string,
  field: string,
): Promise<void> {
  await ensureBuiltInCategories(change, [categoryId]);
  const storedCount = await change.transaction.$count(categories, eq(categories.id, categoryId));
  if (storedCount === 0) throw new InvalidInputError('This category no longer exists', field);
}

async function getCategory(executor: QueryExecutor, categoryId: string): Promise<Category> {
  const category = (await listAvailableCategories(executor)).find(({ id }) => id === categoryId);
  if (!category) throw new NotFoundError(`No category has the id "${categoryId}".`);
  return category;
}

function assertValidParent({ id, parentId }: Category, storedCategories: Category[]): void {
  if (parentId === null) return;
  if (PROTECTED_IDS.has(id)) {
    throw new InvalidInputError('This main category cannot be moved', 'parentId');
  }
  if (expandCategoryIds(buildCategoryTree(storedCategories), [id]).has(parentId)) {
    throw new InvalidInputError(
      'A category cannot belong to itself or to one of its sub-categories',
      'parentId',
    );
  }
}

function assertUniqueName(category: Category, storedCategories: Category[]): void {
  const isDuplicate = storedCategories.some(
    ({ id, name, parentId }) =>
      id !== category.id &&
      parentId === category.parentId &&
      normalizeSearchText(name) === normalizeSearchText(category.name),
  );
  if (isDuplicate)
    throw new InvalidInputError('There is already a category with this name', 'name');
}

async function saveCategory(change: ContentChange, category: Category): Promise<Category> {
  if (!isIconName(category.icon)) throw new InvalidInputError('Choose an icon', 'icon');
  if (category.parentId !== null) await ensureCategory(change, category.parentId, 'parentId');
  const storedCategories = await listCategories(change.transaction);
  assertValidParent(category, storedCategories);
  assertUniqueName(category, storedCategories);

  change.raiseVersion();
  await change.transaction
    .insert(categories)
    .values(category)
    .onConflictDoUpdate({ target: categories.id, set: category });
  return category;
}

/** The new category is sorted after its siblings. */
export function createCategory(database: Database, input: CategoryInput): Promise<Category> {
  return writeContent(database, async (change) => {
    const availableCategories = await listAvailableCategories(change.transaction);
    const sortOrder = Math.max(...availableCategories.map((category) => category.sortOrder)) + 1;
    return saveCategory(change, { id: randomUUID(), sortOrder, ...input });
  });
}

export function updateCategory(
  database: Database,
  categoryId: string,
  edit: FormEdit<CategoryInput>,
): Promise<Category> {
  return writeContent(database, async (change) => {
    const currentCategory = await getCategory(change.transaction, categoryId);
    const category = applyFormEdit(currentCategory, edit);
    return isDeepStrictEqual(category, currentCategory) ? category : saveCategory(change, category);
  });
}

async function assertDeletable(executor: QueryExecutor, { id, name }: Category): Promise<void> {
  if (PROTECTED_IDS.has(id))
    throw new ConflictError(`The main category "${name}" cannot be deleted.`);
  if ((await executor.$count(categories, eq(categories.parentId, id))) > 0) {
    throw new ConflictError(`"${name}" still has sub-categories. Move or delete them first.`);
  }
  if ((await executor.$count(places, eq(places.categoryId, id))) > 0) {
    throw new ConflictError(
      `"${name}" is still in use. Move its places to another category first, deleted places too.`,
    );
  }
}

export function deleteCategory(database: Database, categoryId: string): Promise<void> {
  return writeContent(database, async ({ transaction, raiseVersion }) => {
    await assertDeletable(transaction, await getCategory(transaction, categoryId));
    raiseVersion();
    await transaction.delete(categories).where(eq(categories.id, categoryId));
  });
}
