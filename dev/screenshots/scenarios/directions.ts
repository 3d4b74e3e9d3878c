import type { RouteFailureReason } from '@lookabout/domain';
import type { Phone } from '../../browser/phone';
import { openPlace, pressButton } from '../../browser/phone-actions';
import type { Scenario } from '../scenario';

const CASTLE = 'Withenford Castle';
const NEARBY_PLACE = 'Market Cross';
const LONG_NAME = "The Worshipful Company of Glovers and Leatherworkers' Heritage Gallery";
const ROUTE_URL_PATTERN = /\/route\?/;
const LONDON = { lat: 51.5, lon: -0.12 };

async function openDirections(phone: Phone, placeName = CASTLE): Promise<void> {
  await openPlace(phone, placeName);
  await pressButton(phone, phone.t('common.directions'));
}

async function openOfflineDirections(phone: Phone): Promise<void> {
  await phone.setOffline(true);
  await openDirections(phone);
}

async function openRefusedDirections(phone: Phone, code: RouteFailureReason): Promise<void> {
  await phone.page.route(ROUTE_URL_PATTERN, (route) =>
    route.fulfill({ status: 422, json: { code } }),
  );
  await openDirections(phone);
}

async function openGuidance(phone: Phone, placeName = CASTLE): Promise<void> {
  await openDirections(phone, placeName);
  await pressButton(phone, phone.t('directions.cameraView'));
}

async function walkToArrival({ page, t, updateSimulator }: Phone): Promise<void> {
  await updateSimulator({ movement: 'route' });
  await page.getByText(t('directions.arrived')).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'directions', prepareScreen: openDirections },
  {
    name: 'directions-turns',
    async prepareScreen(phone) {
      await openDirections(phone);
      await phone.page.getByRole('button', { name: /^In \d+ m/ }).click();
    },
  },
  { name: 'directions-straight-line', prepareScreen: openOfflineDirections },
  {
    name: 'directions-phone-route',
    settings: { isFollowingStreets: true, isStepFree: true },
    simulator: { fixQuality: 'approximate' },
    prepareScreen: openOfflineDirections,
  },
  {
    name: 'directions-planning',
    async prepareScreen(phone) {
      await phone.page.route(ROUTE_URL_PATTERN, () => undefined);
      // Disables the request's timeout, which would end the state before the screenshot.
      await phone.page.evaluate('AbortController.prototype.abort = function () {}; undefined');
      await openDirections(phone);
    },
  },
  {
    name: 'directions-server-error',
    async prepareScreen(phone) {
      await phone.page.route(ROUTE_URL_PATTERN, (route) => route.abort());
      await openDirections(phone);
    },
  },
  {
    name: 'directions-no-route',
    prepareScreen: (phone) => openRefusedDirections(phone, 'no_route'),
  },
  {
    name: 'directions-no-step-free-route',
    settings: { isStepFree: true },
    prepareScreen: (phone) => openRefusedDirections(phone, 'no_step_free_route'),
  },
  {
    name: 'directions-location-not-asked',
    simulator: { locationPermission: 'undetermined' },
    prepareScreen: openDirections,
  },
  {
    name: 'directions-location-denied',
    simulator: { locationPermission: 'denied' },
    prepareScreen: openDirections,
  },
  {
    name: 'directions-location-off',
    simulator: { hasLocationServices: false },
    prepareScreen: openDirections,
  },
  {
    name: 'directions-location-waiting',
    simulator: { fixQuality: 'none' },
    prepareScreen: openDirections,
  },
  {
    name: 'directions-far-from-town',
    simulator: { position: LONDON },
    prepareScreen: openDirections,
  },
  {
    name: 'directions-large-text',
    textScale: 2,
    prepareScreen: (phone) => openDirections(phone, LONG_NAME),
  },
  {
    name: 'directions-arrived',
    async prepareScreen(phone) {
      await openDirections(phone, NEARBY_PLACE);
      await walkToArrival(phone);
    },
  },
  { name: 'guidance', simulator: { headingDeg: 34, pitchDeg: -8 }, prepareScreen: openGuidance },
  { name: 'guidance-turn-hint', simulator: { headingDeg: 0 }, prepareScreen: openGuidance },
  { name: 'guidance-phone-flat', simulator: { pitchDeg: -80 }, prepareScreen: openGuidance },
  { name: 'guidance-unsupported', simulator: { hasCompass: false }, prepareScreen: openGuidance },
  {
    name: 'guidance-arrived',
    async prepareScreen(phone) {
      await openGuidance(phone, NEARBY_PLACE);
      await walkToArrival(phone);
    },
  },
];
