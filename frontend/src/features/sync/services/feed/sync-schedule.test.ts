import { isSyncDue } from './sync-schedule';

const lastSyncAt = '2027-01-11T06:00:00.000Z';

describe('isSyncDue', () => {
  it.each([
    ['one minute before 6 hours have passed', 'idle', '2027-01-11T11:59Z', false],
    ['after exactly 6 hours', 'idle', '2027-01-11T12:00Z', true],
    ['after a failed sync', 'failed', '2027-01-11T06:01Z', true],
    ['after an interrupted sync', 'syncing', '2027-01-11T06:01Z', true],
    ['after the clock was set back', 'idle', '2026-01-11T06:00Z', true],
  ] as const)('%s (status %s at %s) is %s', (_case, status, time, expected) => {
    expect(isSyncDue({ status, lastSyncAt }, Date.parse(time))).toBe(expected);
  });

  it('is true before the first sync', () => {
    expect(isSyncDue({ status: 'idle', lastSyncAt: null }, 0)).toBe(true);
  });
});
