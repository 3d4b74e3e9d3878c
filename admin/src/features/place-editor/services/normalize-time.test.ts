import { expect, it } from 'vitest';
import { normalizeTime } from './normalize-time';

it.each([
  ['9', '09:00'],
  ['24', '24:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  [' 9.30 ', '09:30'],
  ['18h30', '18:30'],
  ['09:30', '09:30'],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(normalizeTime(text)).toBe(expectedTime);
});

it.each(['', '9:3', '9 pm'])('leaves "%s" unchanged', (text) => {
  expect(normalizeTime(text)).toBe(text);
});
