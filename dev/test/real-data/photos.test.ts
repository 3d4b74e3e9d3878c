import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { processPhoto } from '../../../backend/src/services/photo-processing';
import { getSampleDataPath, HAS_SAMPLE_DATA } from '../../sample-data';

async function processSample(fileName: string) {
  return processPhoto(await readFile(getSampleDataPath(`photos/exif/${fileName}`)), fileName);
}

/** Returns the mean difference of the red channels, from 0 to 255. */
async function measureDifference(image: Buffer, otherImage: Buffer) {
  const difference = await sharp(image)
    .composite([{ input: otherImage, blend: 'difference' }])
    .toBuffer();
  return (await sharp(difference).stats()).channels[0].mean;
}

describe.skipIf(!HAS_SAMPLE_DATA)('photos with EXIF data', () => {
  it.each([2, 3, 4, 5, 6, 7, 8])('turns orientation %i upright', async (orientation) => {
    const uprightPhoto = await processSample('landscape-orientation-1.jpg');

    const photo = await processSample(`landscape-orientation-${orientation}.jpg`);

    expect(await measureDifference(photo.display, uprightPhoto.display)).toBeLessThan(5);
  });

  it('gives a rotated portrait its upright size', async () => {
    const { width, height } = await processSample('portrait-orientation-6.jpg');

    expect(width / height).toBeCloseTo(2 / 3);
  });

  describe.each(['gps-berlin-cathedral.jpg', 'gps-helsinki-harbour.jpg'])('%s', (fileName) => {
    it('loses its EXIF and XMP data', async () => {
      const { exif, xmp } = await sharp((await processSample(fileName)).display).metadata();

      expect([exif, xmp]).toEqual([undefined, undefined]);
    });

    it('is at most 140 kB', async () => {
      expect((await processSample(fileName)).display.length).toBeLessThanOrEqual(140_000);
    });
  });
});
