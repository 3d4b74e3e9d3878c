import { findRoute } from '@lookabout/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildWalkingGraph } from '../../src/osm/graph/build-walking-graph';
import { toCoordinate } from '../extract-builder';
import { ROUTE_TOWN_BOUNDS, RouteTown } from '../route-town';

function buildGridTownWithGaps() {
  const town = new RouteTown();
  for (let x = 0; x < 600; x += 50) {
    for (let y = 0; y < 600; y += 50) {
      if ((x + 2 * y) % 350 !== 0)
        town.addFootway(`${x},${y} ${x + 25},${y + (x % 23)} ${x + 50},${y}`);
      if ((3 * x + y) % 250 !== 0) town.addFootway(`${x},${y} ${x},${y + 50}`);
    }
  }
  return town;
}

it('takes the shorter of two ways', () => {
  const town = new RouteTown().addFootway('0,0 40,90 80,0').addFootway('0,0 40,-30 80,0');

  expect(town.getRouteLine('0,0', '80,0')).toBe('0,0 40,-30 80,0');
});

it('measures the distance along the ways', () => {
  const town = new RouteTown().addFootway('0,0 300,0').addFootway('300,0 300,400');

  expect(town.getRoute('0,0', '300,400').distanceM).toBe(700);
});

it('walks against a one-way street', () => {
  const town = new RouteTown().addWay('0,0 50,0 50,50', { highway: 'residential', oneway: 'yes' });

  expect(town.getRouteLine('50,40', '10,0')).toBe('50,40 50,0 10,0');
});

it('leaves an edge that holds both ends when another way is shorter', () => {
  const town = new RouteTown().addFootway('0,0 0,200 30,200 30,0').addFootway('0,0 30,0');

  expect(town.getRouteLine('0,10', '30,10')).toBe('0,10 0,0 30,0 30,10');
});

it('passes the node at which a circular way closes', () => {
  const town = new RouteTown().addFootway('0,0 100,0 100,100 0,100 0,0');

  expect(town.getRouteLine('0,20', '20,0')).toBe('0,20 0,0 20,0');
});

it('returns a single point when both ends are the same', () => {
  const town = new RouteTown().addFootway('0,0 100,0');

  expect(town.getRouteLine('50,5', '50,5')).toBe('50,0');
});

it('finds the same distances with landmarks as without', () => {
  const graph = buildWalkingGraph(buildGridTownWithGaps().extract, ROUTE_TOWN_BOUNDS);
  const plainGraph = { ...graph, landmarkDistancesM: graph.landmarkDistancesM.map(() => 0) };
  const coordinate = fc.tuple(fc.nat(600), fc.nat(600)).map(toCoordinate);

  fc.assert(
    fc.property(coordinate, coordinate, (from, to) => {
      const request = { from, to, isStepFree: false };
      const expectedM = findRoute(plainGraph, request).route.distanceM;
      expect(Math.abs(findRoute(graph, request).route.distanceM - expectedM)).toBeLessThanOrEqual(
        1,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['5000,0', '0,0'],
  ['0,0', '0,-5000'],
])('reports a walk from %s to %s as outside the town', (from, to) => {
  const town = new RouteTown().addFootway('0,0 100,0');

  expect(town.findRoute(from, to)).toEqual({ isFound: false, reason: 'outside_town' });
});

it('uses a way just outside the town', () => {
  const town = new RouteTown()
    .addFootway('900,0 1100,0')
    .addFootway('1100,0 1100,100')
    .addFootway('1100,100 900,100');

  expect(town.getRoute('900,0', '900,100').distanceM).toBe(500);
});

it('reports no route between unconnected parts of town', () => {
  const town = new RouteTown().addFootway('0,0 500,0').addFootway('0,200 400,200');

  expect(town.findRoute('0,0', '0,200')).toEqual({ isFound: false, reason: 'no_route' });
});

it('reports no route in a town without ways', () => {
  expect(new RouteTown().findRoute('0,0', '50,0')).toEqual({ isFound: false, reason: 'no_route' });
});

it.each([
  [{ barrier: 'gate' }, 200],
  [{ barrier: 'gate', access: 'private' }, 400],
])('with %o on the direct way, walks %d m', (tags, expectedM) => {
  const town = new RouteTown()
    .addFootway('0,0 100,0 200,0')
    .addFootway('0,0 0,100 200,100 200,0')
    .tagNode('100,0', tags);

  expect(town.getRoute('0,0', '200,0').distanceM).toBe(expectedM);
});
