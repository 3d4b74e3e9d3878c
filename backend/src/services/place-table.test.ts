import { placeTableQuerySchema, type PlaceTableQuery } from '@lookabout/domain';
import { buildSchedule } from '@lookabout/domain/test';
import { afterAll, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storeImage } from '../../test/store-content';
import { storePlaces } from '../../test/store-places';
import { createTestDatabase } from '../../test/test-database';
import { createPlaceTable, type PlaceTable } from './place-table';

const town = await createTestDatabase();
afterAll(town.drop);
await storePlaces(
  town.database,
  { name: 'Café Linden', categoryId: 'cafe', street: 'Hauptstraße 1', ...buildSchedule({}) },
  { name: '', categoryId: 'toilets', hoursText: 'In summer', isMissingFromExtract: true },
  { id: 'mill', name: 'Old Mill', description: 'Still grinds flour.' },
  { name: 'Closed Gallery', deleted: true },
);
await storeImage(town.database, { placeId: 'mill' });
const townTable = createPlaceTable(town.database);

async function listTitles(table: PlaceTable, query: Partial<PlaceTableQuery> = {}) {
  const { items } = await table.getPage(placeTableQuerySchema.parse(query));
  return items.map(({ title }) => title);
}

async function setUpTable(placeCount: number) {
  const { database } = await setUpDatabase();
  await storePlaces(database, ...Array(placeCount).fill({}));
  return { database, table: createPlaceTable(database) };
}

it.each<[Partial<PlaceTableQuery>, string[]]>([
  [{}, ['Café Linden', 'Old Mill', 'Toilets']],
  [{ search: 'hauptstrasse CAFE' }, ['Café Linden']],
  [{ search: 'museum' }, ['Old Mill']],
  [{ categoryId: 'food' }, ['Café Linden']],
  [{ missing: 'photo' }, ['Café Linden', 'Toilets']],
  [{ missing: 'hours' }, ['Old Mill']],
  [{ missing: 'description', categoryId: 'facilities' }, ['Toilets']],
  [{ status: 'review' }, ['Toilets']],
  [{ status: 'deleted' }, ['Closed Gallery']],
])('lists %j as %j', async (query, expectedTitles) => {
  expect(await listTitles(townTable, query)).toEqual(expectedTitles);
});

it('sorts the latest change first', async () => {
  expect((await listTitles(townTable, { sort: 'updatedAt' }))[0]).toBe('Old Mill');
});

it('counts missing details among published places only', async () => {
  expect(await townTable.countPlaces()).toEqual({
    published: 3,
    review: 1,
    deleted: 1,
    photo: 2,
    hours: 1,
    description: 2,
  });
});

it('shows a change that was stored after its index was built', async () => {
  const { database, table } = await setUpTable(1);
  await listTitles(table);

  await storePlaces(database, { name: 'New Museum' });

  expect(await listTitles(table)).toEqual(['New Museum']);
});

it('answers a page beyond the end with the last page', async () => {
  const { table } = await setUpTable(51);

  const page = await table.getPage(placeTableQuerySchema.parse({ page: 9 }));

  expect(page).toMatchObject({ page: 2, pageCount: 2, totalCount: 51, items: [{}] });
});

it('lists the ids of all pages', async () => {
  const { table } = await setUpTable(51);

  expect(await table.listPlaceIds(placeTableQuerySchema.parse({}))).toHaveLength(51);
});
