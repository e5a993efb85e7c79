import { expect } from '@playwright/test';
import { chooseAppOption } from './appActions';
import { getCenter } from './pageActions';
import type { Phone } from './Phone';

/** Presses the mouse button on a key, and leaves it down. */
export async function holdKey(phone: Phone, name: string) {
  const center = await getCenter(phone.getKey(name));
  await phone.page.mouse.move(center.x, center.y);
  await phone.page.mouse.down();
  return center;
}

export async function chooseKeyboardLanguage(phone: Phone, language: string) {
  await phone.focusField();
  await phone.getKeyboardButton('Settings').click();
  await chooseAppOption(phone, 'Keyboard language', language);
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
