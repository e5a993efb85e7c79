import {
  getButton,
  getRow,
  getTextbox,
  pressBack,
  waitForSheet,
} from '../support/appActions';
import { expect, test } from '../support/fixtures';

test('a used link is refused', async ({ phone, secondPhone, company }) => {
  const link = await secondPhone.requestSignInLink(company.member);
  await secondPhone.openLink(link);
  await expect(getButton(secondPhone, 'Skip')).toBeVisible();

  await phone.openLink(link);

  await expect(phone.app.getByRole('alert')).toContainText(/expired|used/);
});

test('a resent link signs in', async ({ phone, company, devApi }) => {
  const firstLink = await phone.requestSignInLink(company.member);
  await getButton(phone, 'Resend link').click();
  await expect(phone.app.getByText('A new link is on its way')).toBeVisible();
  const [{ link }] = await devApi.listMails();

  await phone.openLink(link);

  expect(link).not.toBe(firstLink);
  await expect(getButton(phone, 'Skip')).toBeVisible();
});

test('Use another email returns to the form', async ({ phone, company }) => {
  await phone.requestSignInLink(company.member);

  await getButton(phone, 'Use another email').click();

  await expect(getTextbox(phone, 'Work email')).toBeEditable();
});

test('Back on Check your email returns to the form', async ({
  phone,
  company,
}) => {
  await phone.requestSignInLink(company.member);
  await expect(phone.app.getByText('Check your email')).toBeVisible();

  await pressBack(phone);

  await expect(getTextbox(phone, 'Work email')).toBeEditable();
});

test('an unrequested link signs in only after a confirmation that names the account', async ({
  phone,
  secondPhone,
  company,
}) => {
  await phone.openLink(await secondPhone.requestSignInLink(company.member));
  const sheet = await waitForSheet(phone, 'Sign in to this account?');
  await expect(sheet).toContainText(company.member.email);

  await getButton(phone, 'Sign in').click();

  await expect(getButton(phone, 'Skip')).toBeVisible();
});

test('declining another user’s link keeps the current user’s templates', async ({
  phone,
  secondPhone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Mine', body: 'Text' },
  ]);
  await phone.signIn(company.member);
  await phone.openLink(await secondPhone.requestSignInLink(company.member2));

  await getButton(phone, 'Cancel').click();

  await expect(getRow(phone, 'Mine')).toBeVisible();
});

test('the onboarding does not return after a restart', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);

  await phone.page.reload();

  await expect(getButton(phone, 'Settings')).toBeVisible();
});
