import { buildPlaceImage } from '@lookabout/domain/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { launchApp, renderApp } from '../../../../test/render-app';

const image = buildPlaceImage({ byteSize: 1_950_000 });
const content = { images: [image] };

async function answerConfirmation(answer: string) {
  await fireEventAsync.press(screen.getByRole('button', { name: /Clear storage/ }));
  await fireEventAsync.press(screen.getByRole('button', { name: answer }));
}

describe('ClearStorageRow', () => {
  it.each([
    ['Remove', 'Photos 0 MB'],
    ['Cancel', 'Photos 2 MB'],
  ])('after "%s" leaves "%s"', async (answer, expectedText) => {
    await renderApp({ tab: 'More', content });

    await answerConfirmation(answer);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('ends an active download', async () => {
    const adapters = createFakeAdapters({ content });
    adapters.files.setResponse(image.url, 'stall');
    await launchApp(adapters, { tab: 'More' });

    await answerConfirmation('Remove');

    expect(screen.getByText(/^Map and photos were removed/)).toBeVisible();
  });
});
