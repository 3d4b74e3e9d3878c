import {
  normalizeSearchText,
  SIGHTS_CATEGORY_ID,
  type BuiltInSubCategoryId,
} from '@lookabout/domain';
import { getPlaceName } from './classify-tags';
import { isPoint, type PlaceCandidate } from './place-candidates';
import { createSpatialSearch } from '../spatial-index';

const STOP_CATEGORY_IDS = new Set<BuiltInSubCategoryId>(['station', 'tram-stop', 'bus-stop']);

/** The platforms of one stop, or the parts of one sight or car park. */
const SPREAD_DUPLICATE_DISTANCE_M = 250;
/** Two branches of a chain are further apart. */
const DUPLICATE_DISTANCE_M = 30;

export function isStop(candidate: PlaceCandidate): boolean {
  return STOP_CATEGORY_IDS.has(candidate.categoryId);
}

/** Returns the names of `candidate` without case, accents, punctuation and spaces. */
function listNameKeys({ tags }: PlaceCandidate): string[] {
  return [getPlaceName(tags), tags.short_name, tags.official_name]
    .map((name) => normalizeSearchText(name ?? '').replaceAll(' ', ''))
    .filter(Boolean);
}

function getDuplicateDistanceM(candidate: PlaceCandidate): number {
  const isSpread =
    isStop(candidate) ||
    candidate.categoryId === 'parking' ||
    candidate.parentCategoryId === SIGHTS_CATEGORY_ID;
  return isSpread ? SPREAD_DUPLICATE_DISTANCE_M : DUPLICATE_DISTANCE_M;
}

/** A hotel and its restaurant share a name but are two places; a shop and its building are one. */
function isSameKind(a: PlaceCandidate, b: PlaceCandidate): boolean {
  if (isStop(a) || isStop(b)) return isStop(a) && isStop(b);
  if (a.categoryId === b.categoryId) return true;
  if (a.parentCategoryId !== b.parentCategoryId || a.parentCategoryId === 'infrastructure')
    return false;
  return a.parentCategoryId === SIGHTS_CATEGORY_ID || isPoint(a) !== isPoint(b);
}

/** Named before unnamed, then the Wikidata item, the more specific category, the more tags. */
function compareCandidates(a: PlaceCandidate, b: PlaceCandidate): number {
  return (
    Number(getPlaceName(b.tags) !== '') - Number(getPlaceName(a.tags) !== '') ||
    Number('wikidata' in b.tags) - Number('wikidata' in a.tags) ||
    a.precedence - b.precedence ||
    Object.keys(b.tags).length - Object.keys(a.tags).length ||
    (a.osmId < b.osmId ? -1 : 1)
  );
}

/** Returns one group per real place. The copy that represents the place is first in its group. */
export function groupDuplicates(candidates: PlaceCandidate[]): PlaceCandidate[][] {
  const entries = candidates.toSorted(compareCandidates).map((candidate) => ({
    candidate,
    nameKeys: listNameKeys(candidate),
    nodes: candidate.lines.flat(),
  }));
  const searchEntries = createSpatialSearch(entries, (entry) => entry.nodes);
  const ungroupedEntries = new Set(entries);

  const groups: PlaceCandidate[][] = [];
  for (const { candidate, nameKeys, nodes } of ungroupedEntries) {
    const namedCopies = searchEntries(nodes, getDuplicateDistanceM(candidate)).filter(
      (other) =>
        other.nameKeys.some((key) => nameKeys.includes(key)) &&
        isSameKind(candidate, other.candidate),
    );
    const unnamedCopies = searchEntries(nodes, DUPLICATE_DISTANCE_M).filter(
      (other) => other.nameKeys.length === 0 && other.candidate.categoryId === candidate.categoryId,
    );
    const group = [...namedCopies, ...unnamedCopies].filter((entry) => ungroupedEntries.has(entry));
    for (const entry of group) ungroupedEntries.delete(entry);
    groups.push(group.map((entry) => entry.candidate));
  }
  return groups;
}
