import { readFile } from 'node:fs/promises';
import {
  buildSearchIndex,
  computeDistanceM,
  containsCoordinate,
  placeInputSchema,
  searchPlaces,
} from '@lookabout/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { getCurrentRevision } from '../../../backend/src/services/content-transaction';
import { loadPlaceRecords, type PlaceRecord } from '../../../backend/src/services/place-records';
import { findTown } from '../../../backend/src/services/town-settings';
import { runCli } from '../../../backend/test/run-cli';
import { writeTemporaryFiles } from '../../../backend/test/temporary-files';
import { createTestDatabase, type TestDatabase } from '../../../backend/test/test-database';
import { getSampleDataPath, HAS_SAMPLE_DATA, HEIDELBERG_CENTRE_BOUNDS } from '../../sample-data';

const { west, south, east, north } = HEIDELBERG_CENTRE_BOUNDS;
const HEIDELBERG_PATH = getSampleDataPath('towns/heidelberg.osm.pbf');
const HEIDELBERG_OPTIONS = `--name Heidelberg --time-zone Europe/Berlin --country DE --region BW --bounds ${west},${south},${east},${north} --skip-tiles`;
const HEIDELBERG_OLD_TOWN = { lat: 49.412, lon: 8.71 };
const CEMETERY_OUTSIDE_CENTRE_OSM_ID = 'way/171650802';
const MONACO_PATH = getSampleDataPath('towns/monaco.osm.pbf');
const MONACO_OPTIONS = '--name Monaco --time-zone Europe/Monaco --country MC';
const MONACO_TERRITORIAL_SEA = { lat: 43.7, lon: 7.43 };

let testDatabase: TestDatabase;
let places: PlaceRecord[];

function importExtract(filePath: string, options: string) {
  return runCli(testDatabase.url, ['import-osm', filePath, ...options.split(' ')]);
}

async function setUpTown(filePath: string, options: string) {
  testDatabase = await createTestDatabase();
  expect(await importExtract(filePath, options)).toMatchObject({ exitCode: 0 });
  places = await loadPlaceRecords(testDatabase.database);
  return testDatabase.drop;
}

describe.skipIf(!HAS_SAMPLE_DATA)('Heidelberg centre', () => {
  beforeAll(() => setUpTown(HEIDELBERG_PATH, HEIDELBERG_OPTIONS));

  it('has the Brückentor under the query "bruckentor"', () => {
    const titledPlaces = places.map((place) => ({ ...place, title: place.name }));
    const index = buildSearchIndex(titledPlaces, () => '');

    const results = searchPlaces(index, 'bruckentor', 'primaryText');

    expect(results.map((place) => place.id)).toContain('osm-way-166503041');
  });

  it('has hours for at least 90 % of the tagged places', () => {
    const taggedPlaces = places.filter((place) => place.hoursExpression !== null);
    const placesWithHours = taggedPlaces.filter((place) => place.openingHours.length > 0);

    expect(placesWithHours.length / taggedPlaces.length).toBeGreaterThanOrEqual(0.9);
  });

  it('has every described sight within its bounds', async () => {
    const csv = await readFile(getSampleDataPath('descriptions/heidelberg-places-en.csv'), 'utf8');
    const describedOsmIds = csv.match(/^(node|way|relation)\/\d+/gm)!;
    const osmIds = new Set(places.map((place) => place.osmId));

    expect(describedOsmIds.filter((osmId) => !osmIds.has(osmId))).toEqual([
      CEMETERY_OUTSIDE_CENTRE_OSM_ID,
    ]);
  });

  it('has each named stop once', () => {
    const stopNames = places
      .filter(({ categoryId, name }) => categoryId.endsWith('-stop') && name)
      .map(({ name }) => name);

    expect(stopNames).toContain('Bismarckplatz');
    expect(stopNames).toEqual([...new Set(stopNames)]);
  });

  it('has only places that the place editor accepts', () => {
    expect(places.filter((place) => !placeInputSchema.safeParse(place).success)).toEqual([]);
  });

  it('has its centre in the old town', async () => {
    const town = await findTown(testDatabase.database);

    expect(computeDistanceM(town!.center!, HEIDELBERG_OLD_TOWN)).toBeLessThan(300);
  });

  it('keeps the version on a second import', async () => {
    const revision = await getCurrentRevision(testDatabase.database);

    const { stdout } = await importExtract(HEIDELBERG_PATH, HEIDELBERG_OPTIONS);

    expect(stdout).toBe(`Places: 0 new, 0 changed, ${places.length} unchanged.\n`);
    expect(await getCurrentRevision(testDatabase.database)).toEqual(revision);
  });

  it('gets every photo that names an OSM element', async () => {
    const { stdout } = await runCli(testDatabase.url, [
      'import-images',
      getSampleDataPath('photos/photos.csv'),
    ]);

    expect(stdout).toBe('Photos: 20 added, 0 already there, 19 without a place, 0 refused.\n');
  });
});

describe.skipIf(!HAS_SAMPLE_DATA)('Monaco', () => {
  beforeAll(() => setUpTown(MONACO_PATH, MONACO_OPTIONS));

  it.each([
    ['Palais princier de Monaco', 'castle'],
    ['Musée Océanographique', 'museum'],
    ['Casino de Monte Carlo', 'landmark'],
  ])('has %s as one %s', (name, categoryId) => {
    expect(
      places.filter((place) => place.name === name && place.categoryId === categoryId),
    ).toHaveLength(1);
  });

  it('has default bounds without the territorial sea', async () => {
    const town = await findTown(testDatabase.database);

    expect(containsCoordinate(town!.bounds!, MONACO_TERRITORIAL_SEA)).toBe(false);
  });

  it('is unchanged by a truncated extract', async () => {
    const content = await readFile(MONACO_PATH);
    const filePath = await writeTemporaryFiles({ 'monaco.osm.pbf': content.subarray(0, -1000) });

    expect(await importExtract(filePath, MONACO_OPTIONS)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('truncated'),
    });
    expect(await getCurrentRevision(testDatabase.database)).toMatchObject({ version: 1 });
  });
});
