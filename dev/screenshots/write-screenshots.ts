import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { ThemeName } from '@lookabout/domain';
import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../browser/chromium';
import { createPhone, VIEWPORTS, type PhoneOptions } from '../browser/phone';
import { takeStableScreenshot } from '../browser/stable-screenshot';
import { ROOT_DIRECTORY, SCREENSHOT_DIRECTORY } from '../paths';
import { startPreviewEnvironment, type PreviewUrls } from '../servers/preview-environment';
import { capturePage, type PageScenario, type PageVariant } from './page-scenario';
import type { Scenario } from './scenario';

const CONCURRENT_PAGE_COUNT = 2;

/** One launch of the app. The theme can change while it runs, so it yields several files. */
interface Capture {
  scenario: Scenario;
  phoneOptions: PhoneOptions;
  files: { name: string; theme: ThemeName }[];
}

interface PageCapture {
  scenario: PageScenario;
  variant: PageVariant;
  name: string;
}

async function loadScenarios<Item>(directoryName: string): Promise<Item[]> {
  const directoryUrl = new URL(`${directoryName}/`, import.meta.url);
  const scenarios: Item[] = [];
  for (const fileName of await readdir(directoryUrl)) {
    const moduleUrl = new URL(fileName, directoryUrl);
    const module = (await import(moduleUrl.href)) as { scenarios: Item[] };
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

function planPageCaptures(scenario: PageScenario, namePattern: RegExp): PageCapture[] {
  return scenario.variants
    .map((variant) => ({ scenario, variant, name: `${scenario.name}-${variant}.png` }))
    .filter(({ name }) => namePattern.test(name));
}

async function writeScreenshot(name: string, png: Buffer): Promise<void> {
  const filePath = join(SCREENSHOT_DIRECTORY, name);
  await writeFile(filePath, png);
  console.log(relative(ROOT_DIRECTORY, filePath));
}

async function runPageCapture(
  browser: Browser,
  { apiUrl }: PreviewUrls,
  { scenario, variant, name }: PageCapture,
): Promise<void> {
  try {
    await writeScreenshot(name, await capturePage(browser, apiUrl, scenario, variant));
  } catch (error) {
    console.error(`${name} failed:`, error);
    process.exitCode = 1;
  }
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
      await phone.page.emulateMedia({ colorScheme: theme });
      await writeScreenshot(name, await takeStableScreenshot(phone.page));
    }
  } catch (error) {
    console.error(`${files[0].name} failed:`, error, ...(await phone.page.pageErrors()));
    process.exitCode = 1;
  } finally {
    await phone.page.close();
  }
}

const namePattern = new RegExp(process.argv[2] ?? '');
const scenarios = await loadScenarios<Scenario>('scenarios');
const pageScenarios = await loadScenarios<PageScenario>('page-scenarios');
const captures = scenarios.flatMap((scenario) => planCaptures(scenario, namePattern));
const pageCaptures = pageScenarios.flatMap((scenario) => planPageCaptures(scenario, namePattern));
if (captures.length + pageCaptures.length === 0) {
  console.error(`No screenshot's file name matches ${namePattern}.`);
  process.exit(1);
}

await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
const browser = await launchChromium();
const environment = await startPreviewEnvironment();
try {
  const limit = pLimit(CONCURRENT_PAGE_COUNT);
  await Promise.all([
    ...captures.map((capture) => limit(runCapture, browser, environment.urls, capture)),
    ...pageCaptures.map((capture) => limit(runPageCapture, browser, environment.urls, capture)),
  ]);
} finally {
  await browser.close();
  await environment.close();
}
