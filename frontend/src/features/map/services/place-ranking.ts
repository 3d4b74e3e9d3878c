import {
  groupBy,
  normalizeSearchText,
  SIGHTS_CATEGORY_ID,
  sortByDistance,
  type Coordinate,
  type SearchEntry,
} from '@lookabout/domain';
import type { CatalogPlace } from '@/features/places';
import type { Cluster } from './clustering';

/** These stand out also in a guide without photos. */
const MAIN_SIGHT_CATEGORY_IDS = new Set(['castle', 'church', 'landmark', 'museum']);
/** Fewer places than this are better described by a category's icon than by their count. */
const MIN_BUBBLE_COUNT = 4;

/** Zero for an ordinary place. A photo counts twice as much as the category. */
function getProminence({ category, images }: CatalogPlace): number {
  if (category.pathIds[0] !== SIGHTS_CATEGORY_ID) return 0;
  return 2 * images.length + (MAIN_SIGHT_CATEGORY_IDS.has(category.id) ? 1 : 0);
}

/** A prominent place keeps its pin when others join it. */
export function isProminent(place: CatalogPlace): boolean {
  return getProminence(place) > 0;
}

/** Whether `cluster` appears as the pin of its first place, and not as a count. */
export function isShownAsPin({ places }: Cluster, selectedPlace?: CatalogPlace): boolean {
  return places.length < MIN_BUBBLE_COUNT || places[0] === selectedPlace || isProminent(places[0]);
}

/** The order in which places claim a marker: `selectedPlace`, the prominent ones, the rest. */
export function rankPlaces(places: CatalogPlace[], selectedPlace?: CatalogPlace): CatalogPlace[] {
  const otherPlaces = places.filter((place) => place !== selectedPlace);
  const rankedPlaces = [...groupBy(otherPlaces, getProminence)]
    .sort(([prominenceA], [prominenceB]) => prominenceB - prominenceA)
    .flatMap(([, group]) => group);
  return selectedPlace ? [selectedPlace, ...rankedPlaces] : rankedPlaces;
}

/** Prominent places whose name contains `query`, other such places, the rest; each nearest first. */
export function rankMatches(
  places: CatalogPlace[],
  searchIndex: SearchEntry<CatalogPlace>[],
  query: string,
  position: Coordinate | null,
): CatalogPlace[] {
  const queryText = normalizeSearchText(query);
  const nameMatches = new Set(
    searchIndex.filter(({ title }) => title.includes(queryText)).map(({ place }) => place),
  );
  const groups = groupBy(position ? sortByDistance(places, position) : places, (place) => {
    if (!nameMatches.has(place)) return 'other';
    return isProminent(place) ? 'prominentName' : 'name';
  });
  return (['prominentName', 'name', 'other'] as const).flatMap((key) => groups.get(key) ?? []);
}
