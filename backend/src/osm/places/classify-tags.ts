import { BUILT_IN_CATEGORIES, type BuiltInSubCategoryId } from '@lookabout/domain';
import type { OsmTags } from '../extract';
import { SELECTORS_BY_CATEGORY_ID } from './category-selectors';
import { createTagFilter } from './tag-filter';

export interface Classification {
  categoryId: BuiltInSubCategoryId;
  parentCategoryId: string;
  /** Index of the category's selectors; the lower, the more specific. */
  precedence: number;
}

const CATEGORY_IDS_BY_PRECEDENCE = Object.keys(SELECTORS_BY_CATEGORY_ID) as BuiltInSubCategoryId[];
const PARENT_IDS = new Map(BUILT_IN_CATEGORIES.map(({ id, parentId }) => [id, parentId]));
const CATEGORY_RULES = CATEGORY_IDS_BY_PRECEDENCE.map((categoryId, precedence) => ({
  matchesTags: createTagFilter(...SELECTORS_BY_CATEGORY_ID[categoryId]),
  classification: { categoryId, parentCategoryId: PARENT_IDS.get(categoryId) ?? '', precedence },
}));

/** Visitors look for the nearest of these, whatever it is called. */
const CATEGORY_IDS_WITH_OPTIONAL_NAME = new Set<BuiltInSubCategoryId>([
  'toilets',
  'parking',
  'bus-stop',
  'tram-stop',
  'taxi',
  'atm',
  'pharmacy',
  'post-office',
  'drinking-water',
  'playground',
  'viewpoint',
  'bike-rental',
  'charging',
  'fuel',
]);
const RULES_WITH_OPTIONAL_NAME = CATEGORY_RULES.filter(({ classification }) =>
  CATEGORY_IDS_WITH_OPTIONAL_NAME.has(classification.categoryId),
);

const isExcluded = createTagFilter(
  // Closed to the public
  'access=private|no !foot=yes|designated|permissive !historic !wikipedia',
  'disused !historic !tourism',
  'abandoned !historic !tourism',
  'amenity=toilets|parking|parking_entrance access !access=yes|public|permissive|unknown !fee=yes',
  'leisure=playground access=customers',
  'leisure=garden garden:type=residential|private',
  // Roadside bays, back yards and the garages of blocks of flats
  'amenity=parking !name parking=street_side|lane|layby|on_kerb|garage_boxes|carports|sheds',
  'amenity=parking !name capacity=1|2|3|4|5|6|7|8|9',
  'amenity=parking !name !access !fee parking=underground',
  // Too small to walk to
  'memorial=stolperstein|plaque',
  'memorial:type=stolperstein|plaque|plate',
  'historic=boundary_stone|milestone|wayside_cross|wayside_shrine',
  // Routes and railway operating sites have no single position.
  'type=route',
  'type=site railway',
  // Enclosures and rides are parts of a zoo or a theme park.
  'attraction=animal|amusement_ride|carousel|roller_coaster|water_slide',
);

export function getPlaceName(tags: OsmTags): string {
  return (tags.name ?? tags.brand ?? '').trim();
}

/** Returns null unless an element with `tags` belongs in a town guide. */
export function classifyTags(tags: OsmTags): Classification | null {
  const rules = getPlaceName(tags) ? CATEGORY_RULES : RULES_WITH_OPTIONAL_NAME;
  const rule = rules.find(({ matchesTags }) => matchesTags(tags));
  return rule && !isExcluded(tags) ? rule.classification : null;
}
