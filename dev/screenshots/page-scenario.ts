import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { VIEWPORTS } from '../browser/phone';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const PAGE_VARIANTS = {
  desktop: { viewport: DESKTOP_VIEWPORT },
  'desktop-dark': { viewport: DESKTOP_VIEWPORT, colorScheme: 'dark' },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  phone: { viewport: VIEWPORTS.medium, deviceScaleFactor: 2 },
  'small-de': { viewport: VIEWPORTS.small, deviceScaleFactor: 2, locale: 'de-DE' },
} satisfies Record<string, BrowserContextOptions>;

export type PageVariant = keyof typeof PAGE_VARIANTS;

/** One page of the backend. Each file in page-scenarios/ exports a list of them as `scenarios`. */
export interface PageScenario {
  name: string;
  path: string;
  variants: PageVariant[];
  preparePage?: (page: Page) => Promise<unknown>;
  /** For dialogs and sticky bars. By default the whole page is captured. */
  isViewportOnly?: boolean;
}

/** Lazy images below the viewport would be missing from a full-page screenshot. */
async function loadAllImages(page: Page): Promise<void> {
  await page.locator('img').evaluateAll(async (images: HTMLImageElement[]) => {
    for (const image of images) image.loading = 'eager';
    await Promise.allSettled(images.map((image) => image.decode()));
  });
}

/** Returns a PNG. */
export async function capturePage(
  browser: Browser,
  origin: string,
  { path, preparePage, isViewportOnly }: PageScenario,
  variant: PageVariant,
): Promise<Buffer> {
  const page = await browser.newPage({
    baseURL: origin,
    locale: 'en-GB',
    ...PAGE_VARIANTS[variant],
  });
  try {
    await page.goto(path);
    await preparePage?.(page);
    await page.waitForLoadState();
    await loadAllImages(page);
    return await page.screenshot({ fullPage: !isViewportOnly, animations: 'disabled' });
  } finally {
    await page.close();
  }
}
