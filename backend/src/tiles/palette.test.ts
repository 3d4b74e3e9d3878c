import { THEME_NAMES } from '@lookabout/domain';
import { describe, expect, it } from 'vitest';
import { Palette } from './palette';
import { getTileColors, parseColor } from './tile-colors';

describe.each(THEME_NAMES)('the %s palette', (theme) => {
  const colors = getTileColors(theme);
  const palette = new Palette(colors);
  const quantizeColors = (rgbs) =>
    palette.quantizePixels(Uint8Array.from(rgbs.flatMap((rgb) => [...rgb, 255])));

  it('fits 8-bit indexes', () => {
    expect(palette.entries.length).toBeLessThanOrEqual(256);
  });

  it('keeps every theme colour exact', () => {
    const expected = Object.values(colors).map(parseColor);

    expect([...quantizeColors(expected)].map((index) => palette.entries[index])).toEqual(expected);
  });

  it('maps another colour to the nearest entry', () => {
    const water = parseColor(colors.water);

    const [index] = quantizeColors([water.map((value) => value + 1)]);

    expect(palette.entries[index]).toEqual(water);
  });
});
