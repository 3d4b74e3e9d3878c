import { readFile } from 'node:fs/promises';
import { computeDistanceM, findRoute } from '@lookabout/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildWalkingGraph } from '../../../backend/src/osm/graph/build-walking-graph';
import { readExtract } from '../../../backend/src/osm/read-extract';
import { drawRouteRequests } from '../../benchmarks/route-workload';
import { getSampleDataPath, HAS_SAMPLE_DATA, HEIDELBERG_CENTRE_BOUNDS } from '../../sample-data';

const MONACO_BOUNDS = { west: 7.409, south: 43.723, east: 7.449, north: 43.752 };
const OLD_BRIDGE = { lat: 49.4141, lon: 8.7095 };
const CASTLE = { lat: 49.4106, lon: 8.7153 };

function toCoordinate([lat, lon]) {
  return { lat, lon };
}

function hasSteps({ instructions }) {
  return instructions.some(({ maneuver }) => maneuver.startsWith('steps'));
}

describe.skipIf(!HAS_SAMPLE_DATA)('routes in Monaco', () => {
  it('match at least 95 of 100 Valhalla distances within 10 %', async () => {
    const extract = await readExtract(getSampleDataPath('towns/monaco.osm.pbf'));
    const graph = buildWalkingGraph(extract, MONACO_BOUNDS);
    const { pairs } = JSON.parse(await readFile(getSampleDataPath('routes-monaco.json'), 'utf8'));

    const matches = pairs.filter(({ from, to, distanceM: expectedM }) => {
      const request = { from: toCoordinate(from), to: toCoordinate(to), isStepFree: false };
      return Math.abs(findRoute(graph, request).route.distanceM / expectedM - 1) <= 0.1;
    });

    expect(matches.length).toBeGreaterThanOrEqual(95);
  });
});

describe.skipIf(!HAS_SAMPLE_DATA)('routes in Heidelberg', () => {
  let extract;
  let graph;

  function getCastleRoute({ isStepFree = false } = {}) {
    return findRoute(graph, { from: OLD_BRIDGE, to: CASTLE, isStepFree }).route;
  }

  beforeAll(async () => {
    extract = await readExtract(getSampleDataPath('towns/heidelberg.osm.pbf'));
    graph = buildWalkingGraph(extract, HEIDELBERG_CENTRE_BOUNDS);
  });

  it('name the streets from the Old Bridge to the castle in order', () => {
    const streetNames = getCastleRoute().instructions.map(({ streetName }) => streetName);

    expect(streetNames.join()).toMatch(
      /^Alte Brücke,Steingasse,Marktplatz.*Kornmarkt.*Burgweg.*Schlosshof/,
    );
  });

  it('need at most 15 instructions to the castle', () => {
    expect(getCastleRoute().instructions.length).toBeLessThanOrEqual(15);
  });

  it('end within 20 m of the castle', () => {
    expect(computeDistanceM(toCoordinate(getCastleRoute().points.at(-1)), CASTLE)).toBeLessThan(20);
  });

  it('announce the steps up to the castle', () => {
    expect(hasSteps(getCastleRoute())).toBe(true);
  });

  it('reach the castle without steps on request', () => {
    expect(hasSteps(getCastleRoute({ isStepFree: true }))).toBe(false);
  });

  it('connect at least 99 % of random pairs of places', () => {
    const requests = drawRouteRequests(extract, HEIDELBERG_CENTRE_BOUNDS);

    const foundCount = requests.filter((request) => findRoute(graph, request).isFound).length;

    expect(foundCount / requests.length).toBeGreaterThanOrEqual(0.99);
  });
});
