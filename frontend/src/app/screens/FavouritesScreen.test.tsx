import { buildNearbyPlace } from '@lookabout/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addFavourite, saveNote } from '@/features/favourites/services/favourites-repository';
import { flushPendingWork, renderApp } from '../../../test/render-app';
import { getTexts, pressControl } from '../../../test/screen-actions';

async function renderFavourites(names, noteText?) {
  const app = await renderApp({
    content: { places: names.map((name) => buildNearbyPlace(name)) },
    tab: 'Favourites',
  });
  for (const name of names) {
    app.clock.addTime(1000);
    await act(() => (noteText ? saveNote(app, name, noteText) : addFavourite(app, name)));
  }
  return app;
}

async function removeRow(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await flushPendingWork();
}

it('explains the star while empty', async () => {
  await renderApp({ tab: 'Favourites' });

  expect(screen.getByText('Tap the star on a place to save it')).toBeVisible();
});

it('keeps a starred place across a launch', async () => {
  const app = await renderApp({ placeId: 'place-1' });
  await pressControl('Add to favourites');

  await app.relaunchApp({ tab: 'Favourites' });

  expect(screen.getByText('Town Museum')).toBeVisible();
});

it('stores one favourite per place', async () => {
  const app = await renderFavourites(['#1']);

  await act(() => addFavourite(app, '#1'));

  expect(screen.getByText('1 saved place')).toBeVisible();
});

it.each([
  ['Newest', ['#2', '#1']],
  ['Oldest', ['#1', '#2']],
])('sorts by %s', async (order, expectedNames) => {
  await renderFavourites(['#1', '#2']);

  await pressControl(order, 'radio');

  expect(getTexts(/^#/)).toEqual(expectedNames);
});

it('removes a row with the button behind it', async () => {
  await renderFavourites(['#1']);

  fireEvent.press(screen.getByText('Remove', { includeHiddenElements: true }));

  expect(await screen.findByText('Tap the star on a place to save it')).toBeVisible();
});

it('restores a removed row at its position', async () => {
  await renderFavourites(['#1', '#2', '#3']);
  await removeRow('#2');
  expect(getTexts(/^#\d$/)).toEqual(['#3', '#1']);

  await pressControl('Undo');

  expect(getTexts(/^#\d$/)).toEqual(['#3', '#2', '#1']);
});

it.each([
  ['Cancel', ['Go early']],
  ['Remove with note', []],
])('asks before removing a row with a note: %s', async (answer, expectedNotes) => {
  await renderFavourites(['#1'], 'Go early');
  await removeRow('#1');

  await pressControl(answer);

  expect(getTexts(/Go early/)).toEqual(expectedNotes);
});

it('shares places and notes as text', async () => {
  const app = await renderFavourites(['Mill'], 'Go early');

  await pressControl('Share favourites');

  expect(app.system.shareText).toHaveBeenCalledWith(
    'My favourite places\n\nMill\nhttps://guide.example/places/Mill\nNote: Go early',
  );
});
