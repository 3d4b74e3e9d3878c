import { expect, it } from 'vitest';
import { buildTown } from '../../test/builders';
import { addDays, getWeekday, toLocalDateTime } from './local-time';

it.each([
  ['2027-03-28T00:59:00Z', '2027-03-28T01:59'],
  ['2027-03-28T01:00:00Z', '2027-03-28T03:00'],
  ['2020-01-01T23:30:00Z', '2020-01-02T00:30'],
])('converts %s to the town time %s', (instant, expectedDateTime) => {
  expect(toLocalDateTime(Date.parse(instant), buildTown().utcOffsets)).toBe(expectedDateTime);
});

it.each([
  ['2027-01-11', 1],
  ['2027-01-17', 7],
])('numbers %s as weekday %d', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
