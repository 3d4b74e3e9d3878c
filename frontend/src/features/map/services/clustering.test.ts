import { computeDistanceM, offsetCoordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { computeWorldSize } from '@/services/map-projection';
import { buildMapPlace, buildViewport, getTitles } from '../../../../test/map-builders';
import {
  clusterPoints,
  findSplitZoom,
  getClusterLevel,
  MARKER_SPACING,
  projectPlaces,
  selectVisibleClusters,
} from './clustering';

const LEVELS = [12, 13, 14, 15, 16, 17, 18, 19];
const SPIRAL_PLACES = Array.from({ length: 600 }, (_, index) =>
  buildMapPlace(`#${index}`, { distanceM: index * 2, bearingDeg: index * 137.5 }),
);
const LARGE_VIEWPORT = buildViewport({ width: 2000, height: 2000 });

function clusterPlaces(places, level = 16) {
  return clusterPoints(projectPlaces(places), level);
}

function buildRow(...distancesM: number[]) {
  return distancesM.map((distanceM) => buildMapPlace(`${distanceM} m`, { distanceM }));
}

describe('clusterPoints', () => {
  it('joins a place to the nearer of two clusters', () => {
    const clusters = clusterPlaces(buildRow(0, 100, 60));

    expect(clusters.map(({ places }) => getTitles(places))).toEqual([['0 m'], ['100 m', '60 m']]);
  });

  it('puts a cluster at its first place', () => {
    const points = projectPlaces(buildRow(30, 0));

    expect(clusterPoints(points, 16)).toMatchObject([{ x: points[0].x, y: points[0].y }]);
  });

  it.each(LEVELS)('holds each place once at level %d', (level) => {
    const places = clusterPlaces(SPIRAL_PLACES, level).flatMap((cluster) => cluster.places);

    expect(getTitles(places).sort()).toEqual(getTitles(SPIRAL_PLACES).sort());
  });

  it.each(LEVELS)('keeps all markers apart at level %d', (level) => {
    const clusters = clusterPlaces(SPIRAL_PLACES, level);
    const spacing = MARKER_SPACING / computeWorldSize(level);

    const overlappingClusters = clusters.filter((a) =>
      clusters.some(
        (b) => a !== b && Math.abs(a.x - b.x) < spacing && Math.abs(a.y - b.y) < spacing,
      ),
    );

    expect(overlappingClusters).toHaveLength(0);
  });

  it('moves no marker when a visible pin takes the first rank', () => {
    const listPins = (places) => clusterPlaces(places).map((cluster) => cluster.places[0]);
    const pins = listPins(SPIRAL_PLACES);

    const pinsAfterSelection = listPins([...new Set([pins[20], ...SPIRAL_PLACES])]);

    expect(getTitles(pinsAfterSelection).sort()).toEqual(getTitles(pins).sort());
  });
});

describe('getClusterLevel', () => {
  it.each([
    [16.3, 16],
    [16.7, 16.5],
    [15.9999, 16],
  ])('maps zoom %d to level %d', (zoom, expectedLevel) => {
    expect(getClusterLevel(zoom)).toBe(expectedLevel);
  });
});

describe('selectVisibleClusters', () => {
  it('keeps only the clusters near the viewport', () => {
    const clusters = clusterPlaces(buildRow(0, 2000));
    const center = offsetCoordinate(TOWN_CENTER, 90, 1900);

    expect(selectVisibleClusters(clusters, buildViewport({ center }))).toEqual([clusters[1]]);
  });

  it('returns at most 150 clusters', () => {
    expect(selectVisibleClusters(clusterPlaces(SPIRAL_PLACES), LARGE_VIEWPORT)).toHaveLength(150);
  });

  it('drops the outermost clusters at the limit', () => {
    const clusters = clusterPlaces([
      SPIRAL_PLACES[0],
      ...buildRow(1500),
      ...SPIRAL_PLACES.slice(1),
    ]);

    const distancesM = selectVisibleClusters(clusters, LARGE_VIEWPORT).map(({ places }) =>
      computeDistanceM(TOWN_CENTER, places[0]),
    );

    expect(Math.max(...distancesM)).toBeLessThan(1200);
  });

  it('keeps the first cluster at the limit, however far out it is', () => {
    const clusters = clusterPlaces([...buildRow(1500), ...SPIRAL_PLACES]);

    expect(selectVisibleClusters(clusters, LARGE_VIEWPORT)).toContain(clusters[0]);
  });
});

describe('findSplitZoom', () => {
  it.each([12, 20, 50, 80])('separates two places %d m apart', (distanceM) => {
    const [cluster] = clusterPlaces(buildRow(0, distanceM));

    expect(clusterPlaces(cluster.places, findSplitZoom(cluster, 19)!)).toHaveLength(2);
  });

  it('is null for places at one coordinate', () => {
    expect(findSplitZoom(clusterPlaces(buildRow(0, 0))[0], 19)).toBeNull();
  });

  it('is null for places that separate only past maxZoom', () => {
    expect(findSplitZoom(clusterPlaces(buildRow(0, 20))[0], 17)).toBeNull();
  });
});
