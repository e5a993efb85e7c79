import { editMessage, openTab } from '../support/appActions';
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
  await openTab(memberPhone, 'Company');
  await expect(
    memberPhone.app.getByText('Returns take 30 days.'),
  ).toBeVisible();
  await managerPhone.signIn(company.manager);

  await openTab(managerPhone, 'Company');
  await editMessage(managerPhone, 'Refund policy', 'Returns take 14 days.');

  await expect(
    memberPhone.app.getByText('Returns take 14 days.'),
  ).toBeVisible();
});
