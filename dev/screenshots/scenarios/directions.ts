import { offsetCoordinate, type ContentFeed, type RouteFailureReason } from '@lookabout/domain';
import type { Phone } from '../../browser/phone';
import { openPlace, pressButton } from '../../browser/phone-actions';
import { SAMPLE_TOWN } from '../../sample-town/town';
import type { Scenario } from '../scenario';

const CASTLE = 'Withenford Castle';
const NEARBY_PLACE = 'Market Cross';
const LONG_NAME = "The Worshipful Company of Glovers and Leatherworkers' Heritage Gallery";
const ROUTE_URL_PATTERN = /\/route\?/;
const CONTENT_URL_PATTERN = /\/content(\?|$)/;
const OFF_ROUTE_POSITION = offsetCoordinate(SAMPLE_TOWN.startPosition, 270, 80);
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

/** Later requests get neither a response nor a timeout, which would end the state too early. */
async function suspendRequests({ page }: Phone): Promise<void> {
  await page.evaluate('XMLHttpRequest.prototype.send = function () {}; undefined');
  await page.evaluate('AbortController.prototype.abort = function () {}; undefined');
}

async function launchWithoutGraph(phone: Phone): Promise<void> {
  await phone.page.route(CONTENT_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const feed = (await response.json()) as ContentFeed;
    const archives = feed.offlinePackage?.archives.filter(({ kind }) => kind !== 'graph');
    await route.fulfill({
      json: { ...feed, offlinePackage: { ...feed.offlinePackage, archives } },
    });
  });
  await phone.launchApp();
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
      await suspendRequests(phone);
      await openDirections(phone);
    },
  },
  {
    name: 'directions-replanning',
    async prepareScreen(phone) {
      await openDirections(phone);
      await phone.page.getByText(phone.t('directions.kinds.server')).waitFor();
      await suspendRequests(phone);
      await phone.updateSimulator({ position: OFF_ROUTE_POSITION });
      await phone.page.getByText(phone.t('directions.replanning')).waitFor();
    },
  },
  {
    name: 'directions-no-graph',
    launchApp: launchWithoutGraph,
    prepareScreen: openOfflineDirections,
  },
  {
    name: 'directions-outside-town',
    prepareScreen: (phone) => openRefusedDirections(phone, 'outside_town'),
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
  {
    name: 'guidance-turn-hint',
    simulator: { headingDeg: 0, pitchDeg: 25 },
    prepareScreen: openGuidance,
  },
  {
    name: 'guidance-straight-line',
    simulator: { headingDeg: 20, pitchDeg: -8 },
    async prepareScreen(phone) {
      await phone.setOffline(true);
      await openGuidance(phone);
    },
  },
  {
    name: 'guidance-camera-denied',
    simulator: { cameraPermission: 'denied' },
    prepareScreen: openGuidance,
  },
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
