import {
  computeBounds,
  computeDistanceM,
  containsCoordinate,
  expandBounds,
  groupBy,
  normalizeSearchText,
  sortByDistance,
  type Catalog,
  type CatalogPlace,
  type CategoryNode,
  type Coordinate,
} from '@lookabout/domain';

const NEARBY_MARGIN_M = 500;
const NEARBY_PLACE_COUNT = 6;
/** One photo outweighs all else. */
const SCORES = { photo: 20, name: 5, description: 3, detail: 1 };

export interface CategorySection {
  category: CategoryNode;
  places: CatalogPlace[];
}

function scoreCompleteness(place: CatalogPlace): number {
  const details = [place.website, place.phone, place.openingHours.at(0), place.keywords.at(0)];
  return (
    SCORES.photo * place.images.length +
    SCORES.name * Number(place.name !== '') +
    SCORES.description * Number(place.description !== '') +
    SCORES.detail * details.filter(Boolean).length
  );
}

/** Orders the matches of `query`: those with it in their title first, then the most complete. */
export function rankMatches(
  catalog: Catalog,
  matches: CatalogPlace[],
  query: string,
): CatalogPlace[] {
  const normalizedQuery = normalizeSearchText(query);
  const titleEntries = query
    ? catalog.searchIndex.filter(({ title }) => title.includes(normalizedQuery))
    : [];
  const titleMatches = new Set(titleEntries.map((entry) => entry.place));
  return matches
    .map((place) => ({
      place,
      titleScore: Number(titleMatches.has(place)),
      score: scoreCompleteness(place),
    }))
    .sort((a, b) => b.titleScore - a.titleScore || b.score - a.score)
    .map(({ place }) => place);
}

/**
 * Returns a section per top-level category that has places. The most complete places come first,
 * and among equals those nearest to `center`.
 */
export function buildCategorySections(
  { places, categoryTree }: Catalog,
  center: Coordinate | null,
): CategorySection[] {
  const rankedPlaces = places
    .map((place) => ({
      place,
      score: scoreCompleteness(place),
      distanceM: center ? computeDistanceM(center, place) : 0,
    }))
    .sort((a, b) => b.score - a.score || a.distanceM - b.distanceM)
    .map(({ place }) => place);
  const placesByRootId = groupBy(rankedPlaces, (place) => place.category.pathIds[0]);
  return categoryTree.roots
    .map((category) => ({ category, places: placesByRootId.get(category.id) ?? [] }))
    .filter((section) => section.places.length > 0);
}

/** Returns the named places around `origin`, nearest first. */
export function listNearbyPlaces({ places }: Catalog, origin: CatalogPlace): CatalogPlace[] {
  const bounds = expandBounds(computeBounds([origin]), NEARBY_MARGIN_M);
  const candidates = places.filter(
    (place) => containsCoordinate(bounds, place) && place !== origin && place.name !== '',
  );
  return sortByDistance(candidates, origin).slice(0, NEARBY_PLACE_COUNT);
}
