import type { ThemeName } from '@lookabout/domain';
import { TRANSLATIONS, type Language } from '@lookabout/frontend/src/locales';
import { createInstance, type TFunction } from 'i18next';
import { DateTime } from 'luxon';
import type {
  Browser,
  BrowserContextOptions,
  FrameLocator,
  Page,
  ViewportSize,
} from 'playwright-core';
import type { TabParams } from '@/constants/navigation';
import type { Settings } from '@/features/settings';
import type { PreviewUrls } from '../servers/preview-environment';
import {
  API_URL_KEY,
  INITIAL_SIMULATOR_STATE,
  SIMULATOR_KEY,
  type SimulatorState,
} from '../simulator/state';

const ACTION_TIMEOUT_MS = 30_000;
const LAUNCH_TIMEOUT_MS = 180_000;
/** Friday of the current week, when some places are open, some close soon and some are closed. */
const DEFAULT_TIME = { weekday: 5, hour: 17, minute: 20, second: 0 } as const;

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
} satisfies Record<string, ViewportSize>;

export interface PhoneOptions {
  simulator?: Partial<SimulatorState>;
  settings?: Partial<Settings>;
  /** The system's theme and language. */
  theme?: ThemeName;
  language?: Language;
  viewport?: ViewportSize;
  /** 2 is a text size of 200 %. */
  textScale?: number;
  /** "YYYY-MM-DDTHH:mm" in the simulator's `timeZone`. */
  time?: string;
}

export interface Phone {
  page: Page;
  /** Translates into the phone's language. */
  t: TFunction;
  /** Starts the app, or restarts it on the same storage, and waits for its sync to end. */
  launchApp: (path?: string) => Promise<void>;
  openTab: (tab: keyof TabParams) => Promise<void>;
  updateSimulator: (changes: Partial<SimulatorState>) => Promise<void>;
  /** Sets the simulated connection, and blocks every request to the backend while it is off. */
  setOffline: (isOffline: boolean) => Promise<void>;
}

function buildSimulatorState({ simulator, time }: PhoneOptions): SimulatorState {
  const state = { ...INITIAL_SIMULATOR_STATE, ...simulator };
  const zone = state.timeZone;
  const startTime = time
    ? DateTime.fromISO(time, { zone })
    : DateTime.local({ zone }).set(DEFAULT_TIME);
  return { ...state, clockOffsetMs: startTime.diffNow().toMillis() };
}

function buildContextOptions(options: PhoneOptions & PreviewUrls): BrowserContextOptions {
  const state = buildSimulatorState(options);
  const localStorage = [
    { name: API_URL_KEY, value: options.apiUrl },
    { name: SIMULATOR_KEY, value: JSON.stringify({ state }) },
    { name: 'settings', value: JSON.stringify(options.settings ?? {}) },
  ];
  return {
    baseURL: options.previewUrl,
    storageState: { cookies: [], origins: [{ origin: options.previewUrl, localStorage }] },
    viewport: options.viewport ?? VIEWPORTS.medium,
    deviceScaleFactor: 2,
    // Chromium applies `text-size-adjust` only to a mobile page.
    isMobile: options.textScale !== undefined,
    colorScheme: options.theme ?? 'dark',
    locale: options.language ?? 'en-GB',
    timezoneId: state.timeZone,
  };
}

/** Resolves when the content sync and the downloads have ended, with or without success. */
export function waitForSync(app: Page | FrameLocator): Promise<void> {
  return app.locator('body[data-sync-ended="true"]').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Creates a phone with empty storage. Closing its `page` deletes it. */
export async function createPhone(
  browser: Browser,
  options: PhoneOptions & PreviewUrls,
): Promise<Phone> {
  const { apiUrl, language = 'en', textScale = 1 } = options;
  const page = await browser.newPage(buildContextOptions(options));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
  page.on('dialog', (permissionDialog) => void permissionDialog.accept());
  // A development server would otherwise reload the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);

  const t = await createInstance().init({
    lng: language,
    resources: TRANSLATIONS,
    interpolation: { escapeValue: false },
  });

  const updateSimulator: Phone['updateSimulator'] = (changes) =>
    page.evaluate(({ name, message }) => new BroadcastChannel(name).postMessage(message), {
      name: SIMULATOR_KEY,
      message: changes,
    });

  return {
    page,
    t,
    updateSimulator,
    async launchApp(path = '/') {
      await page.goto(path);
      await page.addStyleTag({ content: `:root { --text-scale: ${textScale * 100}%; }` });
      await waitForSync(page);
    },
    openTab: (tab) => page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click(),
    async setOffline(isOffline) {
      const backendUrls = `${apiUrl}/**`;
      if (isOffline) await page.route(backendUrls, (route) => route.abort('internetdisconnected'));
      else await page.unroute(backendUrls);
      await updateSimulator({ connection: isOffline ? 'offline' : 'wifi' });
    },
  };
}
