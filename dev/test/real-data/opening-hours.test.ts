import { readFile } from 'node:fs/promises';
import { getOpenState, MINUTE_MS } from '@lookabout/domain';
import OpeningHours from 'opening_hours';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import {
  createHoursConverter,
  type PlaceHours,
} from '../../../backend/src/osm/hours/hours-converter';
import { getSampleDataPath, HAS_SAMPLE_DATA } from '../../sample-data';

const YEAR_START = new Date('2027-01-15T00:00Z');
const YEAR_END = new Date('2028-01-15T00:00Z');
const REGION = 'Baden-Württemberg';
/** Just under a day, so that the samples meet every date and move through all times of day. */
const SAMPLE_STEP_MS = 1363 * MINUTE_MS;

/** Returns both sides of each opening and closing, and regular samples between them. */
function listProbeTimesMs(reference: OpeningHours) {
  const changeTimesMs = reference
    .getOpenIntervals(YEAR_START, YEAR_END)
    .flatMap(([start, end]) => [start.getTime(), end.getTime()]);
  const sampleTimesMs = Array.from(
    { length: (YEAR_END.getTime() - YEAR_START.getTime()) / SAMPLE_STEP_MS },
    (_, index) => YEAR_START.getTime() + index * SAMPLE_STEP_MS,
  );
  return [...changeTimesMs.flatMap((timeMs) => [timeMs - MINUTE_MS, timeMs]), ...sampleTimesMs];
}

function findDisagreement(hours: PlaceHours) {
  const reference = new OpeningHours(hours.hoursExpression!, {
    lat: 0,
    lon: 0,
    address: { country_code: 'de', state: REGION },
  });
  const date = listProbeTimesMs(reference)
    .map((timeMs) => new Date(timeMs))
    .find((probe) => {
      const { status } = getOpenState(hours, probe.toISOString().slice(0, 16));
      return status !== reference.getStateString(probe, true);
    });
  return date && `${hours.hoursExpression} at ${date.toISOString()}`;
}

describe.skipIf(!HAS_SAMPLE_DATA)('real opening_hours values', () => {
  let expressions: string[];
  let convertedHours: PlaceHours[];

  beforeAll(async () => {
    vi.stubEnv('TZ', 'UTC');
    expressions = (await readFile(getSampleDataPath('opening-hours-values.txt'), 'utf8'))
      .trim()
      .split('\n');
    convertedHours = expressions
      .map(createHoursConverter({ countryCode: 'DE', region: REGION }, YEAR_START))
      .filter((hours) => hours.hoursText === null);
    return vi.unstubAllEnvs;
  });

  it('converts at least 90 %', () => {
    expect(convertedHours.length / expressions.length).toBeGreaterThanOrEqual(0.9);
  });

  it('agrees with the opening_hours library throughout the year', () => {
    expect(convertedHours.map(findDisagreement).filter(Boolean)).toEqual([]);
  });
});
