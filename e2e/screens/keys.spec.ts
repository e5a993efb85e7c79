import { typeShortcut } from '../keyboard/panelActions';
import {
  chooseKeyboardLanguage,
  holdKey,
  waitForDictionary,
} from '../keyboard/typingActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

test.use({ isSeeded: true });

/** Saves the state as it is. `captureScreen` resizes the keys, which cancels a held touch. */
async function saveScreenshot(phone: Phone, name: string) {
  if (test.info().project.name === 'screenshots') {
    const path = `build/screenshots/${name}.png`;
    await phone.messagingApp.screenshot({ path });
  }
}

test('popups', async ({ phone }) => {
  await phone.focusField();
  await holdKey(phone, 'O');
  await expect(phone.keyboard.getByTestId('key-alternates')).toBeVisible();
  await saveScreenshot(phone, 'keys-alternates');
  await phone.page.mouse.up();

  await holdKey(phone, 'g');
  await expect(phone.keyboard.getByTestId('key-preview')).toBeVisible();
  await saveScreenshot(phone, 'keys-preview');
});

test('tablet', async ({ phone }) => {
  await phone.focusField();
  await phone.messagingApp.evaluate(frame => frame.classList.add('fullscreen'));
  await expect
    .poll(
      async () =>
        (await phone.keyboard.getByLabel('Q', { exact: true }).boundingBox())
          ?.width,
    )
    .toBeGreaterThan(90);
  await saveScreenshot(phone, 'keys-tablet');
});

test('letters and symbols', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.focusField();
  await captureScreen(phone.messagingApp, 'keys-letters');
  await phone.tapKey('Symbols');
  await captureScreen(phone.messagingApp, 'keys-symbols');
  await phone.tapKey('More symbols');
  await captureScreen(phone.messagingApp, 'keys-more-symbols');
});

test('field variants', async ({ phone, company }) => {
  await phone.signIn(company.member);
  for (const label of ['Email', 'Amount', 'Phone', 'Password'] as const) {
    await phone.focusField(label);
    await captureScreen(phone.messagingApp, `keys-${label.toLowerCase()}`);
  }
});

test('German keys', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await chooseKeyboardLanguage(phone, 'German');
  await expect(phone.keyboard.getByLabel('Ü', { exact: true })).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-german');
});

test('suggestion bars', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.focusField();
  await waitForDictionary(phone);
  await phone.typeText('it ships tomorrpw');
  await expect(phone.getKeyboardButton('Use tomorrow')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-word-suggestions');

  await phone.tapKey('Space');
  await typeShortcut(phone, 'c');
  await expect(phone.getKeyboardButton('Show toolbar')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-shortcuts');
});

test('notices and undo', async ({ phone, company }) => {
  await phone.focusField();
  await expect(phone.keyboard.getByText('Sign in to Replydeck')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-signed-out');

  await phone.signIn(company.member);
  await phone.focusField();
  await phone.setClipboard('NW-4821');
  await phone.getKeyboardButton('Paste').click();
  await expect(phone.getKeyboardButton('Undo')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-undo');

  await phone.setClipboard(null);
  await phone.getKeyboardButton('Paste').click();
  await expect(phone.keyboard.getByText('Nothing to paste')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-notice');
});

test('emoji', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.focusField();
  await phone.tapKey('Emoji');
  await expect(phone.getKeyboardButton('grinning face')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-emoji');

  await phone.getKeyboardButton('Search emoji').click();
  await phone.typeText('hand');
  await captureScreen(phone.messagingApp, 'keys-emoji-search');

  await phone.getKeyboardButton('waving hand').click({ delay: 800 });
  await expect(
    phone.keyboard.getByLabel('Skin tones', { exact: true }),
  ).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-emoji-skin-tones');
});
