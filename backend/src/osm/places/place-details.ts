import {
  createWebsiteUrl,
  emailAddressSchema,
  normalizeSearchText,
  phoneNumberSchema,
  websiteAddressSchema,
  wheelchairAccessSchema,
  type BuiltInSubCategoryId,
  type Place,
} from '@lookabout/domain';
import type { z } from 'zod';
import type { OsmTags } from '../extract';
import { getPlaceName, type Classification } from './classify-tags';
import { createTagFilter, splitTagValue } from './tag-filter';

export type PlaceDetails = Pick<
  Place,
  | 'categoryId'
  | 'name'
  | 'description'
  | 'phone'
  | 'email'
  | 'website'
  | 'wheelchair'
  | 'isBusiness'
  | 'keywords'
>;

const MAX_KEYWORD_COUNT = 20;
const OTHER_NAME_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'int_name',
  'brand',
];
const FOREIGN_NAME_KEYS = 'en de fr es it nl pt pl ru ja ko zh'
  .split(' ')
  .map((code) => `name:${code}`);
/** Their values are English words such as "ice_cream", which say more than the category does. */
const TYPE_KEYS = [
  'cuisine',
  'shop',
  'craft',
  'sport',
  'healthcare',
  'healthcare:speciality',
  'religion',
  'station',
];
const KEYWORD_FILTERS = Object.entries({
  vegan: createTagFilter('diet:vegan'),
  vegetarian: createTagFilter('diet:vegetarian'),
  'gluten-free': createTagFilter('diet:gluten_free'),
  halal: createTagFilter('diet:halal'),
  kosher: createTagFilter('diet:kosher'),
  organic: createTagFilter('organic'),
  ATM: createTagFilter('atm', 'amenity=atm'),
  WC: createTagFilter('amenity=toilets'),
  vet: createTagFilter('amenity=veterinary'),
});

const BUSINESS_PARENT_CATEGORY_IDS = new Set(['food', 'retail', 'trade']);
const OTHER_BUSINESS_CATEGORY_IDS = new Set<string>([
  'pharmacy',
  'hotel',
  'guest-house',
  'bank',
  'cinema',
  'fuel',
] satisfies BuiltInSubCategoryId[]);

export function isBusinessCategory(categoryId: string, parentCategoryId: string): boolean {
  return (
    BUSINESS_PARENT_CATEGORY_IDS.has(parentCategoryId) ||
    OTHER_BUSINESS_CATEGORY_IDS.has(categoryId)
  );
}

function listTagValues(tags: OsmTags, keys: string[]): string[] {
  return keys.flatMap((key) => splitTagValue(tags[key]));
}

/** Returns the first value under `keys` that `schema` accepts. */
function findValidValue<Value>(
  tags: OsmTags,
  keys: string[],
  schema: z.ZodType<Value>,
): Value | null {
  const results = listTagValues(tags, keys).map((value) => schema.safeParse(value));
  return results.find((result) => result.success)?.data ?? null;
}

function listKeywords(tags: OsmTags): string[] {
  const keywords = new Set([
    ...listTagValues(tags, TYPE_KEYS).map((value) => value.replaceAll('_', ' ').trim()),
    ...KEYWORD_FILTERS.filter(([, matchesTags]) => matchesTags(tags)).map(([keyword]) => keyword),
    ...listTagValues(tags, [...OTHER_NAME_KEYS, ...FOREIGN_NAME_KEYS]),
  ]);
  const normalizedName = normalizeSearchText(getPlaceName(tags));
  return [...keywords]
    .filter(
      (keyword) => keyword !== 'yes' && !normalizedName.includes(normalizeSearchText(keyword)),
    )
    .slice(0, MAX_KEYWORD_COUNT);
}

export function readPlaceDetails(
  tags: OsmTags,
  { categoryId, parentCategoryId }: Classification,
): PlaceDetails {
  const websiteKeys = ['website', 'contact:website', 'url', 'url:official'];
  return {
    categoryId,
    name: getPlaceName(tags),
    description: tags.description?.trim() ?? '',
    phone: findValidValue(tags, ['phone', 'contact:phone', 'contact:mobile'], phoneNumberSchema),
    email: findValidValue(tags, ['email', 'contact:email'], emailAddressSchema),
    website: createWebsiteUrl(findValidValue(tags, websiteKeys, websiteAddressSchema)),
    wheelchair:
      tags.wheelchair === 'designated'
        ? 'yes'
        : findValidValue(tags, ['wheelchair'], wheelchairAccessSchema),
    isBusiness: isBusinessCategory(categoryId, parentCategoryId),
    keywords: listKeywords(tags),
  };
}
