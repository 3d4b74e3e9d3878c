import { offsetCoordinate } from '@lookabout/domain';
import type { Phone } from '../../browser/phone';
import { openPlace, pressButton, pressChip } from '../../browser/phone-actions';
import { SAMPLE_TOWN } from '../../sample-town/town';
import type { Scenario } from '../scenario';

const SOUTH_OF_TOWN = offsetCoordinate(SAMPLE_TOWN.startPosition, 180, 1500);
const FAR_FROM_TOWN = offsetCoordinate(SAMPLE_TOWN.startPosition, 180, 45_000);

async function openLookAround(phone: Phone): Promise<void> {
  await openPlace(phone, 'Café Amélie');
  await pressButton(phone, phone.t('places.lookAround'));
}

const cameraScenarios: Scenario[] = [
  { name: 'camera' },
  { name: 'camera-tilted', simulator: { pitchDeg: 10, rollDeg: 12 } },
  { name: 'camera-pointing-down', simulator: { pitchDeg: -25 } },
  { name: 'camera-screen-reader', simulator: { hasScreenReader: true } },
  { name: 'camera-filtered', settings: { activeCategoryIds: ['sights'] } },
  {
    name: 'camera-group-list',
    prepareScreen: ({ page }) =>
      page
        .getByText(/^\+[2-9]$/)
        .first()
        .click(),
  },
  {
    name: 'camera-marker-limit',
    simulator: { position: SOUTH_OF_TOWN },
    settings: { radiusM: 3000 },
  },
  {
    name: 'camera-offline-approximate',
    simulator: { fixQuality: 'approximate' },
    prepareScreen: (phone) => phone.setOffline(true),
  },
  {
    name: 'camera-turn',
    simulator: { position: SOUTH_OF_TOWN, headingDeg: 270 },
    settings: { radiusM: 3000 },
  },
  {
    name: 'camera-small-radius',
    simulator: { position: SOUTH_OF_TOWN },
    settings: { radiusM: 100 },
  },
  { name: 'camera-far-from-town', simulator: { position: FAR_FROM_TOWN } },
  {
    name: 'camera-no-match',
    time: '2027-01-11T03:00',
    settings: { activeCategoryIds: ['retail'] },
    prepareScreen: (phone) => pressChip(phone, phone.t('places.openNow')),
  },
  { name: 'camera-phone-flat', simulator: { pitchDeg: -75 } },
  { name: 'camera-waiting-for-fix', simulator: { fixQuality: 'none' } },
  { name: 'camera-location-off', simulator: { hasLocationServices: false } },
  {
    name: 'camera-permission-not-asked',
    simulator: { cameraPermission: 'undetermined', locationPermission: 'undetermined' },
  },
  { name: 'camera-permission-denied', simulator: { cameraPermission: 'denied' } },
  { name: 'camera-unsupported', simulator: { hasCompass: false } },
];

export const scenarios: Scenario[] = [
  ...cameraScenarios.map((scenario): Scenario => ({ ...scenario, tab: 'Camera' })),
  { name: 'look-around', prepareScreen: openLookAround },
];
