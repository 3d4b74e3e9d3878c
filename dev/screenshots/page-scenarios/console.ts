import type { EditablePlace } from '@lookabout/domain';
import type { Page } from 'playwright-core';
import {
  clickButton,
  dropFile,
  editPlace,
  fillField,
  openScreen,
  signIn,
  waitForText,
} from '../../browser/console-actions';
import {
  EMPTY_OVERVIEW,
  EMPTY_PAGE,
  INBOX_PAGE,
  OVERVIEW_WITH_WARNINGS,
  RUNNING_MAP_IMPORT,
  TOWN_WITHOUT_MAP,
} from '../console-responses';
import type { PageScenario, PageVariant } from '../page-scenario';

const SETTLE_DURATION_MS = 800;
const ALL_VARIANTS: PageVariant[] = ['desktop', 'desktop-dark', 'tablet'];
const SPREADSHEET = [
  'Name;Type;Lat;Lon;Telephone;Checked by',
  'Withen Canoe Hire;Sport;52,4671;-2,6612;01632 960111;JM',
  'The Cider Barn;Pub;52,4712;-2,6571;ask at the bar;JM',
  'Hilltop Farm Shop;Retail;-2,6540;52,4730;01632 960113;AR',
].join('\n');

interface ConsoleScenario extends Partial<Pick<PageScenario, 'variants' | 'preparePage'>> {
  /** Relative to /admin. */
  path: string;
  /** Replaces the JSON of endpoints, by path relative to /admin/api. No scenario changes the database. */
  responses?: Record<string, object | null>;
}

/** The sidebar and the action bar follow the viewport, so a full-page screenshot would misplace them. */
async function fitViewportToContent(page: Page): Promise<void> {
  await page.getByRole('group', { name: 'Map of the town' }).waitFor();
  await page.setViewportSize(
    await page.evaluate(() => ({ width: innerWidth, height: document.body.scrollHeight })),
  );
}

async function saveWithStatus(page: Page, status: number): Promise<void> {
  await editPlace(page, 'The Copper Kettle');
  await fillField(page, 'Name', 'The Copper Kettle Tea Rooms');
  await page.route('**/admin/api/places/*', async (route) => {
    if (route.request().method() === 'PUT')
      return route.fulfill({ status, json: { message: 'The server refused the request.' } });
    const place = (await (await route.fetch()).json()) as EditablePlace;
    const fields = { ...place.fields, name: 'Copper Kettle Café', phone: '+44 1632 960999' };
    return route.fulfill({ json: { ...place, fields } });
  });
  await clickButton(page, 'Save and publish');
  await page.getByRole('dialog').waitFor();
}

async function rewriteRequests(page: Page, urlPart: string, replacement: string): Promise<void> {
  await page.route(
    ({ href }) => href.includes(urlPart),
    (route) => route.continue({ url: route.request().url().replace(urlPart, replacement) }),
  );
}

