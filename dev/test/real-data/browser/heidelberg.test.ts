import { runCli } from '@lookabout/backend/test/run-cli';
import { beforeAll, describe, expect, it } from 'vitest';
import { enterQuery, openPlace, pressButton } from '../../../browser/phone-actions';
import { getSampleDataPath, HAS_SAMPLE_DATA, HEIDELBERG_CENTRE_BOUNDS } from '../../../sample-data';
import { startTemporaryBackend } from '../../../servers/temporary-backend';
import { openPhone } from '../../browser-fixtures';

const { west, south, east, north } = HEIDELBERG_CENTRE_BOUNDS;
const OSM_OPTIONS = `--name Heidelberg --time-zone Europe/Berlin --country DE --region BW --bounds ${west},${south},${east},${north}`;
const EXTRACT_PATH = getSampleDataPath('towns/heidelberg.osm.pbf');
const DESCRIPTIONS_PATH = getSampleDataPath('descriptions/heidelberg-places-en.csv');
const OLD_BRIDGE = { lat: 49.4141, lon: 8.7095 };
const TILE_WIDTH_PX = 512;
const WALK_TIMEOUT_MS = 400_000;

let apiUrl: string;

async function importHeidelberg(_: unknown, databaseUrl: string) {
  const result = await runCli(databaseUrl, ['import-osm', EXTRACT_PATH, ...OSM_OPTIONS.split(' ')]);
  expect(result.exitCode, result.stderr).toBe(0);
  // Exits with 1, because it rejects the row of a place outside the centre.
  await runCli(databaseUrl, ['import-places', DESCRIPTIONS_PATH]);
}

async function openOfflinePhoneOnOldBridge() {
  const phone = await openPhone({
    apiUrl,
    simulator: { position: OLD_BRIDGE, headingDeg: 180, timeZone: 'Europe/Berlin' },
  });
  await phone.setOffline(true);
  await phone.launchApp();
  return phone;
}

describe.skipIf(!HAS_SAMPLE_DATA)(
  'a visitor in Heidelberg without a connection',
  { timeout: 600_000 },
  () => {
    beforeAll(async () => {
      const backend = await startTemporaryBackend(importHeidelberg);
      apiUrl = backend.url;
      return backend.close;
    });

    it('sees the street tiles and is led from the Old Bridge to the castle', async () => {
      const phone = await openOfflinePhoneOnOldBridge();
      const { page } = phone;
      await openPlace(phone, 'Heidelberger Schloss');
      await pressButton(phone, 'Directions');
      await page.getByRole('switch', { name: 'Follow streets' }).click();
      await page.getByText('offline route').waitFor();

      const tile = page.getByTestId('map-tile').locator('img').filter({ visible: true }).last();
      await expect
        .poll(() => tile.evaluate((image: HTMLImageElement) => image.naturalWidth))
        .toBe(TILE_WIDTH_PX);

      await phone.updateSimulator({ movement: 'route' });
      for (const instruction of ['Steingasse', 'Burgweg', 'You have arrived']) {
        await page
          .getByText(instruction)
          .filter({ visible: true })
          .waitFor({ timeout: WALK_TIMEOUT_MS });
      }
    });

    it('finds the Brückentor in List, on Map and in Camera, and reads its detail', async () => {
      const phone = await openOfflinePhoneOnOldBridge();
      const { page } = phone;

      await phone.openTab('List');
      await enterQuery(phone, 'bruckentor');
      await page.getByRole('button', { name: /Brückentor.*80 m/ }).waitFor();

      await phone.openTab('Map');
      await page.getByRole('button', { name: /^Brückentor/ }).waitFor();

      await phone.openTab('Camera');
      await pressButton(phone, 'Brückentor, 80 metres');

      await page.getByRole('heading', { name: 'Brückentor' }).waitFor();
      expect(await page.getByText('medieval bridge gate').last().isVisible()).toBe(true);
    });
  },
);
