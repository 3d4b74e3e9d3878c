import { describe, expect, it } from 'vitest';
import { parseOsmId, parseWheelchairAccess, restorePostcode } from './cell-values';

describe('parseOsmId', () => {
  it.each(['way/12', 'W12', 'https://www.openstreetmap.org/way/12'])('reads %s', (text) => {
    expect(parseOsmId(text)).toBe('way/12');
  });

  it('returns null without the type', () => {
    expect(parseOsmId('12')).toBeNull();
  });
});

describe('parseWheelchairAccess', () => {
  it.each([
    ['Sí', 'yes'],
    ['NEIN', 'no'],
    ['eingeschränkt', 'limited'],
    ['', null],
    ['ask', undefined],
  ])('reads %j as %s', (text, expectedAccess) => {
    expect(parseWheelchairAccess(text)).toBe(expectedAccess);
  });
});

describe('restorePostcode', () => {
  it.each([
    ['01067', null, '01067'],
    ['1067', 'DE', '01067'],
    ['1010', 'AT', '1010'],
    ['48143.0', null, '48143'],
  ])('reads %s in country %s as %s', (text, countryCode, expectedPostcode) => {
    expect(restorePostcode(text, countryCode)).toBe(expectedPostcode);
  });
});
