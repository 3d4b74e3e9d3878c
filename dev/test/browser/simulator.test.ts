import { describe, expect, inject, it } from 'vitest';
import { createPhone, waitForSync } from '../../browser/phone';
import { openPhone, setUpBrowser } from '../browser-fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const POLL_OPTIONS = { timeout: 30_000 };

async function openSimulator() {
  const options = { ...inject('previewUrls'), viewport: DESKTOP_VIEWPORT };
  const { page: panel } = await createPhone(await setUpBrowser(), options);
  const app = panel.frameLocator('iframe');
  await panel.goto('/');
  await waitForSync(app);
  return { panel, app };
}

describe('simulator', () => {
  it('applies a change in the panel to the app in the frame', async () => {
    const { panel, app } = await openSimulator();
    await app.getByRole('tab', { name: 'List' }).click();

    await panel.getByRole('radio', { name: 'Offline' }).click();

    await expect
      .poll(() => app.getByText('Offline', { exact: true }).count(), POLL_OPTIONS)
      .toBeGreaterThan(0);
  });

  it('returns the app to its first launch on "Reset app data"', async () => {
    const { panel, app } = await openSimulator();
    await panel.getByRole('radio', { name: 'Offline' }).click();

    await panel.getByRole('button', { name: 'Reset app data' }).click();

    expect(await app.getByRole('button', { name: 'Retry' }).isEnabled()).toBe(true);
  });

  it('keeps downloaded images across a reload without a connection', async () => {
    const phone = await openPhone();
    await phone.setOffline(true);

    await phone.launchApp();
    await phone.openTab('List');

    const thumbnail = phone.page.getByRole('button').locator('img').last();
    await expect
      .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth), POLL_OPTIONS)
      .toBeGreaterThan(0);
  });
});
