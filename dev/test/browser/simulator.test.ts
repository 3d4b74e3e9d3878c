import { describe, expect, inject, it } from 'vitest';
import { createPhone, waitForSync } from '../../browser/phone';
import { openPhone, setUpBrowser } from '../browser-fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const LAUNCH_OPTIONS = { timeout: 180_000 };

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

    await expect.poll(() => app.getByText('Offline', { exact: true }).count()).toBeGreaterThan(0);
  });

  it('returns the app to its first launch on "Reset app data"', async () => {
    const { panel, app } = await openSimulator();
    await panel.getByRole('radio', { name: 'Offline' }).click();

    await panel.getByRole('button', { name: 'Reset app data' }).click();

    expect(await app.getByRole('button', { name: 'Retry' }).isEnabled(LAUNCH_OPTIONS)).toBe(true);
  });

  it.each([
    [-120, 17],
    [120, 14],
  ])('zooms the map on a wheel delta of %d, which adds tile level %d', async (deltaY, level) => {
    const { page } = await openPhone();
    await page.getByLabel(/^Withenford Castle/).hover();

    await page.mouse.wheel(0, deltaY);

    const tiles = page.locator(`img[src*="/${level}/"]`);
    await expect.poll(() => tiles.count()).toBeGreaterThan(0);
  });

  it('scrolls the chips with a mouse drag', async () => {
    const { page } = await openPhone();
    const chip = page.getByRole('checkbox', { name: 'Sights' });
    await chip.hover();

    await page.mouse.down();
    await page.mouse.move(60, 130);

    expect((await chip.boundingBox())!.x).toBeLessThan(60);
  });

  it('closes the card on Escape, as on a back button', async () => {
    const { page } = await openPhone();
    const closeButton = page.getByLabel('Close card');
    await page.getByLabel(/^Withenford Castle/).click();
    await closeButton.waitFor();

    await page.keyboard.press('Escape');

    await expect.poll(() => closeButton.count()).toBe(0);
  });

  it('starts the app in a second tab once the first is closed', async () => {
    const { panel: firstTab } = await openSimulator();
    const [secondTab] = await Promise.all([
      firstTab.context().waitForEvent('page'),
      firstTab.evaluate(() => open('/', '_blank', 'noopener')),
    ]);
    const app = secondTab.frameLocator('iframe');
    await app.getByText('The preview is open in another tab').waitFor(LAUNCH_OPTIONS);

    await firstTab.goto('about:blank');
    await waitForSync(app);

    expect(await app.getByRole('tab', { name: 'Map' }).isEnabled()).toBe(true);
  });

  it('keeps downloaded images across a reload without a connection', async () => {
    const phone = await openPhone();
    await phone.setOffline(true);

    await phone.launchApp();
    await phone.openTab('List');

    const thumbnail = phone.page.getByRole('button').locator('img').last();
    await expect
      .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
  });
});
