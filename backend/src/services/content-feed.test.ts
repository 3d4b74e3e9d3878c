import { expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import { lockTable } from '../../test/table-lock';
import { buildContentFeed } from './content-feed';

it('excludes a change that commits while the feed is being read', async () => {
  const { database } = await setUpDatabase();
  await storePlaces(database, { name: 'Old name' });
  const lock = await lockTable(database, 'towns');

  const feed = buildContentFeed(
    database,
    { sinceVersion: 0, includesTombstones: false },
    'http://guide.example',
  );
  await lock.waitForBlockedQuery();
  await storePlaces(database, { name: 'New name' });
  await lock.release();

  expect(await feed).toMatchObject({ contentVersion: 1, places: [{ name: 'Old name' }] });
});
