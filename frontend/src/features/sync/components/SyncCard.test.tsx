import { buildPlaceImage } from '@lookabout/domain/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../../test/render-app';

function pressSyncNow() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Sync now' }));
}

describe('SyncCard', () => {
  it('says that the town is ready once all files are stored', async () => {
    await renderApp({ tab: 'More' });

    expect(screen.getByText('Testford is ready offline')).toBeVisible();
  });

  it('promises only the places while files are missing', async () => {
    await renderApp({
      tab: 'More',
      connection: 'mobile',
      content: { images: [buildPlaceImage({ byteSize: 6_000_000 })] },
    });

    expect(screen.getByText('Places are ready offline')).toBeVisible();
  });

  it('shows the size of the photos', async () => {
    await renderApp({
      tab: 'More',
      content: { images: [buildPlaceImage({ byteSize: 2_450_000 })] },
    });

    expect(screen.getByText('Photos 2.5 MB')).toBeVisible();
  });

  it('syncs on "Sync now" within the 6 hours', async () => {
    const { contentApi } = await renderApp({ tab: 'More' });
    contentApi.publishChanges({});

    await pressSyncNow();

    expect(screen.getByText(/content version 2$/)).toBeVisible();
  });

  it('shows the progress of a sync', async () => {
    const { contentApi } = await renderApp({ tab: 'More' });
    contentApi.pauseResponses();

    await pressSyncNow();

    expect(screen.getByRole('button', { name: 'Syncing · 50 %' })).toBeBusy();
  });

  it('shows why a sync failed', async () => {
    const { contentApi } = await renderApp({ tab: 'More' });
    contentApi.setFailure('timeout');

    await pressSyncNow();

    expect(screen.getByText('Sync failed. The connection stopped responding.')).toBeVisible();
  });

  it.each([
    ['The guide is up to date', null],
    ['Sync failed. The connection stopped responding.', 'timeout'],
  ] as const)('announces "%s"', async (expectedText, failure) => {
    const { contentApi } = await renderApp({ tab: 'More' });
    contentApi.setFailure(failure);

    await pressSyncNow();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText);
  });

  it('disables "Sync now" with a hint while offline', async () => {
    const { network } = await renderApp({ tab: 'More' });

    await network.setConnection('offline');

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to sync.')).toBeVisible();
  });
});
