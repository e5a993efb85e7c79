import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export function getButton({ app }: Phone, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true });
}

export function getTextbox({ app }: Phone, name: string) {
  return app.getByRole('textbox', { name, exact: true });
}

export function getRow(phone: Phone, title: string) {
  return getButton(phone, new RegExp(`^${title}`));
}

export async function openTab({ app }: Phone, name: string) {
  await app.getByRole('tab', { name }).click();
}

/** Waits until the sheet has slid in, and returns it. */
export async function waitForSheet({ app }: Phone, title: string) {
  const sheet = app.getByRole('dialog', { name: title, exact: true });
  await sheet.getByRole('heading', { name: title, exact: true }).hover();
  return sheet;
}

export async function closeSheet(phone: Phone) {
  await pressBack(phone);
  await expect(phone.app.getByRole('dialog')).toBeHidden();
}

/** The preview maps Escape to Android's Back button. */
export async function pressBack({ page }: Phone) {
  await page.keyboard.press('Escape');
}

export async function chooseAppOption(
  phone: Phone,
  row: string,
  option: string | RegExp,
) {
  await getRow(phone, row).click();
  await phone.app.getByRole('radio', { name: option }).click();
}

/** Opens the template `title` from Home, replaces its message and saves it. */
export async function editMessage(phone: Phone, title: string, body: string) {
  await getRow(phone, title).click();
  await getTextbox(phone, 'Message').fill(body);
  await getButton(phone, 'Save').click();
}

export async function submitCategoryName(
  phone: Phone,
  name: string,
  submitLabel = 'Add',
) {
  await getTextbox(phone, 'Category name').fill(name);
  await getButton(phone, submitLabel).click();
}
