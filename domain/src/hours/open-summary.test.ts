import { expect, it } from 'vitest';
import { buildSchedule } from '../../test/builders';
import { summarizeOpenState } from './open-summary';

const MONDAY_SCHEDULE = buildSchedule({ weekday: 1, opens: '09:00', closes: '18:00' });

it.each([
  ['16:59', 'open'],
  ['17:00', 'closingSoon'],
])('at %s reports a place that closes at 18:00 as %s', (time, expectedStatus) => {
  expect(summarizeOpenState(MONDAY_SCHEDULE, `2027-01-11T${time}`).status).toBe(expectedStatus);
});

it.each([
  ['2027-01-11T08:00', 'none'],
  ['2027-01-10T23:00', 'weekday'],
  ['2027-01-11T19:00', 'date'],
])('at %s qualifies the next Monday opening by %s', (localDateTime, expectedQualifier) => {
  expect(summarizeOpenState(MONDAY_SCHEDULE, localDateTime).nextChange.qualifier).toBe(
    expectedQualifier,
  );
});

it('names no day for a closing time in the coming night', () => {
  const schedule = buildSchedule({ weekday: 1, opens: '20:00', closes: '02:00' });

  expect(summarizeOpenState(schedule, '2027-01-11T21:00').nextChange).toMatchObject({
    time: '02:00',
    qualifier: 'none',
  });
});
