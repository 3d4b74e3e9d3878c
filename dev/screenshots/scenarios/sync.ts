import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { contentFeedSchema, type ContentFeed } from '@lookabout/domain';
import type { Phone } from '../../browser/phone';
import { pressButton } from '../../browser/phone-actions';
import type { Scenario } from '../scenario';

const CONTENT_URL = /\/content\?/;
const PHOTO_URL = /\/files\/\w+\.(?!zip)\w+$/;
const RECEIVED_PERCENT = 65;

function rewriteFeed(
  { page }: Phone,
  getChanges: (feed: ContentFeed) => Partial<ContentFeed>,
): Promise<unknown> {
  return page.route(CONTENT_URL, async (route) => {
    const feed = contentFeedSchema.parse(await (await route.fetch()).json());
    await route.fulfill({ json: { ...feed, ...getChanges(feed) } });
  });
}

/** Uses a server of its own, because Playwright can only fulfil a request with a complete body. */
async function launchWithPartialFeed({ page }: Phone): Promise<void> {
  const server = createServer((_request, response) => {
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Expose-Headers': '*',
      'X-Uncompressed-Length': 100,
    });
    response.write(' '.repeat(RECEIVED_PERCENT));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  page.once('close', () => server.close());

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  await page.route(CONTENT_URL, (route) => route.continue({ url }));
  await page.goto('/');
  await page.getByText(`${RECEIVED_PERCENT} %`).waitFor();
}

async function launchWithStalledPhotos({ page }: Phone): Promise<void> {
  await page.route(PHOTO_URL, () => undefined);
  await Promise.all([page.waitForRequest(PHOTO_URL), page.goto('/')]);
}

async function launchWithLargePhotos(phone: Phone): Promise<void> {
  await rewriteFeed(phone, ({ images }) => ({
    images: images.map((image) => ({ ...image, byteSize: 500_000 })),
  }));
  await phone.launchApp();
}

async function launchWithFailingPhotos(phone: Phone): Promise<void> {
  await phone.page.route(PHOTO_URL, (route) => route.abort());
  await phone.launchApp();
}

export const scenarios: Scenario[] = [
  { name: 'sync-first-launch', launchApp: launchWithPartialFeed },
  { name: 'sync-first-launch-offline', simulator: { connection: 'offline' } },
  { name: 'sync-first-launch-large-text', simulator: { connection: 'offline' }, textScale: 2 },
  {
    name: 'sync-first-launch-empty',
    async launchApp(phone) {
      await rewriteFeed(phone, () => ({
        places: [],
        openingHours: [],
        specialHours: [],
        images: [],
      }));
      await phone.launchApp();
    },
  },
  { name: 'sync-map-downloading', launchApp: launchWithStalledPhotos },
  {
    name: 'sync-map-mobile-data',
    simulator: { connection: 'mobile' },
    launchApp: launchWithLargePhotos,
  },
  { name: 'sync-map-download-failed', launchApp: launchWithFailingPhotos },
  { name: 'sync-more-downloading', tab: 'More', launchApp: launchWithStalledPhotos },
  {
    name: 'sync-more-mobile-data',
    tab: 'More',
    simulator: { connection: 'mobile' },
    launchApp: launchWithLargePhotos,
  },
  { name: 'sync-more-offline', tab: 'More', prepareScreen: (phone) => phone.setOffline(true) },
  {
    name: 'sync-more-syncing',
    tab: 'More',
    async prepareScreen(phone) {
      await phone.page.route(CONTENT_URL, () => undefined);
      await pressButton(phone, phone.t('sync.syncNow'));
    },
  },
  {
    name: 'sync-more-failed',
    tab: 'More',
    async prepareScreen(phone) {
      await phone.page.route(CONTENT_URL, (route) =>
        route.fulfill({ body: '<h1>Hotel Wi-Fi</h1>' }),
      );
      await pressButton(phone, phone.t('sync.syncNow'));
      await phone.page.getByText(phone.t('sync.failures.invalidResponse')).waitFor();
    },
  },
  {
    name: 'sync-clear-storage',
    tab: 'More',
    prepareScreen: (phone) => pressButton(phone, phone.t('sync.clearStorage.label')),
  },
  {
    name: 'sync-more-cleared',
    tab: 'More',
    async prepareScreen(phone) {
      await pressButton(phone, phone.t('sync.clearStorage.label'));
      await pressButton(phone, phone.t('sync.clearStorage.confirm'));
      await phone.page.getByText(phone.t('sync.downloads.cleared')).waitFor();
    },
  },
];
