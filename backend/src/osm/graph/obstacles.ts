import type { OsmExtract, OsmNode, OsmTags } from '../extract';
import { getWayLines } from '../geometry';
import { isSolidBarrier } from './walkable-ways';

const NATURAL_OBSTACLES = new Set(['water', 'coastline', 'cliff']);
const WATERWAY_OBSTACLES = new Set(['river', 'riverbank', 'canal', 'stream']);

function isAtGroundLevel(tags: OsmTags): boolean {
  return (tags.tunnel ?? 'no') === 'no' && tags.location !== 'underground';
}

/** A fountain is no obstacle: its place lies inside its water, and is reached from the rim. */
export function isObstacle(tags: OsmTags): boolean {
  const isImpassable =
    isSolidBarrier(tags) ||
    NATURAL_OBSTACLES.has(tags.natural ?? '') ||
    WATERWAY_OBSTACLES.has(tags.waterway ?? '');
  return isImpassable && isAtGroundLevel(tags) && tags.amenity !== 'fountain';
}

export function isSolidStructure(tags: OsmTags): boolean {
  const isBuilding = !['no', 'roof'].includes(tags.building ?? 'no');
  return (isBuilding || tags.amenity === 'fountain') && isAtGroundLevel(tags);
}

/** Returns the lines of the ways that match, and of the member ways of the multipolygons that do. */
export function collectOutlines(
  extract: OsmExtract,
  matchesTags: (tags: OsmTags) => boolean,
): OsmNode[][] {
  const memberWayIds = new Set(
    [...extract.relations.values()]
      .filter(({ tags }) => tags.type === 'multipolygon' && matchesTags(tags))
      .flatMap(({ members }) => members.filter(({ type }) => type === 'way').map(({ id }) => id)),
  );
  return [...extract.ways.values()]
    .filter(({ id, tags }) => memberWayIds.has(id) || matchesTags(tags))
    .flatMap((way) => getWayLines(extract, way));
}
