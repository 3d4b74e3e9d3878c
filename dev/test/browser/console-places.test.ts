import { ExtractBuilder } from '@lookabout/backend/test/extract-builder';
import { storePlaces } from '@lookabout/backend/test/store-places';
import { expect, it } from 'vitest';
import {
  chooseOption,
  clickButton,
  dropFile,
  editPlace,
  fillField,
  waitForText,
} from '../../browser/console-actions';
import { openConsole } from '../console-fixtures';

const SCRIPT_NAME = '<script>alert(1)</script>';

it('leads from an empty database to a published town', async () => {
  const builder = new ExtractBuilder();
  builder.addRectangle([10, 10], [30, 30], { building: 'yes', amenity: 'cafe', name: 'Linden' });
  builder.addRectangle([0, 0], [50, 50], { highway: 'residential' });
  const { page, fetchJson } = await openConsole('/');

  await fillField(page, 'Name of the town', 'Testford');
  await page.getByLabel('Country', { exact: true }).selectOption('Germany');
  await clickButton(page, 'Save and continue');
  await dropFile(page, 'testford.osm', builder.toXml());
  await clickButton(page, 'Import the map');
  await waitForText(page, 'Testford is published');

  expect(await fetchJson('/content')).toMatchObject({
    town: { timeZone: 'Europe/Berlin' },
    places: [{ name: 'Linden' }],
  });
});

it('imports a spreadsheet with a corrected column', async () => {
  const { page, fetchJson } = await openConsole('/import');

  await dropFile(
    page,
    'places.csv',
    'Name;Lat;Lon;Extra\nOld Mill;49,41;8,71;Grinds flour\nNowhere;;;',
  );
  await page.getByLabel('Extra').selectOption('Description');
  await chooseOption(page, 'Category for new places without one', 'Museum');
  await page.getByRole('row', { name: 'Nowhere Rejected' }).waitFor();
  await clickButton(page, 'Import 1 place');
  await waitForText(page, '1 place imported');

  expect((await fetchJson('/content')).places).toMatchObject([
    { name: 'Old Mill', description: 'Grinds flour', categoryId: 'museum' },
  ]);
});

it('keeps a corrected column after a connection failure', async () => {
  const { page } = await openConsole('/import');
  await dropFile(page, 'places.csv', 'Name;Lat;Lon;Extra\nOld Mill;49,41;8,71;Grinds flour');
  await page.getByLabel('Extra').waitFor();
  await page.route('**/import/preview?*', (route) => route.abort(), { times: 1 });

  await page.getByLabel('Extra').selectOption('Description');
  await clickButton(page, 'Try again');

  expect(await page.getByLabel('Extra').inputValue()).toBe('description');
});

it('adds a new café to the shopping guide', async () => {
  const { page, fetchJson } = await openConsole('/places/new');

  await fillField(page, 'Latitude', '49,41');
  await fillField(page, 'Longitude', '8,71');
  await chooseOption(page, 'Category', 'Café');
  await clickButton(page, 'Save and publish');
  await waitForText(page, 'Saved and published.');

  expect((await fetchJson('/content')).places).toMatchObject([
    { categoryId: 'cafe', isBusiness: true },
  ]);
});

it('deletes places after a warning, and restores one', async () => {
  const { page, fetchJson } = await openConsole('/places', (database) =>
    storePlaces(database, { name: 'Old Mill' }, { name: 'Town Museum' }),
  );

  await page.getByLabel('Select all on this page').check();
  await clickButton(page, 'Delete');
  await waitForText(page, 'Visitors lose their favourites and notes for these places.');
  await clickButton(page, 'Delete');
  await page.getByText('Deleted · 2').click();
  await page.getByLabel('Select Old Mill').check();
  await clickButton(page, 'Restore');
  await waitForText(page, '1 place restored.');

  expect((await fetchJson('/content')).places).toMatchObject([{ name: 'Old Mill' }]);
});

it('keeps markup and formulas as text in the table, the editor and the export', async () => {
  const { page } = await openConsole('/places', (database) =>
    storePlaces(database, { name: SCRIPT_NAME }, { name: '=1+1' }),
  );

  await page.getByRole('link', { name: '=1+1' }).waitFor();
  await editPlace(page, SCRIPT_NAME);

  expect(await page.title()).toBe(`${SCRIPT_NAME} · Lookabout`);
  expect(await (await page.request.get('/admin/api/export/csv')).text()).toContain("'=1+1");
});
