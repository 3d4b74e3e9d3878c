import type { Database } from '@lookabout/backend/src/core/database';
import { buildPng } from '@lookabout/backend/test/photo-builder';
import { storeImage, storeTown } from '@lookabout/backend/test/store-content';
import { storePlaces } from '@lookabout/backend/test/store-places';
import { buildSchedule } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import {
  clickButton,
  dropFile,
  fillField,
  openScreen,
  signIn,
  waitForText,
} from '../../browser/console-actions';
import { openMoreRow, openPlace } from '../../browser/phone-actions';
import { openPhone } from '../browser-fixtures';
import { openConsole } from '../console-fixtures';

const CAFE = {
  id: 'linden',
  name: 'Café Linden',
  categoryId: 'cafe',
  ...buildSchedule({ placeId: 'linden' }),
};

function openCafeEditor() {
  return openConsole('/places/edit/linden', async (database: Database) => {
    await storeTown(database);
    await storePlaces(database, CAFE, { id: 'museum' });
  });
}

async function storeCafeWithPhotos(database: Database) {
  await storePlaces(database, CAFE);
  await storeImage(database, { id: 'front', placeId: 'linden', sortOrder: 0 });
  await storeImage(database, { id: 'terrace', placeId: 'linden', sortOrder: 1 });
}

it('publishes new hours and a photo to the web page, the GeoJSON and the app', async () => {
  const { page, backend, fetchJson } = await openCafeEditor();
  const phone = await openPhone({ apiUrl: backend.url });

  await fillField(page, 'Monday closes', '2130');
  await dropFile(page, 'terrace.png', await buildPng());
  await fillField(page, 'Caption', 'The terrace');
  await clickButton(page, 'Save and publish');
  await Promise.all([
    waitForText(page, 'Saved and published.'),
    waitForText(page, 'Caption and credit are saved.'),
  ]);

  await page.goto('/places/linden');
  await waitForText(page, '09:00–21:30');
  await page.getByRole('figure', { name: 'The terrace' }).waitFor();

  const deltaResponse = phone.page.waitForResponse(/\/content\?/);
  await openMoreRow(phone, 'Sync now');
  const delta = await (await deltaResponse).json();
  expect(delta).toMatchObject({ isFullSnapshot: false, places: [{ id: 'linden' }] });
  await openPlace(phone, 'Café Linden');
  await waitForText(phone.page, '09:00–21:30');
  await waitForText(phone.page, 'The terrace');

  const [{ properties }] = (await fetchJson('/places.geojson')).features;
  expect(properties).toMatchObject({
    weekly_hours: 'Mo 09:00-21:30',
    photos: [{ caption: 'The terrace' }],
  });
});

it('makes a dragged photo the cover', async () => {
  const { page, fetchJson } = await openConsole('/places/edit/linden', storeCafeWithPhotos);
  const saveResponse = page.waitForResponse('**/photo-order');

  await page.getByLabel('Drag photo 2').press('Space');
  await page.keyboard.press('ArrowUp');
  await waitForText(page, 'to position 1');
  await page.keyboard.press('Space');
  await saveResponse;

  expect((await fetchJson('/content')).places[0].imageIds).toEqual(['terrace', 'front']);
});

it('replaces a newer edit of the town only after showing it', async () => {
  const { page, backend, fetchJson } = await openConsole('/town', (database) =>
    storeTown(database),
  );
  await fillField(page, 'Name of the town', 'Newford');
  await storeTown(backend.database, { name: 'Oldford' });

  await page.keyboard.press('Enter');
  await waitForText(page, 'Someone else changed this to “Oldford”');
  await page.keyboard.press('Enter');
  await waitForText(page, 'Saved and published.');

  expect((await fetchJson('/content')).town.name).toBe('Newford');
});

/** Saves a caption for the second photo after someone else has saved "The garden". */
async function openCaptionConflict() {
  const editor = await openConsole('/places/edit/linden', storeCafeWithPhotos);
  const { page, backend } = editor;
  await page.getByLabel('Caption').last().fill('The terrace');
  await backend.database.$client.query("update place_images set caption = 'The garden'");
  await page.keyboard.press('Enter');
  await waitForText(page, 'Someone else changed this to “The garden”');
  return editor;
}

it('replaces a newer caption with the second save', async () => {
  const { page, fetchJson } = await openCaptionConflict();

  await page.keyboard.press('Enter');
  await waitForText(page, 'Caption and credit are saved.');

  expect((await fetchJson('/content')).images[1].caption).toBe('The terrace');
});

it('keeps a newer caption after the conflicting edit is reverted', async () => {
  const { page, fetchJson } = await openCaptionConflict();

  await page.getByLabel('Caption').last().clear();
  await page.getByLabel('Credit').last().fill('Ada');
  await page.keyboard.press('Enter');
  await waitForText(page, 'Caption and credit are saved.');

  expect((await fetchJson('/content')).images[1]).toMatchObject({
    caption: 'The garden',
    credit: 'Ada',
  });
});

it('shows a newer edit by someone else, and saves both edits', async () => {
  const { page, backend, fetchJson } = await openCafeEditor();
  await fillField(page, 'Description', 'Under the lime tree.');
  await storePlaces(backend.database, { ...CAFE, phone: '+49 6221 1234' });

  await clickButton(page, 'Save and publish');
  await page.getByRole('radio', { name: 'Their version +49 6221 1234', checked: true }).waitFor();
  await clickButton(page, 'Save these choices');
  await waitForText(page, 'Saved and published.');

  expect((await fetchJson('/content')).places[0]).toMatchObject({
    description: 'Under the lime tree.',
    phone: '+49 6221 1234',
  });
});

it('keeps typed text when the session expires', async () => {
  const { page, backend, fetchJson } = await openCafeEditor();
  await fillField(page, 'Description', 'Under the lime tree.');
  await page.waitForLoadState('networkidle');
  await backend.database.$client.query('delete from operator_sessions');

  await clickButton(page, 'Save and publish');
  await signIn(page);
  await clickButton(page, 'Save and publish');
  await waitForText(page, 'Saved and published.');

  expect((await fetchJson('/content')).places[0].description).toBe('Under the lime tree.');
});

it('asks before leaving unsaved changes', async () => {
  const { page } = await openCafeEditor();
  await fillField(page, 'Website', 'linden.example');

  await openScreen(page, 'Town');
  await clickButton(page, 'Keep editing');

  expect(await page.getByLabel('Website').inputValue()).toBe('linden.example');
});

it('focuses an invalid field and keeps its text', async () => {
  const { page } = await openCafeEditor();
  await fillField(page, 'Website', 'ask at the bar');

  await clickButton(page, 'Save and publish');
  await waitForText(page, 'Enter a web address');

  expect(await page.locator(':focus').inputValue()).toBe('ask at the bar');
});
