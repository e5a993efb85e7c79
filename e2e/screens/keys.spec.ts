import { captureScreen, captureSingleVariant } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setFullscreen } from '../support/pageActions';
import { typeShortcut } from '../support/panelActions';
import {
  chooseKeyboardLanguage,
  holdKey,
  waitForDictionary,
} from '../support/typingActions';

test.use({ isSeeded: true });

test('popups', async ({ phone }) => {
  await phone.focusField();
  await holdKey(phone, 'O');
  await expect(phone.keyboard.getByTestId('key-alternates')).toBeVisible();
  await captureSingleVariant(phone.messagingApp, 'keys-alternates');
  await phone.page.mouse.up();

  await holdKey(phone, 'g');
  await expect(phone.keyboard.getByTestId('key-preview')).toBeVisible();
  await captureSingleVariant(phone.messagingApp, 'keys-preview');
});

test('tablet', async ({ phone }) => {
  await phone.focusField();
  await setFullscreen(phone.messagingApp, true);
  await expect
    .poll(async () => (await phone.getKey('Q').boundingBox())?.width)
    .toBeGreaterThan(90);
  await captureSingleVariant(phone.messagingApp, 'keys-tablet');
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
  await expect(phone.getKey('Ü')).toBeVisible();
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

test('expired session', async ({ phone, company, devApi }) => {
  await phone.signIn(company.member);
  await phone.focusField();
  await devApi.revokeSessions(company.member);
  await expect(phone.keyboard.getByText('Session expired')).toBeVisible();
  await captureScreen(phone.messagingApp, 'keys-session-expired');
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

  await phone.getKeyboardButton('waving hand').hover();
  await phone.page.mouse.down();
  await expect(
    phone.keyboard.getByLabel('Skin tones', { exact: true }),
  ).toBeVisible();
  await phone.page.mouse.up();
  await captureScreen(phone.messagingApp, 'keys-emoji-skin-tones');
});
