import { buildPlaceImage } from '@lookabout/domain/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { launchApp, renderApp } from '../../../../test/render-app';

describe('the first launch', () => {
  it('shows the progress of the download', async () => {
    const adapters = createFakeAdapters();
    adapters.contentApi.pauseResponses();

    await launchApp(adapters);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('opens Map while the photos still download', async () => {
    const image = buildPlaceImage();
    const adapters = createFakeAdapters({ content: { images: [image] } });
    adapters.files.setResponse(image.url, 'stall');

    await launchApp(adapters);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('gives the reason for a failure', async () => {
    const adapters = createFakeAdapters();
    adapters.contentApi.setFailure('invalidResponse');

    await launchApp(adapters);

    expect(screen.getByText(/Your Wi-Fi may need a sign-in/)).toBeVisible();
  });

  it('opens Map after a successful Retry', async () => {
    const adapters = createFakeAdapters();
    adapters.contentApi.setFailure('refused');
    await launchApp(adapters);
    adapters.contentApi.setFailure(null);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('says when the server has no places', async () => {
    await renderApp({ content: { contentVersion: 0, revisionId: null, town: null, places: [] } });

    expect(screen.getByText('The guide has no places yet')).toBeVisible();
  });

  it('asks an empty server again at the next launch, within 6 hours', async () => {
    const app = await renderApp({ content: { places: [] } });

    await app.relaunchApp();

    expect(app.contentApi.requests).toHaveLength(2);
  });
});
