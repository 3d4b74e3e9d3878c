import { createPlacePageUrl, formatAddress, type CatalogPlace, type Town } from '@lookabout/domain';

/** Returns the title, address and web page of `place`, one a line. */
export function formatShareText(place: CatalogPlace, town: Town | null): string {
  const pageUrl = town && createPlacePageUrl(town.webGuideUrl, place.id);
  return [place.title, formatAddress(place), pageUrl].filter(Boolean).join('\n');
}
