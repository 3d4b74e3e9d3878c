import type { PageScenario, PageVariant } from '../page-scenario';

const ALL_VARIANTS: PageVariant[] = ['desktop', 'desktop-dark', 'tablet', 'phone', 'small-de'];
const SIZE_VARIANTS: PageVariant[] = ['desktop', 'small-de'];

/** The ids of the sample places are not stable, so their pages are reached by a search. */
function navigateToPlace(placeName: string): Pick<PageScenario, 'path' | 'preparePage'> {
  return {
    path: `/?q=${encodeURIComponent(placeName)}`,
    preparePage: (page) => page.getByRole('link', { name: placeName }).first().click(),
  };
}

export const scenarios: PageScenario[] = [
  { name: 'web-town', path: '/', variants: ALL_VARIANTS },
  { name: 'web-category', path: '/?category=facilities', variants: SIZE_VARIANTS },
  { name: 'web-shopping', path: '/shopping', variants: SIZE_VARIANTS },
  { name: 'web-no-match', path: '/?q=musem', variants: SIZE_VARIANTS },
  { name: 'web-place', ...navigateToPlace('Withenford Castle'), variants: ALL_VARIANTS },
  { name: 'web-place-no-photo', ...navigateToPlace('Worshipful Company'), variants: SIZE_VARIANTS },
  { name: 'web-privacy', path: '/privacy', variants: SIZE_VARIANTS },
  { name: 'web-not-found', path: '/places/unknown', variants: SIZE_VARIANTS },
];
