import { THEME_NAMES } from '@lookabout/domain';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { findSeriousViolations } from '../../browser/accessibility';
import { openPlace, pressButton, pressChip, swipeRow } from '../../browser/phone-actions';
import { VIEWPORTS } from '../../browser/phone';
import { openPhone } from '../browser-fixtures';

const FRAME_DURATION_S = 0.016;
const SWIPE_EVENTS = [
  { type: 'mousePressed', x: 320 },
  { type: 'mouseMoved', x: 280 },
  { type: 'mouseMoved', x: 240 },
  { type: 'mouseMoved', x: 200 },
  { type: 'mouseMoved', x: 160 },
  { type: 'mouseReleased', x: 120 },
] as const;

/** Explicit timestamps give the swipe the same velocity under any CPU load. */
async function swipeGalleryLeft(page: Page): Promise<void> {
  await page.getByLabel('Photos').locator('img').first().waitFor();
  const session = await page.context().newCDPSession(page);
  const startTimeS = Date.now() / 1000;
  for (const [index, event] of SWIPE_EVENTS.entries()) {
    const timestamp = startTimeS + index * FRAME_DURATION_S;
    await session.send('Input.dispatchMouseEvent', { ...event, y: 160, button: 'left', timestamp });
  }
}

it('shows the next photo after a swipe across the gallery', async () => {
  const phone = await openPhone();
  await openPlace(phone, 'Withenford Castle');

  await swipeGalleryLeft(phone.page);

  await expect.poll(() => phone.page.getByLabel('Photos').innerText()).toContain('2 / 4');
});

it('removes a favourite with the button that a swipe reveals', async () => {
  const phone = await openPhone();
  await openPlace(phone, 'Withenford Castle');
  await pressButton(phone, 'Add to favourites');
  await pressButton(phone, 'Back');
  await phone.openTab('Favourites');

  await swipeRow(phone, 'Withenford Castle');
  await phone.page.getByText('Remove', { exact: true }).click();

  await expect
    .poll(() => phone.page.getByText('Tap the star on a place to save it').count())
    .toBe(1);
});

it('scrolls a chip that was selected on another tab into view', async () => {
  const phone = await openPhone();
  await phone.openTab('List');
  await phone.openTab('Map');
  await pressChip(phone, 'Infrastructure');

  await phone.openTab('List');

  const chip = phone.page.getByRole('checkbox', { name: 'Infrastructure' });
  await expect
    .poll(() => chip.evaluate((element) => element.getBoundingClientRect().right))
    .toBeLessThan(VIEWPORTS.medium.width);
});

it.each(THEME_NAMES)(
  'has no serious accessibility violation on List in the %s theme',
  async (theme) => {
    const phone = await openPhone({ theme });

    await phone.openTab('List');
    await phone.page.getByText('Hours unknown').first().waitFor();

    expect(await findSeriousViolations(phone.page)).toEqual([]);
  },
);
