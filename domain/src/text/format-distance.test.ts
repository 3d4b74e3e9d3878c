import { expect, it } from 'vitest';
import { formatDistance } from './format-distance';

it.each([
  [0, '0 m'],
  [454, '450 m'],
  [455, '460 m'],
  [994, '990 m'],
  [996, '1.0 km'],
  [1449, '1.4 km'],
  [1450, '1.5 km'],
])('formats %d m as "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM, 'en')).toBe(expectedText);
});

it.each(['de', 'fr'])('uses a decimal comma in locale %s', (locale) => {
  expect(formatDistance(1450, locale)).toBe('1,5 km');
});
