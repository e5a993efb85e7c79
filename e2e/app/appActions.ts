import { expect, type Locator } from '@playwright/test';
import type { Phone } from '../support/Phone';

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

export async function dragBy(element: Locator, deltaX: number, deltaY: number) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 10,
  });
  await mouse.up();
}

/** Holds the matching requests until the returned function is called. */
export async function holdRequests({ page }: Phone, url: string | RegExp) {
  let release!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(url, async route => {
    await released;
    await route.fallback();
  });
  return release;
}
