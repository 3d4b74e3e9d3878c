import { expect, it } from 'vitest';
import { findOnlyTimeZone, listCountryOptions, listTimeZoneOptions } from './region-options';

it.each([
  ['Germany', 'DE'],
  ['United Kingdom', 'GB'],
])('lists %s once, as %s', (label, value) => {
  expect(listCountryOptions().filter((option) => option.label === label)).toEqual([
    { label, value },
  ]);
});

it.each([
  ['MC', 'Europe/Monaco'],
  ['DE', 'Europe/Berlin'],
  ['ES', null],
])('finds as the only time zone of %s: %s', (countryCode, expectedTimeZone) => {
  expect(findOnlyTimeZone(countryCode)).toBe(expectedTimeZone);
});

it('lists only the time zones of the country', () => {
  expect(listTimeZoneOptions({ countryCode: 'ES', timeZone: '' })).toMatchObject([
    { value: 'Atlantic/Canary' },
    { value: 'Europe/Madrid', label: 'Madrid (Central European Time)' },
  ]);
});

it('lists other time zones for a country that has none of its own', () => {
  expect(listTimeZoneOptions({ countryCode: 'XK', timeZone: '' })).toContainEqual(
    expect.objectContaining({ value: 'Europe/Belgrade' }),
  );
});

it('lists a stored time zone alias', () => {
  expect(listTimeZoneOptions({ countryCode: 'US', timeZone: 'US/Eastern' })).toContainEqual({
    value: 'US/Eastern',
    label: 'US/Eastern',
  });
});
