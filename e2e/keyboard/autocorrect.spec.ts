import { expect, test } from '../support/fixtures';
import {
  chooseKeyboardLanguage,
  waitForDictionary,
} from '../support/typingActions';

test.beforeEach(async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.focusField();
  await waitForDictionary(phone);
});

test('a tap on a completion finishes the word', async ({ phone }) => {
  const field = await phone.focusField();
  await phone.typeText('we appreci');
  await expect(phone.getKeyboardButton('Keep appreci')).toBeVisible();
  await expect(phone.getKeyboardButton('Use appreciated')).toBeVisible();

  await phone.getKeyboardButton('Use appreciate').click();
  await expect(field).toHaveValue('We appreciate ');
});

test("a word in a panel's message is corrected", async ({ phone }) => {
  await phone.getKeyboardButton('Reply').click();
  const input = phone.keyboard.getByRole('searchbox').first();
  await input.click();
  await phone.typeText('my ordet');
  await expect(phone.getKeyboardButton('Use order')).toBeVisible();

  await phone.tapKey('Space');
  await expect(input).toContainText('My order');
});

test('a word of a template is not corrected', async ({
  phone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.manager, 'company', [
    { title: 'Plans', body: 'Shippr is our delivery plan.' },
  ]);
  await phone.page.reload();
  await phone.waitUntilSynced();
  const field = await phone.focusField();
  await waitForDictionary(phone);
  await phone.typeText('your ordet has shippr ');
  await expect(field).toHaveValue('Your order has shippr ');
});

test('the switch in Settings turns corrections off', async ({ phone }) => {
  await phone.getKeyboardButton('Settings').click();
  await phone.app.getByRole('switch', { name: 'Autocorrect' }).click();
  const field = await phone.focusField();
  await phone.typeText('your ordet ');
  await expect(field).toHaveValue('Your ordet ');
});

test('the English dictionary is off for another keyboard language', async ({
  phone,
}) => {
  await chooseKeyboardLanguage(phone, 'German');
  const field = await phone.focusField();
  await phone.typeText('your ordet ');
  await expect(field).toHaveValue('Your ordet ');
});
