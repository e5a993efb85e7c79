import { expect, test } from '../support/fixtures';

test('a transcript is edited and then inserted', async ({ phone, company }) => {
  await phone.signIn(company.member);
  const field = await phone.focusField();

  await phone.getKeyboardButton('Voice').click();
  await phone.getKeyboardButton('Record').click({ delay: 1500 });
  await expect(phone.keyboard.getByLabel('Transcript')).toContainText(
    'See you tomorrow',
  );
  await phone.typeText(' at ten');
  await expect(field).toHaveValue('');
  await phone.getKeyboardButton('Insert').click();

  await expect(field).toHaveValue('See you tomorrow at ten');
});
