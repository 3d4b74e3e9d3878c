import { expect, it } from 'vitest';
import { routeSchema } from './route';

const ROUTE = {
  distanceM: 111,
  points: [
    [49.41, 8.71],
    [49.411, 8.71],
  ],
};

it('defaults absent instructions to an empty list', () => {
  expect(routeSchema.parse(ROUTE).instructions).toEqual([]);
});

it('rejects a route without points', () => {
  expect(routeSchema.safeParse({ ...ROUTE, points: [] }).success).toBe(false);
});

it('rejects an instruction past the last point', () => {
  const instructions = [{ maneuver: 'arrive', streetName: null, pointIndex: 2 }];

  expect(routeSchema.safeParse({ ...ROUTE, instructions }).success).toBe(false);
});
