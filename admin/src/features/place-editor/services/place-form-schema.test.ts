import { expect, it } from 'vitest';
import { parsePosition } from './place-form-schema';

it('reads a decimal comma', () => {
  expect(parsePosition({ lat: '49,41', lon: -8.7 })).toEqual({ lat: 49.41, lon: -8.7 });
});

it.each(['', ' ', 'north', '91'])('has no position for the latitude "%s"', (lat) => {
  expect(parsePosition({ lat, lon: 8.7 })).toBeNull();
});
