import { expect, test } from '../support/fixtures';

test('AI, Voice and Paste are disabled in a password field', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);

  await phone.focusField('Password');

  await expect(phone.getKeyboardButton('Templates')).toBeEnabled();
  for (const name of ['Reply', 'Translate', 'Voice', 'Paste']) {
    await expect(phone.getKeyboardButton(name)).toBeDisabled();
  }
});
