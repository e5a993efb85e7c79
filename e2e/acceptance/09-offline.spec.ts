import { editMessage } from '../support/appActions';
import { expect, test } from '../support/fixtures';

test('the Reply panel needs a connection', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.focusField();
  // The preview loads the panels over the network; the phone has them in its bundle.
  await phone.getKeyboardButton('Templates').click();
  await expect(phone.keyboard.getByText('No templates yet')).toBeVisible();
  await phone.setOffline(true);

  await phone.getKeyboardButton('Reply').click();

  await expect(phone.keyboard.getByText('Needs connection')).toBeVisible();
  await expect(phone.getKeyboardButton('Generate')).toHaveCount(0);
});

test('an offline edit is pending, and syncs after reconnecting', async ({
  phone,
  secondPhone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Greeting', body: 'Hello!' },
  ]);
  await phone.signIn(company.member);
  await phone.setOffline(true);
  const { app } = phone;
  const pendingMark = app.getByRole('img', { name: 'Waiting to sync' });

  await editMessage(phone, 'Greeting', 'Good morning!');
  await expect(pendingMark).toBeVisible();
  await phone.setOffline(false);

  await expect(pendingMark).toBeHidden();
  await secondPhone.signIn(company.member);
  await expect(secondPhone.app.getByText('Good morning!')).toBeVisible();
});
