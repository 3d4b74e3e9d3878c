import { storePlaces } from '@lookabout/backend/test/store-places';
import { expect, it } from 'vitest';
import { SAMPLE_TOWN } from '../../sample-town/town';
import { openPhone, setUpBackend } from '../browser-fixtures';

const MILL = { id: 'mill', name: 'Old Mill', ...SAMPLE_TOWN.startPosition };
const MUSEUM = { id: 'museum', name: 'Town Museum' };

it('acceptance check 1: a fresh install syncs, shows pins, and shows version and time in More', async () => {
  const backend = await setUpBackend((database) => storePlaces(database, MILL));
  const { page, openTab } = await openPhone({ apiUrl: backend.url, time: '2027-01-11T14:00' });

  await page.getByRole('button', { name: 'Old Mill' }).waitFor();
  await openTab('More');

  expect(await page.getByText('Synced').textContent()).toMatch(
    /today, 14:0\d · content\sversion\s1$/,
  );
});

it('acceptance check 9: a sync removes a deleted place with its favourite and note', async () => {
  const backend = await setUpBackend((database) => storePlaces(database, MILL, MUSEUM));
  const { page, launchApp, openTab } = await openPhone({ apiUrl: backend.url });
  await launchApp('/places/mill');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Buy flour here');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Buy flour here' }).waitFor();
  await launchApp();

  await storePlaces(backend.database, { ...MILL, deleted: true });
  await openTab('More');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await page.getByText('No longer in the guide or your favourites: Old Mill').waitFor();

  await openTab('Favourites');
  await page.getByText('Tap the star on a place to save it').waitFor();
  await openTab('List');
  await page.getByRole('button', { name: 'Town Museum' }).waitFor();
  expect(await page.getByRole('button', { name: 'Old Mill' }).count()).toBe(0);
});
