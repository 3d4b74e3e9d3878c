import { storePlaces } from '@lookabout/backend/test/store-places';
import { expect, it } from 'vitest';
import { openMoreRow, openPlace, sendMessage } from '../../browser/phone-actions';
import { openPhone, setUpBackend } from '../browser-fixtures';

const MAX_THUMBNAIL_WIDTH_PX = 400;

it('acceptance check 3: offline, a place shows its text, cached photo and hours, with Call and Website disabled', async () => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.setOffline(true);
  await phone.launchApp();

  await openPlace(phone, 'Withenford Castle');

  const photo = page.getByLabel('Photos').locator('img').last();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(MAX_THUMBNAIL_WIDTH_PX);
  expect(await page.getByText('Begun in 1138').isVisible()).toBe(true);
  expect(await page.getByText('Friday · today').isVisible()).toBe(true);
  expect(await page.getByRole('button', { name: 'Call', exact: true }).isDisabled()).toBe(true);
  expect(await page.getByRole('button', { name: 'Website' }).isDisabled()).toBe(true);
});

it('acceptance check 11: feedback written offline is sent on reconnect, and arrives by mail', async () => {
  const backend = await setUpBackend((database) => storePlaces(database, {}));
  const phone = await openPhone({ apiUrl: backend.url });
  await phone.setOffline(true);
  await openMoreRow(phone, 'Contact');
  await sendMessage(phone, 'When is the market?');
  await phone.page.getByText('Queued', { exact: true }).waitFor();

  await phone.setOffline(false);

  await phone.page.getByText('Sent', { exact: true }).waitFor();
  await expect
    .poll(() => backend.receivedMails.map((mail) => mail.text))
    .toEqual([expect.stringContaining('When is the market?')]);
});
