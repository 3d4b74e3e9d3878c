import { expect, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../browser/chromium';
import { createPhone, type PhoneOptions } from '../browser/phone';
import { seedSampleTown } from '../sample-town/seed-sample-town';
import { startTemporaryBackend } from '../servers/temporary-backend';

/** A backend for one test that changes content or reads mail. */
export async function setUpBackend(
  seedDatabase: Parameters<typeof startTemporaryBackend>[0] = seedSampleTown,
) {
  const backend = await startTemporaryBackend(seedDatabase);
  onTestFinished(backend.close);
  return backend;
}

export async function setUpBrowser() {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  return browser;
}

/**
 * Launches a fresh installation for one test, which an uncaught page error fails.
 * `apiUrl` defaults to a sample-town backend that all tests share and none may change.
 */
export async function openPhone(options: PhoneOptions & { apiUrl?: string } = {}) {
  const phone = await createPhone(await setUpBrowser(), { ...inject('previewUrls'), ...options });
  onTestFinished(async () => expect(await phone.page.pageErrors()).toEqual([]));
  await phone.launchApp();
  return phone;
}
