import { expect } from '@playwright/test';
import type { Phone } from '../support/Phone';

export async function getKeyCenter(phone: Phone, name: string) {
  const key = phone.keyboard.getByLabel(name, { exact: true });
  const { x, y, width, height } = (await key.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the mouse button on a key, and leaves it down. */
export async function holdKey(phone: Phone, name: string) {
  const center = await getKeyCenter(phone, name);
  await phone.page.mouse.move(center.x, center.y);
  await phone.page.mouse.down();
  return center;
}

export async function chooseKeyboardLanguage(phone: Phone, language: string) {
  await phone.focusField();
  await phone.getKeyboardButton('Settings').click();
  await phone.app.getByRole('button', { name: 'Keyboard language' }).click();
  await phone.app.getByRole('radio', { name: language }).click();
}

/** The dictionary loads in the background after sign-in. */
export async function waitForDictionary(phone: Phone) {
  await expect(async () => {
    await phone.typeText('a');
    const isLoaded = await phone.getKeyboardButton('Show toolbar').isVisible();
    await phone.tapKey('Backspace');
    expect(isLoaded).toBe(true);
  }).toPass();
}
