import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/pageActions';
import {
  chooseOption,
  getDrafts,
  getPanelInput,
  openPanel,
  pasteText,
} from '../support/panelActions';

test.use({ isSeeded: true });

test('gives the provider a matching company template and no personal one', async ({
  phone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.manager, 'company', [
    { title: 'Kayak warranty', body: 'A cracked kayak hull is COMPANY-7.' },
  ]);
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Kayak warranty note', body: 'A cracked kayak hull is MINE-7.' },
  ]);
  await phone.signIn(company.member);
  await openPanel(phone, 'Reply');

  await pasteText(phone, 'My kayak hull cracked. Is that under warranty?');
  await phone.getKeyboardButton('Generate').click();

  await expect(phone.keyboard.getByText(/^Based on/)).toContainText(
    'Kayak warranty',
  );
  const providerRequest = (await devApi.listAiRequests()).at(-1);
  expect(providerRequest).toContain('COMPANY-7');
  expect(providerRequest).not.toContain('MINE-7');
});

test('gives the provider the typed instruction', async ({
  phone,
  company,
  devApi,
}) => {
  await phone.signIn(company.member);
  await openPanel(phone, 'Reply');
  await pasteText(phone, 'The lamp arrived broken.');

  await phone.getKeyboardButton('Add instruction').click();
  await phone.typeText('no refund');
  await phone.getKeyboardButton('Done typing').click();
  await phone.getKeyboardButton('Generate').click();

  await expect(getDrafts(phone).first()).toBeVisible();
  expect((await devApi.listAiRequests()).at(-1)).toContain('No refund');
});

test('answers in the language of the message', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await openPanel(phone, 'Reply');
  await pasteText(phone, 'Hallo, wo ist meine Bestellung?');

  await chooseOption(phone, 'Language', 'Same as the message');
  await phone.getKeyboardButton('Generate').click();

  await expect(getDrafts(phone).first()).toContainText('Guten Tag');
});

test('accepts 2,001 emoji on the device and the server', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await openPanel(phone, 'Reply');

  await pasteText(phone, '😀'.repeat(2001));
  await phone.getKeyboardButton('Generate').click();

  await expect(getDrafts(phone).first()).toBeVisible();
});

test('keeps the message when the provider refuses', async ({
  phone,
  company,
  devApi,
}) => {
  await phone.signIn(company.member);
  await devApi.setAiMode('refusal');
  await openPanel(phone, 'Reply');

  await pasteText(phone, 'Where is my order?');
  await phone.getKeyboardButton('Generate').click();

  await expect(phone.keyboard.getByRole('alert')).toHaveText(
    'Request not allowed',
  );
  await expect(getPanelInput(phone, 'Message to answer')).toContainText(
    'Where is my order?',
  );
});

test('times out after 20 seconds without an answer and keeps the message', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await suspendRequests(phone, '**/ai/reply');
  await openPanel(phone, 'Reply');

  await pasteText(phone, 'Where is my order?');
  await phone.getKeyboardButton('Generate').click();

  await expect(phone.keyboard.getByRole('alert')).toHaveText(
    "Couldn't generate, try again",
    { timeout: 30_000 },
  );
  await expect(getPanelInput(phone, 'Message to answer')).toContainText(
    'Where is my order?',
  );
});
