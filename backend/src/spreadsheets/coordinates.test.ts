import { describe, expect, it } from 'vitest';
import { parseDegrees, splitCoordinatePair } from './coordinates';

describe('parseDegrees', () => {
  it.each([
    ['49.41', 49.41],
    ['49,41', 49.41],
    ['−3.7', -3.7],
    ['4.941E+01', 49.41],
    ['４９．４１', 49.41],
    ['3.7° W', -3.7],
    ['S 33.5', -33.5],
    ['49°22\'30"N', 49.375],
    ['49º 22′ 30″', 49.375],
    ["N 49° 22.5'", 49.375],
  ])('reads %s', (text, expectedDegrees) => {
    expect(parseDegrees(text)).toBe(expectedDegrees);
  });

  it.each(['', 'about 49', '0x10', '49.410.600', '4 9', "49°75'", 'Infinity', '3.7 O'])(
    'returns NaN for %j',
    (text) => {
      expect(parseDegrees(text)).toBeNaN();
    },
  );
});

describe('splitCoordinatePair', () => {
  it.each([
    '49.5,-8.25',
    '49.5, -8.25',
    '(49.5 -8.25)',
    '49,5; -8,25',
    '49,5 / -8,25',
    '49,5 -8,25',
    '49,5, -8,25',
    '49,5,-8,25',
    '49.5° N 8.25° W',
    "N 49° 30' W 8° 15'",
    'POINT (-8.25 49.5)',
  ])('splits %s', (text) => {
    const { lat = '', lon = '' } = splitCoordinatePair(text) ?? {};

    expect([lat, lon].map(parseDegrees)).toEqual([49.5, -8.25]);
  });

  it.each(['49,41', 'Main Street 1, Ulm', '1 2 3'])('returns null for %s', (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});
