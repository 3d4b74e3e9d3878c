import { createPlacePageUrl } from '@lookabout/domain';

export const TOWN_PATH = '/';
export const SHOPPING_PATH = '/shopping';
export const GEOJSON_PATH = '/places.geojson';

/** `field` names both the town's text and the message with the page's title. */
export const LEGAL_PAGES = [
  { path: '/privacy', field: 'privacyPolicy' },
  { path: '/legal', field: 'legalNotice' },
] as const;

export function getPlacePath(placeId: string): string {
  return createPlacePageUrl('', placeId);
}
