import { expect, it } from 'vitest';
import { listCountryOptions, listTimeZoneOptions } from './region-options';

it.each([
  ['Germany', 'DE'],
  ['United Kingdom', 'GB'],
])('lists %s once, as %s', (label, value) => {
  expect(listCountryOptions().filter((option) => option.label === label)).toEqual([
    { label, value },
  ]);
});

it('lists a stored time zone alias', () => {
  expect(listTimeZoneOptions('US/Eastern')).toContainEqual({
    value: 'US/Eastern',
    label: 'US/Eastern',
  });
});
