import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { ThemeName } from '@lookabout/domain';
import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../browser/chromium';
import { createPhone, VIEWPORTS, type PhoneOptions } from '../browser/phone';
import { takeStableScreenshot } from '../browser/stable-screenshot';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { startPreviewEnvironment, type PreviewUrls } from '../servers/preview-environment';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY_URL = new URL('scenarios/', import.meta.url);
const SCREENSHOT_DIRECTORY = join(OUTPUT_DIRECTORY, 'screenshots');
const CONCURRENT_PHONE_COUNT = 2;

/** One launch of the app. The theme can change while it runs, so it yields several files. */
interface Capture {
  scenario: Scenario;
  phoneOptions: PhoneOptions;
  files: { name: string; theme: ThemeName }[];
}

async function loadScenarios(): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY_URL)) {
    const moduleUrl = new URL(fileName, SCENARIO_DIRECTORY_URL);
    const module = (await import(moduleUrl.href)) as { scenarios: Scenario[] };
    scenarios.push(...module.scenarios);
  }
  return scenarios;
}

function planCaptures(scenario: Scenario, namePattern: RegExp): Capture[] {
  const captures: Capture[] = [
    {
      scenario,
      phoneOptions: scenario,
      files: [
        { name: `${scenario.name}-dark.png`, theme: 'dark' },
        { name: `${scenario.name}-light.png`, theme: 'light' },
      ],
    },
    {
      scenario,
      phoneOptions: { ...scenario, viewport: VIEWPORTS.small, language: 'de' },
      files: [{ name: `${scenario.name}-small-de.png`, theme: 'light' }],
    },
  ];
  return captures
    .map((capture) => ({
      ...capture,
      files: capture.files.filter(({ name }) => namePattern.test(name)),
    }))
    .filter(({ files }) => files.length > 0);
}

async function runCapture(
  browser: Browser,
  urls: PreviewUrls,
  { scenario, phoneOptions, files }: Capture,
): Promise<void> {
  const phone = await createPhone(browser, { ...urls, ...phoneOptions, theme: files[0].theme });
  try {
    await (scenario.launchApp ? scenario.launchApp(phone) : phone.launchApp());
    if (scenario.tab) await phone.openTab(scenario.tab);
    await scenario.prepareScreen?.(phone);
    for (const { name, theme } of files) {
      const filePath = join(SCREENSHOT_DIRECTORY, name);
      await phone.page.emulateMedia({ colorScheme: theme });
      await writeFile(filePath, await takeStableScreenshot(phone.page));
      console.log(relative(ROOT_DIRECTORY, filePath));
    }
  } catch (error) {
    console.error(`${files[0].name} failed:`, error, ...(await phone.page.pageErrors()));
    process.exitCode = 1;
  } finally {
    await phone.page.close();
  }
}

const namePattern = new RegExp(process.argv[2] ?? '');
const captures = (await loadScenarios()).flatMap((scenario) => planCaptures(scenario, namePattern));
if (captures.length === 0) {
  console.error(`No screenshot's file name matches ${namePattern}.`);
  process.exit(1);
}

await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
const browser = await launchChromium();
const environment = await startPreviewEnvironment();
try {
  const limit = pLimit(CONCURRENT_PHONE_COUNT);
  await Promise.all(
    captures.map((capture) => limit(runCapture, browser, environment.urls, capture)),
  );
} finally {
  await browser.close();
  await environment.close();
}
