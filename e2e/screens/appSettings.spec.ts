import {
  closeSheet,
  getButton,
  getRow,
  waitForSheet,
} from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await getButton(phone, 'Settings').click();
});

test('settings and its pickers', async ({ phone }) => {
  await captureScreen(phone.app, 'settings');

  for (const [title, name] of [
    ['Tone', 'settings-tone'],
    ['Output language', 'settings-output-language'],
    ['Keyboard language', 'settings-keyboard-language'],
    ['Appearance', 'settings-appearance'],
  ]) {
    await getRow(phone, title).click();
    await waitForSheet(phone, title);
    await captureScreen(phone.app, name);
    await closeSheet(phone);
  }
});

test('sign-out and data deletion', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.app.getByRole('slider').click();
  await getButton(phone, 'Sign out').click();
  const sheet = await waitForSheet(phone, 'Sign out?');
  await expect(sheet.getByText('will be lost')).toBeVisible();
  await captureScreen(phone.app, 'settings-sign-out');
  await closeSheet(phone);

  await getButton(phone, 'Request data deletion').click();
  await getButton(phone, 'Delete my data').click();
  await expect(phone.app.getByText('Needs connection')).toBeVisible();
  await captureScreen(phone.app, 'settings-deletion-offline');
});

test('keyboard setup and licenses', async ({ phone }) => {
  await getRow(phone, 'Keyboard setup').click();
  await captureScreen(phone.app, 'keyboard-setup');

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Open-source licenses').click();
  await captureScreen(phone.app, 'licenses');

  await getRow(phone, 'Inter').click();
  await waitForSheet(phone, 'Inter');
  await captureScreen(phone.app, 'licenses-notice');
});
