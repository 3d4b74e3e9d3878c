import type { Page } from 'playwright-core';
import { TEST_LOGIN } from '../test-login';

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).first().fill(text);
}

/** Signs in on the sign-in page or in the dialog of an expired session. */
export async function signIn(page: Page): Promise<void> {
  await fillField(page, 'E-mail address', TEST_LOGIN.email);
  await fillField(page, 'Password', TEST_LOGIN.password);
  await clickButton(page, 'Sign in');
  await page.getByLabel('E-mail address').waitFor({ state: 'detached' });
}

export function openScreen(page: Page, name: string): Promise<void> {
  return page.getByRole('banner').getByRole('link', { name }).click();
}

/** Opens the editor from the places table. */
export async function editPlace(page: Page, name: string): Promise<void> {
  await fillField(page, 'Search places', name);
  await page.waitForURL(/search=/);
  await page.getByRole('table').getByRole('link').getByText(name, { exact: true }).click();
  await page.getByRole('heading', { name }).waitFor();
}

/** Chooses with the keyboard in a searchable select. */
export async function chooseOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).focus();
  await page.getByRole('listbox').waitFor();
  await page.keyboard.type(optionName);
  await page.keyboard.press('Enter');
}

/** Drops a file on the screen's only dropzone. */
export function dropFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor();
}
