import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '../../backend/src/core/database';
import type { ProgressListener } from '../../backend/src/core/progress';
import { writeContent } from '../../backend/src/services/content-transaction';
import { importImages } from '../../backend/src/services/image-import';
import { importOsmExtract } from '../../backend/src/services/osm-import';
import { saveTown } from '../../backend/src/services/town-settings';
import { generateExtract } from './map/generate-extract';
import { SAMPLE_OPERATOR } from './operator';
import { writePictures } from './pictures/write-pictures';
import { SAMPLE_TOWN } from './town';
import { readTownData } from './town-data';

const ignoreProgress: ProgressListener = () => undefined;

/** Generates the town's extract and pictures, and imports them as an operator's files would be. */
export async function seedSampleTown(database: Database): Promise<void> {
  const { name, timeZone, countryCode, bounds, startPosition } = SAMPLE_TOWN;
  const town = { name, timeZone, countryCode, region: 'England', bounds };
  const { xml, places } = generateExtract(readTownData());
  const outputDirectory = await mkdtemp(join(tmpdir(), 'lookabout-sample-town-'));
  try {
    const filePath = join(outputDirectory, 'town.osm');
    await writeFile(filePath, xml);
    const [csvPath] = await Promise.all([
      writePictures(places, outputDirectory),
      importOsmExtract(database, { ...town, filePath }, ignoreProgress),
    ]);
    await importImages(database, csvPath, ignoreProgress);
    await writeContent(database, (change) =>
      saveTown(change, { ...town, ...SAMPLE_OPERATOR, center: startPosition }),
    );
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
