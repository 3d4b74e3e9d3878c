import { buildSchedule } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import { getCurrentRevision } from './content-transaction';
import { loadPlaceRecords } from './place-records';

it('loads a record as it was saved', async () => {
  const { database } = await setUpDatabase();

  const records = await storePlaces(database, {
    name: `Joe's "Café" \\ 🏰`,
    keywords: ['a,b', '{c}', 'NULL'],
    lat: 49.4106123,
  });

  expect(await loadPlaceRecords(database)).toEqual(records);
});

it('loads only the requested ids', async () => {
  const { database } = await setUpDatabase();
  await storePlaces(database, { id: 'castle' }, { id: 'bridge' });

  expect(await loadPlaceRecords(database, ['bridge', 'unknown'])).toMatchObject([{ id: 'bridge' }]);
});

it('saves only the records that changed', async () => {
  const { database } = await setUpDatabase();
  await storePlaces(database, { name: 'Castle' }, { name: 'Bridge' });

  await storePlaces(database, { name: 'Castle' }, { name: 'Old Bridge' });

  expect(await loadPlaceRecords(database)).toMatchObject([
    { contentVersion: 1 },
    { contentVersion: 2 },
  ]);
});

it('keeps the version for the same hours in another order', async () => {
  const { database } = await setUpDatabase();
  await storePlaces(database, buildSchedule({ weekday: 1 }, { weekday: 2 }));

  await storePlaces(database, buildSchedule({ weekday: 2 }, { weekday: 1 }));

  expect((await getCurrentRevision(database)).version).toBe(1);
});

it('replaces the hours of a changed place', async () => {
  const { database } = await setUpDatabase();
  await storePlaces(database, buildSchedule({ weekday: 1 }, { weekday: 2 }));

  await storePlaces(database, buildSchedule({ weekday: 3 }));

  expect(await loadPlaceRecords(database)).toMatchObject([{ openingHours: [{ weekday: 3 }] }]);
});

it('saves more values than one statement can have parameters', async () => {
  const { database } = await setUpDatabase();

  await storePlaces(database, ...Array(3000).fill({}));

  expect(await loadPlaceRecords(database)).toHaveLength(3000);
});
