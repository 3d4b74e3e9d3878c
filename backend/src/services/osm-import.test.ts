import { buildTown } from '@lookabout/domain/test';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExtractBuilder } from '../../test/extract-builder';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import { writeTemporaryFiles } from '../../test/temporary-files';
import type { Database } from '../core/database';
import type { OsmNode } from '../osm/extract';
import { getCurrentRevision, writeContent } from './content-transaction';
import { applyOperatorEdit } from './operator-edits';
import { importOsmExtract, type OsmImportOptions } from './osm-import';
import { listArchives } from './package-archives';
import { loadPlaceRecords, savePlaceRecords, type PlaceRecord } from './place-records';
import { findTown } from './town-settings';

const TOWN = {
  name: 'Testford',
  timeZone: 'Europe/Berlin',
  countryCode: 'DE',
  bounds: buildTown().bounds,
};
const CAFE_ID = 'osm-node-1';

let database: Database;
let builder: ExtractBuilder;
let cafeNode: OsmNode;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
  builder = new ExtractBuilder();
  cafeNode = builder.addNode([10, 10], {
    amenity: 'cafe',
    name: 'Linden',
    opening_hours: 'Mo 09:00-18:00; PH off',
  });
  builder.addRectangle([100, 5], [120, 25], { tourism: 'museum', name: 'Mill', building: 'yes' });
  builder.addWay(
    [
      [0, 0],
      [200, 0],
    ],
    { highway: 'residential' },
  );
});

async function runImport(overrides: Partial<OsmImportOptions> = {}) {
  const filePath = await writeTemporaryFiles({ 'town.osm': builder.toXml() });
  return importOsmExtract(database, { filePath, ...TOWN, skipTiles: true, ...overrides }, vi.fn());
}

async function loadCafe() {
  return (await loadPlaceRecords(database, [CAFE_ID]))[0];
}

function saveRecord(record: PlaceRecord) {
  return writeContent(database, (change) => savePlaceRecords(change, [record]));
}

describe('first import', () => {
  it('stores a place with its hours under an id derived from OSM', async () => {
    await runImport();

    expect(await loadCafe()).toMatchObject({
      osmId: 'node/1',
      categoryId: 'cafe',
      openingHours: [{ weekday: 1, opens: '09:00', closes: '18:00' }],
    });
  });

  it('stores the town', async () => {
    await runImport();

    expect(await findTown(database)).toMatchObject(TOWN);
  });

  it('builds the walking graph but no tiles with skipTiles', async () => {
    await runImport({ skipTiles: true });

    expect(await listArchives(database, 'graph')).toHaveLength(1);
    expect(await listArchives(database, 'tiles')).toEqual([]);
  });

  it('renders the base map in both themes', async () => {
    await runImport({ skipTiles: false, bounds: null });

    const archives = await listArchives(database, 'tiles');
    expect(new Set(archives.map(({ theme }) => theme))).toEqual(new Set(['light', 'dark']));
  });

  it('imports an extract without ways', async () => {
    builder.extract.ways.clear();

    expect(await runImport({ bounds: null })).toMatchObject({ createdCount: 1 });
  });

  it('completes a place that the operator added instead of repeating it', async () => {
    const { lat, lon } = cafeNode;
    await storePlaces(database, { name: 'LINDEN', lat, lon, editedFields: ['name'] });

    await runImport();

    expect(await loadPlaceRecords(database)).toMatchObject([
      { id: 'place-1', name: 'LINDEN', osmId: 'node/1', openingHours: [{ weekday: 1 }] },
      { name: 'Mill' },
    ]);
  });

  it('stores nothing when the bounds hold no place', async () => {
    await expect(runImport({ bounds: { west: 49, south: 8, east: 50, north: 9 } })).rejects.toThrow(
      'no places within the bounds',
    );

    expect(await findTown(database)).toBeNull();
  });
});

describe('later import', () => {
  beforeEach(async () => {
    await runImport();
  });

  it('keeps the version for the same extract', async () => {
    expect(await runImport()).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
    expect(await getCurrentRevision(database)).toMatchObject({ version: 1 });
  });

  it('keeps the region when none is given', async () => {
    await runImport({ region: 'BW' });

    await runImport();

    expect(await findTown(database)).toMatchObject({ region: 'BW' });
  });

  it('updates the fields that the operator has not edited', async () => {
    await saveRecord(applyOperatorEdit(await loadCafe(), { name: 'Café Linden' }));
    Object.assign(cafeNode.tags, { name: 'Lindenhof', phone: '+49 6221 111' });

    await runImport();

    expect(await loadCafe()).toMatchObject({ name: 'Café Linden', phone: '+49 6221 111' });
  });

  it('does not revive a deleted place', async () => {
    await saveRecord({ ...(await loadCafe()), deleted: true });

    expect(await runImport()).toMatchObject({ createdCount: 0, skippedCount: 1 });
    expect(await loadCafe()).toMatchObject({ deleted: true });
  });

  it('flags a place that the extract lacks without deleting it', async () => {
    cafeNode.tags = {};

    expect(await runImport()).toMatchObject({ missingCount: 1 });
    expect(await loadCafe()).toMatchObject({ isMissingFromExtract: true, deleted: false });
  });

  it('clears the flag of a place that has returned', async () => {
    await saveRecord({ ...(await loadCafe()), isMissingFromExtract: true });

    await runImport();

    expect(await loadCafe()).toMatchObject({ isMissingFromExtract: false });
  });

  it('does not flag a place that the operator created', async () => {
    await storePlaces(database, { osmId: null });

    expect(await runImport()).toMatchObject({ missingCount: 0 });
  });

  it('keeps the id when a building becomes the more detailed copy', async () => {
    builder.addRectangle([5, 5], [20, 20], { ...cafeNode.tags, wheelchair: 'yes' });

    expect(await runImport()).toMatchObject({ createdCount: 0, updatedCount: 1 });
    expect(await loadCafe()).toMatchObject({ wheelchair: 'yes' });
  });

  it('keeps the id when a building replaces the node', async () => {
    builder.addRectangle([5, 5], [20, 20], cafeNode.tags);
    cafeNode.tags = {};

    expect(await runImport()).toMatchObject({ createdCount: 0, updatedCount: 1, missingCount: 0 });
  });

  it('does not revive a deleted place that is mapped anew', async () => {
    await saveRecord({ ...(await loadCafe()), deleted: true });
    builder.addNode([12, 10], cafeNode.tags);
    cafeNode.tags = {};

    expect(await runImport()).toMatchObject({ createdCount: 0, skippedCount: 1 });
  });
});
