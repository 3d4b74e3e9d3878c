import { THEME_NAMES, TILE_SIZE_PX } from '@lookabout/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { encodeTile } from './encode-tile';
import { Palette } from './palette';
import { getTileColors } from './tile-colors';

it.each(THEME_NAMES)('preserves a single pixel of each colour of the %s palette', async (theme) => {
  const pixels = new Palette(getTileColors(theme)).entries.map((rgb) => [...rgb, 255]);
  const rgba = Buffer.alloc(TILE_SIZE_PX ** 2 * 4, Buffer.from(pixels[0]));
  rgba.set(pixels.flat());

  const png = await encodeTile(rgba);

  const decodedRgba = await sharp(png).ensureAlpha().raw().toBuffer();
  expect(decodedRgba.equals(rgba)).toBe(true);
});
