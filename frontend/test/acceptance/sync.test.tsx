import { buildPlace } from '@lookabout/domain/test';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { saveNote } from '@/features/favourites/services/favourites-repository';
import { selectRows } from '@/services/database/transaction';
import { openTab, renderApp } from '../render-app';

it('acceptance check 1: a fresh install online syncs, shows pins, and shows version and time in More', async () => {
  await renderApp({ content: { contentVersion: 42, places: [buildPlace({ name: 'Old Mill' })] } });

  expect(await screen.findByRole('button', { name: /Old Mill/ })).toBeVisible();

  await openTab('More');

  expect(screen.getByText(/^Synced today, \d\d:\d\d · content version 42$/)).toBeVisible();
});

it('acceptance check 2: a fresh install in airplane mode shows the empty state and Retry', async () => {
  await renderApp({ connection: 'offline' });

  expect(
    screen.getByText('No content yet – connect once to download the town guide'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('acceptance check 9: a sync removes a deleted place with its favourite and note', async () => {
  const places = [
    buildPlace({ name: 'Town Museum' }),
    buildPlace({ id: 'mill', name: 'Old Mill' }),
  ];
  const app = await renderApp({ content: { places }, tab: 'Favourites' });
  await act(() => saveNote(app, 'mill', 'Buy flour here'));
  expect(screen.getByText('Buy flour here')).toBeVisible();

  app.contentApi.deletePlace('mill');
  await openTab('More');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Sync now' }));

  await openTab('List');
  expect(screen.getByText('Town Museum')).toBeVisible();
  expect(screen.queryByText('Old Mill')).toBeNull();
  await openTab('Favourites');
  expect(screen.getByText('Tap the star on a place to save it')).toBeVisible();
  expect(
    await selectRows(app.sqlite, 'SELECT id FROM favourites UNION SELECT id FROM notes'),
  ).toEqual([]);
});
