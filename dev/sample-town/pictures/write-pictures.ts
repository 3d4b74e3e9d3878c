import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';
import type { MappedPlace } from '../map/generate-extract';
import { SAMPLE_OPERATOR } from '../operator';
import { drawPlacePictures } from './place-pictures';

const JPEG_OPTIONS = { quality: 95, chromaSubsampling: '4:4:4' };

/** Renders the pictures of `places` into `outputDirectory`, and returns the path of their CSV. */
export async function writePictures(
  places: MappedPlace[],
  outputDirectory: string,
): Promise<string> {
  const pictures = places.flatMap((place, index) =>
    drawPlacePictures(place, index).map((picture) => ({ ...picture, osmId: place.osmId })),
  );
  const rows = await Promise.all(
    pictures.map(async ({ svg, caption, osmId }, index) => {
      const file = `picture-${index}.jpg`;
      await sharp(Buffer.from(svg)).jpeg(JPEG_OPTIONS).toFile(join(outputDirectory, file));
      return { file, caption, osm_id: osmId, credit: SAMPLE_OPERATOR.operatorName };
    }),
  );
  const csvPath = join(outputDirectory, 'photos.csv');
  await writeFile(csvPath, Papa.unparse(rows));
  return csvPath;
}
