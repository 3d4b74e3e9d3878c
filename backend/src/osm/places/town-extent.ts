import { computeBounds, getBoundsCenter, type Bounds, type Coordinate } from '@lookabout/domain';
import type { OsmExtract } from '../extract';
import { getWayLines } from '../geometry';
import { roundCoordinate, type OsmPlace } from './extract-places';
import { createSpatialSearch } from '../spatial-index';

const CENTER_RADIUS_M = 300;
const CENTER_CATEGORY_IDS = new Set(['sights', 'food']);

/**
 * Returns the extent of the buildings, because ferry routes and borders reach far beyond a town.
 * An extract without buildings has the extent of its nodes.
 */
export function computeDefaultBounds(extract: OsmExtract): Bounds {
  const buildingNodes = [...extract.ways.values()]
    .filter((way) => way.tags.building)
    .flatMap((way) => getWayLines(extract, way).flat());
  const { west, south, east, north } = computeBounds(
    buildingNodes.length > 0 ? buildingNodes : extract.nodes.values(),
  );
  // Rounded as places are, so that a place on the edge stays inside.
  return computeBounds(
    [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ].map(roundCoordinate),
  );
}

/** Returns the middle of the densest cluster of sights, restaurants and cafés. */
export function computeTownCenter(places: OsmPlace[], bounds: Bounds): Coordinate {
  const positions: Coordinate[] = places
    .filter((place) => CENTER_CATEGORY_IDS.has(place.parentCategoryId))
    .map((place) => place.fields);
  const searchPositions = createSpatialSearch(positions, (position) => [position]);

  let densestCluster: Coordinate[] = [];
  for (const position of positions) {
    const cluster = searchPositions([position], CENTER_RADIUS_M);
    if (cluster.length > densestCluster.length) densestCluster = cluster;
  }
  const centerBounds = densestCluster.length > 0 ? computeBounds(densestCluster) : bounds;
  return roundCoordinate(getBoundsCenter(centerBounds));
}
