import { toLocalDateTime } from '@lookabout/domain';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { listUtcOffsets } from './utc-offsets';

it('lists each transition to the minute, from the previous year on', () => {
  expect(listUtcOffsets('Europe/Berlin', 2027).slice(0, 3)).toEqual([
    { startsAt: '2026-01-01T00:00:00.000Z', offsetMinutes: 60 },
    { startsAt: '2026-03-29T01:00:00.000Z', offsetMinutes: 120 },
    { startsAt: '2026-10-25T01:00:00.000Z', offsetMinutes: 60 },
  ]);
});

it('lists one offset for a zone without daylight saving', () => {
  expect(listUtcOffsets('Asia/Kathmandu', 2027)).toMatchObject([{ offsetMinutes: 345 }]);
});

it.each(['America/St_Johns', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'gives the wall-clock time of %s for five more years',
  (zone) => {
    const utcOffsets = listUtcOffsets(zone, 2027);
    const timestamps = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2033, 0) });

    fc.assert(
      fc.property(timestamps, (timestampMs) => {
        const expected = DateTime.fromMillis(timestampMs, { zone }).toFormat("yyyy-MM-dd'T'HH:mm");
        expect(toLocalDateTime(timestampMs, utcOffsets)).toBe(expected);
      }),
      { seed: 1 },
    );
  },
);
