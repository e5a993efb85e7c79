import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Focuses the chat field, opens a panel from the toolbar and returns the field. */
export async function openPanel(phone: Phone, name: string) {
  const field = await phone.focusField();
  await phone.getKeyboardButton(name).click();
  return field;
}

export function getPanelInput(phone: Phone, name: string) {
  return phone.keyboard.getByLabel(name, { exact: true });
}

/** A template or category row, whose accessible name starts with `title`. */
export function getListRow(phone: Phone, title: string) {
  return phone.keyboard.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getDrafts(phone: Phone) {
  return phone.keyboard
    .getByRole('group', { name: 'Drafts' })
    .getByRole('button');
}

export async function pasteText(phone: Phone, text: string) {
  await phone.setClipboard(text);
  await phone.getKeyboardButton('Paste').click();
}

export async function chooseOption(phone: Phone, chip: string, option: string) {
  await phone.keyboard.getByRole('button', { name: `${chip}: ` }).click();
  await phone.keyboard.getByRole('radio', { name: option }).click();
}

export async function typeShortcut(phone: Phone, shortcut: string) {
  await phone.tapKey('Symbols');
  await phone.tapKey('/');
  await phone.typeText(shortcut);
}

/** Holds the record button until the timer has passed its first second. */
export async function holdRecordButton(phone: Phone) {
  await phone.getKeyboardButton('Record').hover();
  await phone.page.mouse.down();
  await expect(phone.keyboard.getByRole('timer')).toContainText(
    /0:(?!00)\d\d \//,
  );
}

export async function recordSpeech(phone: Phone) {
  await holdRecordButton(phone);
  await phone.page.mouse.up();
}
