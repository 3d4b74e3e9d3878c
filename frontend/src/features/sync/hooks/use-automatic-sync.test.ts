import { buildPlace, buildPlaceImage } from '@lookabout/domain/test';
import { act, screen } from '@testing-library/react-native';
import { addFavourite } from '@/features/favourites/services/favourites-repository';
import { runStatement } from '@/services/database/transaction';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { flushPendingWork, launchApp, renderApp } from '../../../../test/render-app';
import { HOUR_MS } from '../../../../test/sync-builders';
import { runBackgroundSync } from '../services/sync-actions';
import { useDownloads } from '../store';

describe('a launch', () => {
  it('registers the background task for every 6 hours', async () => {
    const { backgroundTask } = await renderApp();

    expect(backgroundTask.registerSyncTask).toHaveBeenCalledWith(360);
  });

  it.each([
    [5, 1],
    [6, 2],
  ])(
    '%i hours after the first sync brings the request count to %i',
    async (hourCount, expectedCount) => {
      const app = await renderApp();
      app.clock.addTime(hourCount * HOUR_MS);

      await app.relaunchApp();

      expect(app.contentApi.requests).toHaveLength(expectedCount);
    },
  );

  it('repeats an interrupted sync', async () => {
    const app = await renderApp();
    await runStatement(app.sqlite, "UPDATE sync_state SET status = 'syncing'");

    await app.relaunchApp();

    expect(app.contentApi.requests).toHaveLength(2);
  });

  it('shows the stored places without awaiting the server', async () => {
    const app = await renderApp();
    app.clock.addTime(6 * HOUR_MS);
    app.contentApi.pauseResponses();

    await app.relaunchApp({ tab: 'List' });

    expect(screen.getByText('Town Museum')).toBeVisible();
  });
});

describe('a running app', () => {
  it('syncs on return to the foreground after 6 hours', async () => {
    const app = await renderApp();
    await app.lifecycle.setForeground(false);
    app.clock.addTime(6 * HOUR_MS);

    await app.lifecycle.setForeground(true);

    expect(app.contentApi.requests).toHaveLength(2);
  });

  it('retries a failed sync on reconnect', async () => {
    const app = await renderApp({ connection: 'offline' });

    await app.network.setConnection('wifi');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('retries a request from before a connection change that fails after it', async () => {
    const adapters = createFakeAdapters();
    const resumeResponses = adapters.contentApi.pauseResponses();
    adapters.contentApi.setFailure('timeout');
    await launchApp(adapters);
    await adapters.network.setConnection('mobile');

    resumeResponses();
    await flushPendingWork();

    expect(adapters.contentApi.requests).toHaveLength(2);
  });

  it('stops a large download when Wi-Fi changes to mobile data', async () => {
    const image = buildPlaceImage({ byteSize: 6_000_000 });
    const adapters = createFakeAdapters({ content: { images: [image] } });
    adapters.files.setResponse(image.url, 'stall');
    await launchApp(adapters);

    await adapters.network.setConnection('mobile');

    expect(useDownloads.getState().status).toEqual({
      phase: 'waitingForWifi',
      byteSize: 6_000_000,
    });
  });
});

describe('a favourite that a background sync removed', () => {
  const NOTICE_PATTERN = /^No longer in the guide/;

  async function removeFavouriteInBackground(name: string) {
    const app = await renderApp({
      content: { places: [buildPlace(), buildPlace({ id: 'removed', name })] },
    });
    await act(() => addFavourite(app, 'removed'));
    await app.lifecycle.setForeground(false);
    app.contentApi.deletePlace('removed');
    app.clock.addTime(6 * HOUR_MS);
    await act(() => runBackgroundSync(app));
    return app;
  }

  it('is named on return to the foreground', async () => {
    const app = await removeFavouriteInBackground('Old Mill');
    await app.advanceTime(60_000);

    await app.lifecycle.setForeground(true);

    expect(screen.getByText(NOTICE_PATTERN)).toHaveTextContent(/: Old Mill$/);
  });

  it('is named by its category at the next launch if it had no name', async () => {
    const app = await removeFavouriteInBackground('');

    await app.relaunchApp();

    expect(screen.getByText(NOTICE_PATTERN)).toHaveTextContent(/: Museum$/);
  });

  it('is named only once', async () => {
    const app = await removeFavouriteInBackground('Old Mill');
    await app.lifecycle.setForeground(true);

    await app.relaunchApp();

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});
