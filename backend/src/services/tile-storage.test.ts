import JSZip from 'jszip';
import { beforeEach, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { buildTile } from '../../test/tile-helpers';
import { getCurrentRevision, writeContent } from './content-transaction';
import { listArchives } from './package-archives';
import { getStoredFile } from './stored-files';
import { getTileUrlTemplates, storeBaseMap } from './tile-storage';

const TILES = [
  buildTile({ theme: 'dark', zoom: 12, x: 1, y: 2 }),
  buildTile({ theme: 'light', zoom: 12, x: 1, y: 2 }),
  buildTile({ theme: 'light', zoom: 17, x: 32, y: 64 }),
];
const CHANGED_TILES = TILES.with(2, { ...TILES[2], png: Buffer.from('changed') });

let database;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
});

function storeTiles(tiles) {
  return writeContent(database, (change) => storeBaseMap(change, { tiles }));
}

async function readArchive({ theme, fileName }) {
  const zip = await JSZip.loadAsync((await getStoredFile(database, fileName)).content);
  return { theme, paths: Object.keys(zip.files) };
}

it('stores the archives of each theme with the low zooms first', async () => {
  await storeTiles(TILES);

  const archives = await listArchives(database, 'tiles');
  expect(await Promise.all(archives.map(readArchive))).toEqual([
    { theme: 'dark', paths: ['12/1/2.png'] },
    { theme: 'light', paths: ['12/1/2.png'] },
    { theme: 'light', paths: ['17/32/64.png'] },
  ]);
});

it('keeps the content version for an equal base map', async () => {
  await storeTiles(TILES);

  await storeTiles(TILES);

  expect((await getCurrentRevision(database)).version).toBe(1);
});

it('replaces only the archive of a changed tile', async () => {
  await storeTiles(TILES);
  const previousArchives = await listArchives(database, 'tiles');

  await storeTiles(CHANGED_TILES);

  const archives = await listArchives(database, 'tiles');
  expect(archives.slice(0, 2)).toEqual(previousArchives.slice(0, 2));
  expect(archives[2]).not.toEqual(previousArchives[2]);
});

it('has no URL templates without tiles', async () => {
  expect(await getTileUrlTemplates(database)).toBeNull();
});

it('changes the URL template of the changed theme only', async () => {
  await storeTiles(TILES);
  const previousTemplates = await getTileUrlTemplates(database);

  await storeTiles(CHANGED_TILES);

  const templates = await getTileUrlTemplates(database);
  expect(templates.dark).toBe(previousTemplates.dark);
  expect(templates.light).not.toBe(previousTemplates.light);
});
