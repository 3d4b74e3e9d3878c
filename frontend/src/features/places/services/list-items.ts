import {
  computeDistanceM,
  groupBy,
  type CatalogPlace,
  type CategoryNode,
  type Coordinate,
} from '@lookabout/domain';
import type { Settings } from '@/features/settings';

const PREVIEW_ROW_COUNT = 5;

interface PlaceEntry {
  place: CatalogPlace;
  distanceM: number | null;
}

interface ListSection {
  category: CategoryNode;
  entries: PlaceEntry[];
}

export type ListItem =
  | { type: 'header'; category: CategoryNode; placeCount: number }
  | {
      type: 'place';
      place: CatalogPlace;
      distanceM: number | null;
      isFirst: boolean;
      isLast: boolean;
    }
  | { type: 'toggle'; category: CategoryNode; placeCount: number; isExpanded: boolean };

export interface ListOptions {
  /** One section each, in this order unless sorted by distance. */
  rootCategories: CategoryNode[];
  position: Coordinate | null;
  sort: Settings['sort'];
  /** The sections that show all their rows. Null when no section is shortened. */
  expandedCategoryIds: string[] | null;
}

function compareDistances(a: PlaceEntry, b: PlaceEntry): number {
  return (a.distanceM ?? 0) - (b.distanceM ?? 0);
}

function buildSections(
  places: CatalogPlace[],
  { rootCategories, position, sort }: ListOptions,
): ListSection[] {
  const allEntries = places.map((place) => ({
    place,
    distanceM: position && computeDistanceM(position, place),
  }));
  const entriesByRootId = groupBy(allEntries, ({ place }) => place.category.pathIds[0]);
  const sections = rootCategories.flatMap((category) => {
    const entries = entriesByRootId.get(category.id);
    return entries ? { category, entries } : [];
  });
  if (sort === 'name' || position === null) return sections;

  for (const { entries } of sections) entries.sort(compareDistances);
  return sections.sort((a, b) => compareDistances(a.entries[0], b.entries[0]));
}

function buildSectionItems(
  { category, entries }: ListSection,
  expandedCategoryIds: string[] | null,
): ListItem[] {
  const placeCount = entries.length;
  const hasToggle = expandedCategoryIds !== null && placeCount > PREVIEW_ROW_COUNT;
  const isExpanded = !hasToggle || expandedCategoryIds.includes(category.id);
  const rows = (isExpanded ? entries : entries.slice(0, PREVIEW_ROW_COUNT)).map(
    ({ place, distanceM }, index): ListItem => ({
      type: 'place',
      place,
      distanceM,
      isFirst: index === 0,
      isLast: !hasToggle && index === placeCount - 1,
    }),
  );
  const items: ListItem[] = [{ type: 'header', category, placeCount }, ...rows];
  if (hasToggle) items.push({ type: 'toggle', category, placeCount, isExpanded });
  return items;
}

/** `places` must be sorted by title. */
export function buildListItems(places: CatalogPlace[], options: ListOptions): ListItem[] {
  return buildSections(places, options).flatMap((section) =>
    buildSectionItems(section, options.expandedCategoryIds),
  );
}