const SCENARIOS_BY_NAME: Record<string, ConsoleScenario> = {
  setup: { path: '/', responses: { town: null }, variants: ['desktop', 'tablet'] },
  'setup-map': { path: '/', responses: { town: TOWN_WITHOUT_MAP, overview: EMPTY_OVERVIEW } },
  'setup-importing': {
    path: '/',
    responses: {
      town: TOWN_WITHOUT_MAP,
      overview: EMPTY_OVERVIEW,
      'map-import': RUNNING_MAP_IMPORT,
    },
  },
  overview: { path: '/', responses: { overview: OVERVIEW_WITH_WARNINGS }, variants: ALL_VARIANTS },
  places: { path: '/places', variants: [...ALL_VARIANTS, 'phone'] },
  'places-selection': {
    path: '/places?categoryId=food',
    variants: ['desktop', 'tablet'],
    preparePage: (page) => page.getByLabel('Select Café Amélie').check(),
  },
  'places-deletion': {
    path: '/places?categoryId=cafe',
    async preparePage(page) {
      await page.getByLabel('Select all on this page').check();
      await clickButton(page, 'Delete');
    },
  },
  'places-review': {
    path: '/places?categoryId=pub',
    responses: { overview: OVERVIEW_WITH_WARNINGS },
    async preparePage(page) {
      await rewriteRequests(page, 'status=review', 'status=published');
      await page.getByText('To review').click();
      await waitForText(page, 'still published');
      await page.getByLabel('Select The Woolpack').check();
    },
  },
  'places-empty': { path: '/places', responses: { places: EMPTY_PAGE, overview: EMPTY_OVERVIEW } },
  'places-no-match': { path: '/places?search=planetarium' },
  'places-loading': {
    path: '/',
    async preparePage(page) {
      await page.route('**/admin/api/places?*', () => undefined);
      await openScreen(page, 'Places');
    },
  },
  'places-offline': {
    path: '/',
    async preparePage(page) {
      await page.context().setOffline(true);
      await openScreen(page, 'Places');
    },
  },
  editor: {
    path: '/places',
    variants: [...ALL_VARIANTS, 'phone'],
    async preparePage(page) {
      await editPlace(page, 'Withenford Castle');
      await fitViewportToContent(page);
    },
  },
  'editor-errors': {
    path: '/places/new',
    preparePage: (page) => clickButton(page, 'Save and publish'),
  },
  'editor-unsaved': {
    path: '/places/new',
    async preparePage(page) {
      await fillField(page, 'Name', 'Withen Canoe Hire');
      await openScreen(page, 'Town');
    },
  },
  'editor-conflict': { path: '/places', preparePage: (page) => saveWithStatus(page, 409) },
  'session-expired': { path: '/places', preparePage: (page) => saveWithStatus(page, 401) },
  categories: { path: '/categories' },
  category: {
    path: '/categories',
    variants: ['desktop', 'desktop-dark'],
    preparePage: (page) => page.getByRole('button', { name: 'Museum' }).click(),
  },
  import: { path: '/import' },
  'import-preview': {
    path: '/import',
    variants: ['desktop', 'tablet'],
    async preparePage(page) {
      await dropFile(page, 'new businesses.csv', SPREADSHEET);
      await page.getByText('Withen Canoe Hire', { exact: true }).hover();
    },
  },
  'import-result': {
    path: '/import',
    async preparePage(page) {
      await rewriteRequests(page, '/api/import?', '/api/import/preview?');
      await dropFile(page, 'new businesses.csv', SPREADSHEET);
      await clickButton(page, 'Import 2 places');
      await waitForText(page, '2 places imported');
    },
  },
  'import-refused': {
    path: '/import',
    preparePage: (page) => dropFile(page, 'leaflet.pdf', '%PDF'),
  },
  town: { path: '/town', variants: ['desktop', 'tablet'], preparePage: fitViewportToContent },
  feedback: {
    path: '/feedback',
    responses: { feedback: INBOX_PAGE, overview: OVERVIEW_WITH_WARNINGS },
  },
  'feedback-empty': { path: '/feedback', responses: { feedback: EMPTY_PAGE } },
  account: { path: '/account' },
  'not-found': { path: '/places/edit/unknown' },
};

/** The console is light until the operator chooses otherwise, whatever the system's theme is. */
function storeSystemTheme(): void {
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  localStorage.setItem('mantine-color-scheme-value', isDark ? 'dark' : 'light');
}

async function prepareConsole(
  page: Page,
  { responses = {}, preparePage }: ConsoleScenario,
): Promise<void> {
  for (const [path, json] of Object.entries(responses)) {
    await page.route(
      ({ pathname }) => pathname === `/admin/api/${path}`,
      (route) => route.fulfill({ contentType: 'application/json', body: JSON.stringify(json) }),
    );
  }
  await page.evaluate(storeSystemTheme);
  await page.reload();
  await signIn(page);
  await page.getByRole('heading', { level: 2 }).first().waitFor();
  await preparePage?.(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

export const scenarios: PageScenario[] = [
  {
    name: 'console-sign-in',
    path: '/admin',
    variants: ['desktop'],
    preparePage: (page) => waitForText(page, 'Sign in'),
  },
  ...Object.entries(SCENARIOS_BY_NAME).map(([name, scenario]): PageScenario => ({
    name: `console-${name}`,
    path: `/admin${scenario.path}`,
    variants: scenario.variants ?? ['desktop'],
    isViewportOnly: true,
    preparePage: (page) => prepareConsole(page, scenario),
  })),
];
