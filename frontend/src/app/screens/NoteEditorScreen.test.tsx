import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderApp } from '../../../test/render-app';
import { enterText, pressControl } from '../../../test/screen-actions';

async function typeNote(text) {
  const app = await renderApp({ placeId: 'place-1' });
  await pressControl('Add note');
  await enterText('Your note', text);
  return app;
}

async function getStoredTexts(app) {
  const rows = await app.sqlite.getAllAsync('SELECT text FROM notes', []);
  return rows.map((row) => row.text);
}

it('shows a saved note on the place', async () => {
  await typeNote('Go early');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Go early' })).toBeVisible();
});

it('makes the place a favourite', async () => {
  await typeNote('Go early');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
});

it('replaces the earlier note of the place', async () => {
  const app = await typeNote('Go early');
  await pressControl('Save');
  await pressControl('Edit note');
  await enterText('Your note', 'Go late');

  await pressControl('Save');

  expect(await getStoredTexts(app)).toEqual(['Go late']);
});

it('saves 500 code points', async () => {
  const app = await typeNote('🏰'.repeat(500));
  expect(screen.getByText('500 / 500')).toBeVisible();

  await pressControl('Save');

  expect(await getStoredTexts(app)).toEqual(['🏰'.repeat(500)]);
});

it.each([
  ['white space', ' \n ', 'Write something to save a note.'],
  ['501 characters', 'a'.repeat(501), 'Shorten the note to 500 characters.'],
])('refuses %s', async (_, text, expectedError) => {
  const app = await typeNote(text);

  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(await getStoredTexts(app)).toEqual([]);
});

it.each([
  ['Cancel', ['Go early']],
  ['Delete note', []],
])('asks before deleting: %s', async (answer, expectedTexts) => {
  const app = await typeNote('Go early');
  await pressControl('Save');
  await pressControl('Edit note');
  await pressControl('Delete');

  await pressControl(answer);

  expect(await getStoredTexts(app)).toEqual(expectedTexts);
});

it('keeps unsaved text when the user declines to leave', async () => {
  await typeNote('Go early');
  await pressControl('Back');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Go early');
});

it('leaves when the user discards unsaved text', async () => {
  await typeNote('Go early');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.getByRole('button', { name: 'Add note' })).toBeVisible();
});

it('keeps the text and says so when the save fails', async () => {
  const app = await typeNote('Go early');
  await app.sqlite.execAsync('PRAGMA query_only = ON');

  await pressControl('Save');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Go early');
});

it('closes the keyboard, which would cover the message of a failed save', async () => {
  const app = await typeNote('Go early');
  await app.sqlite.execAsync('PRAGMA query_only = ON');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Save');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes the keyboard, which would cover the discard confirmation', async () => {
  await typeNote('Go early');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Back');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('goes back one screen after a double tap on Save', async () => {
  await typeNote('Go early');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Edit note' })).toBeVisible();
});
