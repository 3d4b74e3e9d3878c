import type { CategoryInput } from '@lookabout/domain';
import { beforeEach, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import {
  createCategory,
  deleteCategory,
  listCategoryDetails,
  updateCategory,
} from './category-editing';
import { listCategories } from './category-records';
import { getCurrentRevision } from './content-transaction';

const WINE = { name: 'Wine', icon: 'glass-wine', parentId: null };

let database: Database;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
});

function editCategory(categoryId: string, changes: Partial<CategoryInput>) {
  return updateCategory(database, categoryId, {
    fields: { ...WINE, ...changes },
    baseFields: WINE,
  });
}

it('creates a sub-category in an empty database', async () => {
  const category = await createCategory(database, { ...WINE, parentId: 'food' });

  expect(await listCategories(database)).toContainEqual(category);
});

it('raises the content version for a new name', async () => {
  const { id } = await createCategory(database, WINE);

  await editCategory(id, { name: 'Wineries' });

  expect((await getCurrentRevision(database)).version).toBe(2);
});

it('refuses a name that would replace a newer one', async () => {
  const { id } = await createCategory(database, WINE);
  await editCategory(id, { name: 'Wineries' });

  await expect(editCategory(id, { name: 'Vineyards' })).rejects.toThrow('“Wineries”');
});

it.each([
  ['cafe', true],
  ['museum', false],
])('reports for %s that isBusiness is %s', async (id, isBusiness) => {
  expect(await listCategoryDetails(database)).toContainEqual(
    expect.objectContaining({ id, isBusiness }),
  );
});

it('counts the published places of a category', async () => {
  await storePlaces(database, {}, { deleted: true });

  expect(await listCategoryDetails(database)).toContainEqual(
    expect.objectContaining({ id: 'museum', placeCount: 1, isActive: true }),
  );
});

it.each(['icon', 'parentId'])('refuses an unknown %s', async (field) => {
  await expect(createCategory(database, { ...WINE, [field]: 'constructor' })).rejects.toMatchObject(
    { field },
  );
});

it('refuses the name of a sibling', async () => {
  await createCategory(database, WINE);

  await expect(createCategory(database, { ...WINE, name: 'wine' })).rejects.toMatchObject({
    field: 'name',
  });
});

it('refuses a category as its own parent', async () => {
  const { id } = await createCategory(database, WINE);

  await expect(editCategory(id, { parentId: id })).rejects.toThrow('cannot belong to itself');
});

it('refuses a descendant as parent', async () => {
  const { id } = await createCategory(database, WINE);
  const child = await createCategory(database, { ...WINE, parentId: id });
  const grandchild = await createCategory(database, { ...WINE, parentId: child.id });

  await expect(editCategory(id, { parentId: grandchild.id })).rejects.toThrow('its sub-categories');
});

it('deletes an unused category', async () => {
  const category = await createCategory(database, WINE);

  await deleteCategory(database, category.id);

  expect(await listCategories(database)).not.toContainEqual(category);
});

it.each([{ deleted: false }, { deleted: true }])(
  'keeps a category with a place that has %j',
  async (place) => {
    await storePlaces(database, place);

    await expect(deleteCategory(database, 'museum')).rejects.toThrow('"Museum" is still in use');
  },
);

it('keeps a category with a sub-category', async () => {
  const { id } = await createCategory(database, WINE);
  await createCategory(database, { ...WINE, parentId: id });

  await expect(deleteCategory(database, id)).rejects.toThrow('still has sub-categories');
});

it('keeps a built-in top-level category', async () => {
  await expect(deleteCategory(database, 'trade')).rejects.toThrow('cannot be deleted');
});
