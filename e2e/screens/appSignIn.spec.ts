import { getButton, getTextbox, waitForSheet } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/pageActions';

test('sign-in form and its errors', async ({ phone }) => {
  const { app } = phone;
  await expect(getTextbox(phone, 'Work email')).toBeVisible();
  await captureScreen(app, 'sign-in');

  await getTextbox(phone, 'Work email').fill('sam@example.com');
  const resumeRequests = await suspendRequests(phone, '**/auth/link');
  await getButton(phone, 'Send sign-in link').click();
  await captureScreen(app, 'sign-in-sending');

  resumeRequests();
  await expect(app.getByText('No company account found')).toBeVisible();
  await captureScreen(app, 'sign-in-no-account');
});

test('sign-in link', async ({ phone, company }) => {
  const { app } = phone;
  await phone.requestSignInLink(company.member);
  await expect(app.getByText('Check your email')).toBeVisible();
  await captureScreen(app, 'sign-in-link-sent');

  const resumeRequests = await suspendRequests(phone, '**/auth/verify');
  await phone.openLink('replydeck://sign-in?token=unknown');
  await expect(app.getByText('Signing you in…')).toBeVisible();
  await captureScreen(app, 'sign-in-verifying');

  resumeRequests();
  await expect(app.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'sign-in-link-expired');
});

test('unrequested link', async ({ phone, secondPhone, company }) => {
  await phone.openLink(await secondPhone.requestSignInLink(company.member));
  await waitForSheet(phone, 'Sign in to this account?');
  await captureScreen(phone.app, 'sign-in-confirmation');
});

test('expired session', async ({ phone, company, devApi }) => {
  await phone.signIn(company.member);
  await devApi.revokeSessions(company.member);
  await phone.page.reload();
  await expect(phone.app.getByText('session has expired')).toBeVisible();
  await captureScreen(phone.app, 'sign-in-session-expired');
});

test('deactivated user', async ({ phone, company, devApi }) => {
  await phone.signIn(company.member);
  await devApi.deactivateUser(company.member);
  await expect(getTextbox(phone, 'Work email')).toBeVisible();
  await captureScreen(phone.app, 'sign-in-deactivated');
});

test('onboarding', async ({ phone, company }) => {
  await phone.openLink(await phone.requestSignInLink(company.member));
  await expect(getButton(phone, 'Skip')).toBeVisible();
  await captureScreen(phone.app, 'onboarding-enable');

  await getButton(phone, 'Open keyboard settings').click();
  await expect(getButton(phone, 'Choose keyboard')).toBeVisible();
  await captureScreen(phone.app, 'onboarding-choose');

  await getButton(phone, 'Choose keyboard').click();
  await expect(getTextbox(phone, 'Try it here')).toBeVisible();
  await captureScreen(phone.app, 'onboarding-try');
});
