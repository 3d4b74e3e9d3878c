import {
  BUILT_IN_CATEGORIES,
  computeAngleDifference,
  computeBearingDeg,
  computeDistanceM,
  type ContentFeed,
} from '@lookabout/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildContentFeed } from '../../backend/src/services/content-feed';
import { createRoutePlanner } from '../../backend/src/services/route-planner';
import { createTestDatabase, type TestDatabase } from '../../backend/test/test-database';
import { LANDMARK_BEARINGS_DEG } from './panorama/buildings';
import { seedSampleTown } from './seed-sample-town';
import { SAMPLE_TOWN } from './town';
import { readTownData } from './town-data';

const MAX_ROUTE_END_GAP_M = 30;

describe('seedSampleTown', () => {
  const definedPlaces = readTownData().places;
  let testDatabase: TestDatabase;
  let feed: ContentFeed;
  let planRoute: ReturnType<typeof createRoutePlanner>;

  const findPlace = (name) => feed.places.find((place) => place.name === name);
  const planRouteFromStart = (to, isStepFree = false) =>
    planRoute({ from: SAMPLE_TOWN.startPosition, to, isStepFree });

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    await seedSampleTown(testDatabase.database);
    feed = await buildContentFeed(
      testDatabase.database,
      { sinceVersion: 0, includesTombstones: false },
      'https://guide.example',
    );
    planRoute = createRoutePlanner(testDatabase.database);
  });

  afterAll(() => testDatabase.drop());

  it('imports each place of the data files once', () => {
    const expectedNames = definedPlaces.map((place) => place.tags.name ?? '');

    expect(feed.places.map((place) => place.name).sort()).toEqual(expectedNames.sort());
  });

  it.each(BUILT_IN_CATEGORIES.filter((category) => category.parentId === null))(
    'has at least ten places in $name',
    ({ id }) => {
      const childIds = feed.categories
        .filter((category) => category.parentId === id)
        .map((category) => category.id);

      expect(
        feed.places.filter((place) => childIds.includes(place.categoryId)).length,
      ).toBeGreaterThanOrEqual(10);
    },
  );

  it('attaches every picture', () => {
    const pictures = definedPlaces.flatMap((place) => place.pictures);
    const shopfronts = definedPlaces.filter((place) => place.shopfront);

    expect(feed.images).toHaveLength(pictures.length + shopfronts.length);
  });

  it('converts all opening hours except the one that is free text', () => {
    expect(feed.places.flatMap((place) => place.hoursText ?? [])).toEqual([
      expect.stringContaining('Ring the bell'),
    ]);
  });

  it('names the operator', () => {
    expect(feed.town.operator.name).toBe('Withenford Town Council');
  });

  it('has a walking route from the start position to every place', async () => {
    for (const place of feed.places) {
      const [lat, lon] = (await planRouteFromStart(place)).points.at(-1);

      expect
        .soft(computeDistanceM({ lat, lon }, place), place.name)
        .toBeLessThan(MAX_ROUTE_END_GAP_M);
    }
  });

  it('has a step-free route to the castle that is longer than the steps', async () => {
    const castle = findPlace('Withenford Castle');

    const directRoute = await planRouteFromStart(castle);
    const stepFreeRoute = await planRouteFromStart(castle, true);

    expect(stepFreeRoute.distanceM).toBeGreaterThan(2 * directRoute.distanceM);
  });

  it.each(Object.entries(LANDMARK_BEARINGS_DEG))(
    'locates %s at its bearing in the panorama',
    (name, drawnBearingDeg) => {
      const bearingDeg = computeBearingDeg(SAMPLE_TOWN.startPosition, findPlace(name));

      expect(Math.abs(computeAngleDifference(drawnBearingDeg, bearingDeg))).toBeLessThan(2);
    },
  );
});
