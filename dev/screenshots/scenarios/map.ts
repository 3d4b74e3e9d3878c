import type { Phone } from '../../browser/phone';
import { enterQuery, openMoreRow, pressButton } from '../../browser/phone-actions';
import type { Scenario } from '../scenario';

const LONDON = { lat: 51.5, lon: -0.12 };
const LONG_PRESS_MS = 1000;

async function selectPlace(phone: Phone, name: string): Promise<void> {
  await enterQuery(phone, name);
  await phone.page.getByRole('button').getByText(name).first().click();
}

async function pressZoomButton(phone: Phone, name: 'zoomIn' | 'zoomOut'): Promise<void> {
  await phone.page.getByRole('button', { name: phone.t(`map.${name}`) }).click({ clickCount: 2 });
}

export const scenarios: Scenario[] = [
  { name: 'map' },
  { name: 'map-card', prepareScreen: (phone) => selectPlace(phone, 'Withenford Castle') },
  {
    name: 'map-card-large-text',
    textScale: 2,
    prepareScreen: (phone) => selectPlace(phone, 'The Worshipful Company'),
  },
  { name: 'map-zoomed-in', prepareScreen: (phone) => pressZoomButton(phone, 'zoomIn') },
  { name: 'map-zoomed-out', prepareScreen: (phone) => pressZoomButton(phone, 'zoomOut') },
  { name: 'map-filtered', settings: { activeCategoryIds: ['food'] } },
  { name: 'map-search', prepareScreen: (phone) => enterQuery(phone, 'cafe') },
  { name: 'map-no-match', prepareScreen: (phone) => enterQuery(phone, 'musem') },
  {
    name: 'map-long-press',
    prepareScreen: ({ page }) => page.mouse.click(60, 300, { delay: LONG_PRESS_MS }),
  },
  { name: 'map-location-not-asked', simulator: { locationPermission: 'undetermined' } },
  { name: 'map-location-denied', simulator: { locationPermission: 'denied' } },
  { name: 'map-location-off', simulator: { hasLocationServices: false } },
  { name: 'map-location-waiting', simulator: { fixQuality: 'none' } },
  {
    name: 'map-far-from-town',
    simulator: { position: LONDON },
    prepareScreen: (phone) => pressButton(phone, phone.t('map.locate')),
  },
  {
    name: 'map-offline-approximate',
    simulator: { fixQuality: 'approximate' },
    prepareScreen: (phone) => phone.setOffline(true),
  },
  {
    name: 'map-no-tiles',
    async prepareScreen(phone) {
      await openMoreRow(phone, phone.t('sync.clearStorage.label'));
      await phone.page
        .getByRole('dialog')
        .getByRole('button', { name: phone.t('sync.clearStorage.confirm') })
        .click();
      await phone.setOffline(true);
      await phone.openTab('Map');
    },
  },
];
