import {
  chooseAppOption,
  closeSheet,
  editMessage,
  getButton,
  getRow,
  getTextbox,
  submitCategoryName,
  waitForSheet,
} from '../support/appActions';
import { expect, test } from '../support/fixtures';

const BODY = 'Your order is late.';

test.beforeEach(async ({ phone, company, devApi }) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Delay notice', body: BODY },
  ]);
  await phone.signIn(company.member);
  await getRow(phone, 'Delay notice').click();
});

test('Back on the discard prompt keeps the edit', async ({ phone }) => {
  await getTextbox(phone, 'Message').fill('Edited');
  await getButton(phone, 'Cancel').click();
  await waitForSheet(phone, 'Discard your changes?');

  await closeSheet(phone);

  await expect(getTextbox(phone, 'Message')).toHaveValue('Edited');
});

test('typing after the Fill-in field chip names the placeholder at the cursor', async ({
  phone,
}) => {
  const message = getTextbox(phone, 'Message');
  await message.click();
  await message.press('Home');
  await getButton(phone, 'Insert Fill-in field').click();
  await phone.page.keyboard.type('customer');

  await expect(message).toHaveValue(`{{customer}}${BODY}`);
});

test('a shortcut shows on Home and survives a restart', async ({ phone }) => {
  await getRow(phone, 'Shortcut').click();
  await expect(getTextbox(phone, 'Shortcut')).toBeFocused();
  await phone.page.keyboard.type('/delay\n');
  await getButton(phone, 'Save').click();
  await expect(getRow(phone, 'Delay notice')).toContainText('/delay');

  await phone.page.reload();

  await expect(getRow(phone, 'Delay notice')).toContainText('/delay');
});

test('a category made from the editor is selected at once', async ({
  phone,
}) => {
  await getRow(phone, 'Category').click();
  await getButton(phone, 'New category').click();
  await expect(getTextbox(phone, 'Category name')).toBeFocused();
  await submitCategoryName(phone, 'Orders');
  await getButton(phone, 'Save').click();

  await expect(getButton(phone, 'Orders, 1 template')).toBeVisible();
});

test('an edit from another device leaves the open form as it is', async ({
  phone,
  secondPhone,
  company,
}) => {
  await getTextbox(phone, 'Message').fill('Typed here');
  await secondPhone.signIn(company.member);
  await editMessage(secondPhone, 'Delay notice', 'Typed elsewhere');

  await expect(phone.app.getByText('changed since you opened')).toBeVisible();
  await expect(getTextbox(phone, 'Message')).toHaveValue('Typed here');
});

test('an open form keeps its text across an expired session', async ({
  phone,
  company,
  devApi,
}) => {
  await getTextbox(phone, 'Message').fill('Not saved yet');
  await devApi.revokeSessions(company.member);

  await phone.openLink(await phone.requestSignInLink(company.member));

  await expect(getTextbox(phone, 'Message')).toHaveValue('Not saved yet');
});

test('Keep mine drops the improved text', async ({ phone }) => {
  await getButton(phone, 'Improve with AI').click();
  await getButton(phone, 'Keep mine').click();

  await expect(getTextbox(phone, 'Message')).toHaveValue(BODY);
});

test('Replace puts the improved text in the form', async ({ phone }) => {
  const response = phone.page.waitForResponse('**/ai/improve');
  await getButton(phone, 'Improve with AI').click();
  const { drafts } = await (await response).json();

  await getButton(phone, 'Replace').click();

  await expect(getTextbox(phone, 'Message')).toHaveValue(drafts[0]);
});

test('Improve with AI keeps the language of the message by default', async ({
  phone,
}) => {
  const request = phone.page.waitForRequest('**/ai/improve');

  await getButton(phone, 'Improve with AI').click();

  expect((await request).postDataJSON().language).toBe('auto');
});

test('Improve with AI writes in a chosen language', async ({ phone }) => {
  await chooseAppOption(phone, 'Language:', 'French');
  const request = phone.page.waitForRequest('**/ai/improve');

  await getButton(phone, 'Improve with AI').click();

  expect((await request).postDataJSON().language).toBe('fr');
});
