import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { toCoordinate } from '../../../test/extract-builder';
import { ROUTE_TOWN_BOUNDS, RouteTown } from '../../../test/route-town';
import { createTestApp } from '../../../test/test-app';
import { writeContent } from '../../services/content-transaction';
import { replaceArchives } from '../../services/package-archives';
import { buildGraphArchive } from '../../services/walking-graph';

let testApp;

function formatOffset(offset) {
  const { lat, lon } = toCoordinate(offset);
  return `${lat},${lon}`;
}

function storeArchives(archives) {
  return writeContent(testApp.database, (change) => replaceArchives(change, 'graph', archives));
}

async function storeTown(town) {
  await storeArchives([await buildGraphArchive(town.extract, ROUTE_TOWN_BOUNDS)]);
}

function requestRoute(overrides = {}) {
  const query = { from: formatOffset([0, 0]), to: formatOffset([100, 50]), ...overrides };
  return testApp.app.inject({ url: '/route', query });
}

beforeAll(async () => {
  testApp = await createTestApp();
});
beforeEach(() =>
  storeTown(
    new RouteTown().addFootway('0,0 100,0', { name: 'High Street' }).addSteps('100,0 100,50'),
  ),
);
afterAll(() => testApp.close());

it('returns the distance, the [lat, lon] points and the instructions', async () => {
  expect((await requestRoute()).json()).toEqual({
    distanceM: 150,
    points: [
      [49.41, 8.71],
      [49.41, 8.711382],
      [49.41045, 8.711382],
    ],
    instructions: [
      { maneuver: 'depart', streetName: 'High Street', pointIndex: 0 },
      { maneuver: 'steps-left', streetName: null, pointIndex: 1 },
      { maneuver: 'arrive', streetName: null, pointIndex: 2 },
    ],
  });
});

it('forbids caching', async () => {
  expect((await requestRoute()).headers['cache-control']).toBe('no-store');
});

it('routes on a newly imported graph without a restart', async () => {
  await requestRoute();

  await storeTown(new RouteTown().addFootway('0,0 100,50'));

  expect((await requestRoute()).json().distanceM).toBe(112);
});

it.each([
  ['outside_town', { from: '-33.86,151.2' }],
  ['no_route', { to: formatOffset([900, 900]) }],
  ['no_step_free_route', { stepFree: 'true' }],
])('answers 422 with the code %s', async (code, query) => {
  const response = await requestRoute(query);

  expect([response.statusCode, response.json().code]).toEqual([422, code]);
});

it('answers 422 before any streets are imported', async () => {
  await storeArchives([]);

  const response = await requestRoute();

  expect([response.statusCode, response.json().code]).toEqual([422, 'no_route']);
});

it.each([
  ['from', ''],
  ['from', ','],
  ['from', '49.41'],
  ['from', '49,41,8,71'],
  ['to', 'NaN,8.71'],
  ['to', '91,8.71'],
  ['to', '49.41,181'],
  ['stepFree', 'maybe'],
])('answers 400 naming %s for the value "%s"', async (field, value) => {
  const response = await requestRoute({ [field]: value });

  expect([response.statusCode, response.json().field]).toEqual([400, field]);
});

it('answers 400 naming a missing parameter', async () => {
  const response = await testApp.app.inject('/route?from=49.41,8.71');

  expect([response.statusCode, response.json().field]).toEqual([400, 'to']);
});
