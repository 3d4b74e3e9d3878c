import type { Phone } from './phone';

export function pressButton({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function pressChip({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

export function enterQuery({ page }: Phone, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

/** Opens Place detail through the search of List. */
export async function openPlace(phone: Phone, name: string): Promise<void> {
  await phone.openTab('List');
  await enterQuery(phone, name);
  await phone.page.getByRole('button').getByText(name, { exact: true }).first().click();
}

export async function openMoreRow(phone: Phone, name: string): Promise<void> {
  await phone.openTab('More');
  await pressButton(phone, name);
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  const { page, t } = phone;
  await page.getByRole('textbox', { name: t('feedback.message') }).fill(text);
  await page.getByRole('button', { name: t('feedback.send'), exact: true }).click();
}

export async function swipeRow({ page }: Phone, name: string): Promise<void> {
  const row = page.getByRole('button', { name });
  await row.dragTo(row, {
    sourcePosition: { x: 250, y: 30 },
    targetPosition: { x: 120, y: 30 },
    steps: 10,
  });
}

/** Scrolls the view in the middle of the screen. */
export async function scrollDown({ page }: Phone, distance: number): Promise<void> {
  await page.locator('body').hover();
  await page.mouse.wheel(0, distance);
}
