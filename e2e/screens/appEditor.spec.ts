import {
  closeSheet,
  getButton,
  getRow,
  getTextbox,
  openTab,
  waitForSheet,
} from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/pageActions';
import type { Phone } from '../support/Phone';

test.use({ isSeeded: true });

async function openLateParcel(phone: Phone) {
  await openTab(phone, 'Company');
  await phone.app.getByRole('searchbox').fill('late parcel');
  await getRow(phone, 'Late parcel').click();
}

test('read-only template', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await openLateParcel(phone);
  await expect(getButton(phone, 'Copy to personal')).toBeVisible();
  await captureScreen(phone.app, 'editor-read-only');
});

test('new template', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await getButton(phone, 'Create').click();
  await captureScreen(phone.app, 'editor-new');

  await getButton(phone, 'Save').click();
  await expect(phone.app.getByText('Enter a title')).toBeVisible();
  await captureScreen(phone.app, 'editor-invalid');

  await getRow(phone, 'Category').click();
  await getButton(phone, 'New category').click();
  await waitForSheet(phone, 'New category');
  await captureScreen(phone.app, 'editor-new-category');
  await closeSheet(phone);

  await getTextbox(phone, 'Title').fill('Delay notice');
  await getButton(phone, 'Cancel').click();
  await waitForSheet(phone, 'Discard your changes?');
  await captureScreen(phone.app, 'editor-discard');
});

test('editor and its sheets', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await openLateParcel(phone);
  await expect(getButton(phone, 'Save')).toBeVisible();
  await captureScreen(phone.app, 'editor');

  for (const [button, title, name] of [
    ['Category', 'Category', 'editor-category'],
    ['Shortcut', 'Shortcut', 'editor-shortcut'],
    ['Language:', 'Output language', 'editor-language'],
    ['Improve with AI', 'Improved message', 'editor-improvement'],
    ['Delete template', 'Delete this template?', 'editor-delete'],
  ]) {
    await getRow(phone, button).click();
    await waitForSheet(phone, title);
    await captureScreen(phone.app, name);
    await closeSheet(phone);
  }
});

test('generator', async ({ phone, company, devApi }) => {
  const { app } = phone;
  await phone.signIn(company.member);
  await getButton(phone, 'Generate a template').click();
  await captureScreen(app, 'generator');

  await getTextbox(phone, 'What is the template for?').fill(
    'Remind a customer that their invoice is a week overdue',
  );
  await devApi.setAiMode('refusal');
  const resumeRequests = await suspendRequests(phone, '**/ai/template');
  await getButton(phone, 'Generate').click();
  await expect(getButton(phone, 'Cancel request')).toBeVisible();
  await captureScreen(app, 'generator-loading');

  resumeRequests();
  await expect(app.getByText('Request not allowed')).toBeVisible();
  await captureScreen(app, 'generator-refused');

  await devApi.setAiMode('normal');
  await getButton(phone, 'Generate').click();
  await expect(getButton(phone, 'Edit and save')).toBeVisible();
  await captureScreen(app, 'generator-drafts');

  await phone.setOffline(true);
  await expect(app.getByText('Needs connection')).toBeVisible();
  await captureScreen(app, 'generator-offline');
});

test('template changed elsewhere while it is open', async ({
  phone,
  secondPhone,
  company,
}) => {
  for (const device of [phone, secondPhone]) {
    await device.signIn(company.manager);
    await openLateParcel(device);
  }

  await getTextbox(secondPhone, 'Message').fill('Your parcel is late.');
  await getButton(secondPhone, 'Save').click();

  await expect(phone.app.getByText('changed since you opened')).toBeVisible();
  await captureScreen(phone.app, 'editor-changed');
});

test('template deleted elsewhere while it is open', async ({
  phone,
  secondPhone,
  company,
}) => {
  await phone.signIn(company.member);
  await openLateParcel(phone);
  await secondPhone.signIn(company.manager);
  await openLateParcel(secondPhone);

  await getButton(secondPhone, 'Delete template').click();
  await getButton(secondPhone, 'Delete').click();

  await expect(phone.app.getByText('has been deleted')).toBeVisible();
  await captureScreen(phone.app, 'editor-deleted');
});
