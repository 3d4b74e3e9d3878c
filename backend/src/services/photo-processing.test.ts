import { randomBytes } from 'node:crypto';
import { MAX_PHOTO_BYTE_SIZE } from '@lookabout/domain';
import sharp, { type Sharp } from 'sharp';
import { expect, it } from 'vitest';
import { buildImage, buildPng } from '../../test/photo-builder';
import { processPhoto } from './photo-processing';

async function processImage(image: Sharp) {
  return processPhoto(await image.toBuffer(), 'tower.jpg');
}

it('limits the long edge to 1280 px', async () => {
  const photo = await processImage(buildImage({ width: 1500, height: 2000 }).jpeg());

  expect(await sharp(photo.display).metadata()).toMatchObject({
    format: 'jpeg',
    width: 960,
    height: 1280,
  });
});

it('does not enlarge a small photo', async () => {
  expect(await processImage(buildImage({ width: 60, height: 40 }).webp())).toMatchObject({
    width: 60,
    height: 40,
  });
});

it('keeps an incompressible photo within 140 kB', async () => {
  const raw = { width: 1280, height: 960, channels: 3 } as const;

  const photo = await processImage(
    sharp(randomBytes(raw.width * raw.height * raw.channels), { raw }).png(),
  );

  expect(photo.display.length).toBeLessThanOrEqual(140_000);
});

it('makes a square thumbnail', async () => {
  const photo = await processImage(buildImage({ width: 800, height: 400 }).jpeg());

  expect(await sharp(photo.thumbnail).metadata()).toMatchObject({ width: 256, height: 256 });
});

it('applies the EXIF orientation', async () => {
  const image = buildImage({ width: 60, height: 40 }).withMetadata({ orientation: 6 });

  expect(await processImage(image.jpeg())).toMatchObject({ width: 40, height: 60 });
});

it.each(['display', 'thumbnail'] as const)('strips EXIF from the %s image', async (variant) => {
  const photo = await processImage(
    buildImage()
      .withExif({ IFD0: { Artist: 'Ada' } })
      .jpeg(),
  );

  expect((await sharp(photo[variant]).metadata()).exif).toBeUndefined();
});

it('shows transparency as white', async () => {
  const photo = await processPhoto(await buildPng('transparent'), 'logo.png');

  expect((await sharp(photo.display).stats()).channels.map(({ min }) => min)).toEqual([
    255, 255, 255,
  ]);
});

it.each([
  ['text', 'not an image'],
  ['an empty file', ''],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s by name', async (_, content) => {
  await expect(processPhoto(Buffer.from(content), 'tower.jpg')).rejects.toThrow(
    '"tower.jpg" is damaged or is not a photo',
  );
});

it('refuses a truncated photo by name', async () => {
  const content = await buildImage({ width: 800, height: 600 }).jpeg().toBuffer();

  await expect(processPhoto(content.subarray(0, -1000), 'tower.jpg')).rejects.toThrow(
    '"tower.jpg" is damaged',
  );
});

it('refuses a file above 25 MB by name', async () => {
  await expect(processPhoto(Buffer.alloc(MAX_PHOTO_BYTE_SIZE + 1), 'tower.jpg')).rejects.toThrow(
    '"tower.jpg" is larger than 25 MB',
  );
});

it('refuses a photo above 100 megapixels by name', async () => {
  const image = buildImage({ width: 10_001, height: 10_000 }).jpeg({ optimiseCoding: false });

  await expect(processImage(image)).rejects.toThrow('"tower.jpg" has more than 100 megapixels');
});
