import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { openPhone } from '../browser-fixtures';

const DRAG_OPTIONS = { steps: 10 };

function getCastlePin(page: Page) {
  return page.getByLabel(/^Withenford Castle/);
}

async function getCastleX(page: Page) {
  return (await getCastlePin(page).boundingBox())!.x;
}

describe('Map', () => {
  it('moves the pins with a drag', async () => {
    const { page } = await openPhone();
    const startX = await getCastleX(page);
    // `hover` would scroll the map's clipped view while a pin is still animated.
    await page.mouse.move(300, 400);

    await page.mouse.down();
    await page.mouse.move(176, 400, DRAG_OPTIONS);

    await expect.poll(() => getCastleX(page)).toBeLessThan(startX - 80);
  });

  it('closes the card of a pin with a swipe down', async () => {
    const { page } = await openPhone();
    const handle = page.getByRole('button', { name: 'Close card' });
    await getCastlePin(page).click();
    await handle.hover();

    await page.mouse.down();
    await page.mouse.move(200, 800, DRAG_OPTIONS);
    await page.mouse.up();

    await expect.poll(() => handle.count()).toBe(0);
  });

  it('keeps the card through a visit to Place detail', async () => {
    const { page } = await openPhone();
    const card = page.getByRole('button').filter({ hasText: 'Withenford Castle' });
    await getCastlePin(page).click();
    await card.click();

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await card.hover();
    expect(await card.isVisible()).toBe(true);
  });

  it('keeps the card of a long press after the release', async () => {
    const { page } = await openPhone();
    const lookAroundButton = page.getByRole('button', { name: 'Look around from here' });
    await page.mouse.move(60, 200);
    await page.mouse.down();
    await lookAroundButton.waitFor();

    await page.mouse.up();
    await lookAroundButton.click();

    const heading = page.getByRole('heading', { name: /Look around/ });
    await expect.poll(() => heading.count()).toBe(1);
  });

  it('draws the stored tiles after a restart without a connection', async () => {
    const phone = await openPhone();
    await phone.setOffline(true);

    await phone.launchApp();

    const tiles = phone.page.locator('img[src*="/16/"]');
    const getWidths = () =>
      tiles.evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
    await expect.poll(getWidths).toContain(512);
  });
});
