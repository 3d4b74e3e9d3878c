import { THEME_NAMES } from '@lookabout/domain';
import { describe, expect, it } from 'vitest';
import { Palette } from './palette';
import { getTileColors, parseColor } from './tile-colors';

function buildRgba(rgbs) {
  return Uint8Array.from(rgbs.flatMap((rgb) => [...rgb, 255]));
}

describe.each(THEME_NAMES)('the %s palette', (theme) => {
  const colors = getTileColors(theme);
  const palette = new Palette(colors);

  it('fits 8-bit indexes', () => {
    expect(palette.entries.length).toBeLessThanOrEqual(256);
  });

  it('keeps every theme colour exact', () => {
    const rgba = buildRgba(Object.values(colors).map(parseColor));

    expect(palette.quantizePixels(rgba)).toEqual(rgba);
  });

  it('maps another colour to the nearest entry', () => {
    const water = parseColor(colors.water);

    const rgba = palette.quantizePixels(buildRgba([water.map((value) => value + 1)]));

    expect(rgba).toEqual(buildRgba([water]));
  });
});
