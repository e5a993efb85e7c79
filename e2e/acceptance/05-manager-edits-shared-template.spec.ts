import { expect, test } from '../support/fixtures';

test('a manager’s edit appears on a member’s device', async ({
  phone: managerPhone,
  secondPhone: memberPhone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.manager, 'company', [
    { title: 'Refund policy', body: 'Returns take 30 days.' },
  ]);
  await memberPhone.signIn(company.member);
  await memberPhone.app.getByRole('tab', { name: 'Company' }).click();
  await expect(
    memberPhone.app.getByText('Returns take 30 days.'),
  ).toBeVisible();
  await managerPhone.signIn(company.manager);
  const { app } = managerPhone;

  await app.getByRole('tab', { name: 'Company' }).click();
  await app.getByRole('button', { name: /^Refund policy/ }).click();
  await app
    .getByRole('textbox', { name: 'Message' })
    .fill('Returns take 14 days.');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(
    memberPhone.app.getByText('Returns take 14 days.'),
  ).toBeVisible();
});
