import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { DEEP_LINK_PREFIX } from '@/constants/config';
import type { TabParams } from '@/constants/navigation';
import { createFakeAdapters, type FakeAdapterOptions, type FakeAdapters } from './fakes/adapters';
import { resetStores } from './store-registry';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
/** Covers the zero-delay timers of a sync, and a screen transition. */
const PENDING_WORK_DURATION_MS = 300;

interface LaunchOptions {
  tab?: keyof TabParams;
  /** Launches the app with the deep link to this place. */
  placeId?: string;
}

/** Runs the timers and promises that an action has started. The clock adapter stands still. */
export async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(PENDING_WORK_DURATION_MS));
}

export async function openTab(tab: keyof TabParams) {
  fireEvent.press(await screen.findByRole('tab', { name: i18next.t(`common.tabs.${tab}`) }));
  await flushPendingWork();
}

function getDeepLinkUrl(placeId: string) {
  return `${DEEP_LINK_PREFIX}places/${placeId}`;
}

/** Delivers a link to the running app's latest `url` listener. */
export async function openDeepLink(placeId: string) {
  const [, onUrl] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  await act(async () => onUrl?.({ url: getDeepLinkUrl(placeId) }));
}

/** Starts the app on the storage of `adapters`, under Jest's fake timers, and lets its first sync run. */
export async function launchApp(adapters: FakeAdapters, { tab, placeId }: LaunchOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const launchUrl = placeId ? getDeepLinkUrl(placeId) : null;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);

  await renderAsync(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App createAdapters={async () => adapters} />
    </SafeAreaProvider>,
  );
  // React renders the synced content when the first call ends; its screens then start their own work.
  await flushPendingWork();
  await flushPendingWork();
  if (tab) await openTab(tab);
}

/** Launches a fresh installation, and returns its fake adapters. */
export async function renderApp(options: FakeAdapterOptions & LaunchOptions = {}) {
  const adapters = createFakeAdapters(options);
  await launchApp(adapters, options);

  return {
    ...adapters,
    /** Ends the app's process and starts it again on the same database, files and settings. */
    async relaunchApp(launchOptions?: LaunchOptions) {
      await screen.unmountAsync();
      resetStores();
      await launchApp(adapters, launchOptions);
    },
    /** Advances the clock adapter and the timers. */
    async advanceTime(durationMs: number) {
      adapters.clock.addTime(durationMs);
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
    },
  };
}
