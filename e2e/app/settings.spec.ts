import { getButton, getRow, getTextbox } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { dragBy } from '../support/pageActions';

test.beforeEach(async ({ phone, company }) => {
  await phone.signIn(company.member);
  await getButton(phone, 'Settings').click();
});

test('the emoji slider follows a drag', async ({ phone }) => {
  const slider = phone.app.getByRole('slider');

  await dragBy(slider, 140, 0);

  await expect(slider).toHaveAttribute('aria-valuetext', 'Many');
});

test('the emoji slider jumps to a tapped label', async ({ phone }) => {
  const slider = phone.app.getByRole('slider');

  await slider.getByText('None').click();

  await expect(slider).toHaveAttribute('aria-valuetext', 'None');
});

test('a language found by its own name reaches the user’s other device', async ({
  phone,
  secondPhone,
  company,
}) => {
  await getRow(phone, 'Output language').click();
  await phone.app.getByRole('searchbox').fill('francais');
  await phone.app.getByRole('radio', { name: 'French' }).click();

  await secondPhone.signIn(company.member);
  await getButton(secondPhone, 'Settings').click();

  await expect(getRow(secondPhone, 'Output language')).toContainText('French');
});

test('data deletion signs out and blocks the next sign-in', async ({
  phone,
  company,
}) => {
  await getButton(phone, 'Request data deletion').click();
  await getButton(phone, 'Delete my data').click();
  await expect(phone.app.getByText('Your data is being deleted')).toBeVisible();

  await getTextbox(phone, 'Work email').fill(company.member.email);
  await getButton(phone, 'Send sign-in link').click();

  await expect(phone.app.getByText('No company account found')).toBeVisible();
});
