import type { Page } from 'playwright-core';

const POLL_INTERVAL_MS = 400;
/** Ends the wait on a screen with an endless animation. */
const MAX_ATTEMPT_COUNT = 5;

/** Returns a PNG of `page`, taken once two consecutive frames are equal. */
export async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const previousScreenshot = screenshot;
    await page.waitForTimeout(POLL_INTERVAL_MS);
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}
