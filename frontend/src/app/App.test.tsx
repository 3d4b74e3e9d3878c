import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app';

describe('App', () => {
  it('opens on Map after the first sync', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('opens from stored content on a later launch without a connection', async () => {
    const { network, relaunchApp } = await renderApp();
    await network.setConnection('offline');

    await relaunchApp({ tab: 'List' });

    expect(screen.getByText('Town Museum')).toBeVisible();
  });

  it('starts in the language of the system', async () => {
    await renderApp({ systemLanguageCodes: ['de'] });

    expect(screen.getByRole('tab', { name: 'Karte' })).toBeVisible();
  });

  it('opens the place of a deep link after the first sync', async () => {
    await renderApp({ placeId: 'place-1' });

    expect(screen.getByRole('heading', { name: 'Town Museum' })).toBeVisible();
  });
});
