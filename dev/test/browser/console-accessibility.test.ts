import { afterAll, expect, inject, it, onTestFinished } from 'vitest';
import { findSeriousViolations } from '../../browser/accessibility';
import { launchChromium } from '../../browser/chromium';
import { scenarios } from '../../screenshots/page-scenarios/console';

/** Each screen once, in the state that has the most controls. */
const SCENARIO_NAME_PATTERN =
  /^console-(sign-in|setup-importing|overview|places-selection|editor|editor-conflict|category|import-preview|town|feedback|account)$/;

const browser = await launchChromium();
afterAll(() => browser.close());

it.each(scenarios.filter(({ name }) => SCENARIO_NAME_PATTERN.test(name)))(
  '$name has no serious violation',
  async ({ path, preparePage }) => {
    const page = await browser.newPage({
      baseURL: inject('previewUrls').apiUrl,
      reducedMotion: 'reduce',
    });
    onTestFinished(() => page.close());

    await page.goto(path);
    await preparePage?.(page);

    expect(await findSeriousViolations(page)).toEqual([]);
  },
);
