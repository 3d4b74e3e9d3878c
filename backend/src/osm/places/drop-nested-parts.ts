import { isInsideRings } from '../geometry';
import { getPlaceName } from './classify-tags';
import type { PlaceCandidate } from './place-candidates';
import { createSpatialSearch } from '../spatial-index';
import { createTagFilter } from './tag-filter';

const canBePart = createTagFilter('leisure=garden|swimming_pool !wikidata !tourism');
const canHaveParts = createTagFilter(
  'leisure=garden|water_park',
  'leisure=sports_centre sport=swimming',
  'tourism=zoo',
);

/** Drops the beds of a botanical garden and the basins of a swimming pool. */
export function dropNestedParts(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const containers = candidates.filter(({ tags }) => canHaveParts(tags));
  const searchContainers = createSpatialSearch(containers, ({ lines }) => lines.flat());

  const isNestedPart = ({ tags, lines: [nodes] }: PlaceCandidate): boolean =>
    canBePart(tags) &&
    searchContainers(nodes, 0).some(
      (container) =>
        getPlaceName(container.tags) !== getPlaceName(tags) &&
        nodes.every((node) => isInsideRings(container.lines, node)),
    );
  return candidates.filter((candidate) => !isNestedPart(candidate));
}
