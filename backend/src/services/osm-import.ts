import type { Bounds, OsmImportResult } from '@lookabout/domain';
import type { Database } from '../core/database';
import { InvalidInputError } from '../core/errors';
import type { ProgressListener } from '../core/progress';
import { getHolidayWarning } from '../osm/hours/hours-converter';
import { extractPlaces } from '../osm/places/extract-places';
import { computeDefaultBounds, computeTownCenter } from '../osm/places/town-extent';
import { readExtract } from '../osm/read-extract';
import { assertTileCount, renderBaseMap } from '../tiles/render-base-map';
import { writeContent } from './content-transaction';
import { storeOsmPlaces } from './osm-places';
import { replaceArchives } from './package-archives';
import { storeBaseMap } from './tile-storage';
import { findTown, saveTown } from './town-settings';
import { buildGraphArchive } from './walking-graph';

export interface OsmImportOptions {
  filePath: string;
  /** The town's name. */
  name: string;
  timeZone: string;
  /** ISO 3166-1 alpha-2, upper case. */
  countryCode: string;
  /** Defaults to the stored region. */
  region?: string | null;
  /** Defaults to the extent of the buildings. */
  bounds?: Bounds | null;
  /** Keeps the stored base map. */
  skipTiles?: boolean;
}

async function findStoredRegion(database: Database, countryCode: string): Promise<string | null> {
  const town = await findTown(database);
  return town?.countryCode === countryCode ? town.region : null;
}

/** Imports the town of an extract in one transaction; after a failure nothing has changed. */
export async function importOsmExtract(
  database: Database,
  options: OsmImportOptions,
  onProgress: ProgressListener,
): Promise<OsmImportResult> {
  const { filePath, name, timeZone, countryCode } = options;
  const region = options.region ?? (await findStoredRegion(database, countryCode));
  const reportStage = (stage: string): void =>
    onProgress({ stage, completedCount: 0, totalCount: 1 });

  reportStage('Reading the extract');
  const extract = await readExtract(filePath);
  const bounds = options.bounds ?? computeDefaultBounds(extract);
  if (!options.skipTiles) assertTileCount(bounds);

  reportStage('Finding places');
  const places = await extractPlaces(extract, bounds, { countryCode, region });
  if (places.length === 0) {
    const { west, south, east, north } = bounds;
    throw new InvalidInputError(
      `The extract has no places within the bounds west ${west}, south ${south}, east ${east}, north ${north}.`,
    );
  }
  const center = computeTownCenter(places, bounds);

  reportStage('Building the walking routes');
  const graphArchive = await buildGraphArchive(extract, bounds);
  const baseMap = options.skipTiles ? null : await renderBaseMap(extract, bounds, onProgress);

  reportStage('Saving');
  const counts = await writeContent(database, async (change) => {
    await saveTown(change, { name, timeZone, countryCode, region, bounds, center });
    await replaceArchives(change, 'graph', [graphArchive]);
    if (baseMap) await storeBaseMap(change, baseMap);
    return storeOsmPlaces(change, places);
  });
  return { ...counts, holidayWarning: getHolidayWarning({ countryCode, region }) };
}
