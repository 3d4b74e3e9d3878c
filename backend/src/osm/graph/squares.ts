import { computeBounds, computeDistanceM } from '@lookabout/domain';
import type { OsmExtract, OsmNode, OsmTags } from '../extract';
import { getAreaRings } from '../geometry';
import { isWalkableWay } from './walkable-ways';

/** The longest stretch of a square's outline from which no crossing starts. */
export const WAYPOINT_SPACING_M = 20;
/** A wider area is a pedestrian zone, whose name is on no street sign. */
const MAX_NAMED_EXTENT_M = 400;

/** An area that can be walked across in any direction. */
export interface Square {
  rings: OsmNode[][];
  tags: OsmTags;
}

export function isArea(tags: OsmTags): boolean {
  return tags.area === 'yes' || tags.type === 'multipolygon';
}

/** Inserts untagged nodes until no segment of `ring` is longer than WAYPOINT_SPACING_M. */
function subdivideRing(ring: OsmNode[]): OsmNode[] {
  const nodes = [ring[0]];
  for (let index = 1; index < ring.length; index++) {
    const [from, to] = [ring[index - 1], ring[index]];
    const partCount = Math.ceil(computeDistanceM(from, to) / WAYPOINT_SPACING_M);
    for (let part = 1; part < partCount; part++) {
      const lat = from.lat + ((to.lat - from.lat) * part) / partCount;
      const lon = from.lon + ((to.lon - from.lon) * part) / partCount;
      nodes.push({ ...from, lat, lon, tags: {} });
    }
    nodes.push(to);
  }
  return nodes;
}

function computeExtentM(ring: OsmNode[]): number {
  const { west, south, east, north } = computeBounds(ring);
  return computeDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

export function collectSquares(extract: OsmExtract): Square[] {
  return [...extract.ways.values(), ...extract.relations.values()]
    .filter(({ tags }) => isWalkableWay(tags) && isArea(tags))
    .map((element) => {
      const { outer, inner } = getAreaRings(extract, element);
      const isZone = outer.some((ring) => computeExtentM(ring) > MAX_NAMED_EXTENT_M);
      return {
        rings: [...outer, ...inner].map(subdivideRing),
        tags: isZone ? { ...element.tags, name: undefined } : element.tags,
      };
    });
}
