import { buildPlaceImage } from '@lookabout/domain/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { launchApp, renderApp } from '../../../../test/render-app';

const image = buildPlaceImage({ byteSize: 4_500_000, thumbnailByteSize: 1_500_000 });
const content = { images: [image] };

describe('DownloadBanner', () => {
  it('shows the progress by bytes', async () => {
    const adapters = createFakeAdapters({ content });
    adapters.files.setResponse(image.url, 'stall');

    await launchApp(adapters, { tab: 'More' });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('gives the size that waits for Wi-Fi', async () => {
    await renderApp({ tab: 'More', connection: 'mobile', content });

    expect(screen.getByText('Map and photos (6 MB) are waiting for Wi-Fi')).toBeVisible();
  });

  it('downloads on mobile data after "Download now"', async () => {
    await renderApp({ tab: 'More', connection: 'mobile', content });

    await fireEventAsync.press(screen.getByRole('button', { name: 'Download now' }));

    expect(screen.getByText('Photos 6 MB')).toBeVisible();
  });

  it('downloads when Wi-Fi connects', async () => {
    const { network } = await renderApp({ tab: 'More', connection: 'mobile', content });

    await network.setConnection('wifi');

    expect(screen.getByText('Photos 6 MB')).toBeVisible();
  });

  it('completes a failed download after Retry', async () => {
    const adapters = createFakeAdapters({ content });
    adapters.files.setResponse(image.url, 'failure');
    await launchApp(adapters, { tab: 'More' });
    adapters.files.setResponse(image.url, undefined);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Photos 6 MB')).toBeVisible();
  });

  it('names a full disk', async () => {
    const adapters = createFakeAdapters({ content });
    adapters.files.setFreeByteCount(0);

    await launchApp(adapters, { tab: 'More' });

    expect(screen.getByText('Not enough storage for map and photos')).toBeVisible();
  });
});
