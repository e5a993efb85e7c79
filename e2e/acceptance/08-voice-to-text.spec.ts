import { expect, test } from '../support/fixtures';
import { openPanel, recordSpeech } from '../support/panelActions';

test('a transcript is edited and then inserted', async ({ phone, company }) => {
  await phone.signIn(company.member);
  const field = await openPanel(phone, 'Voice');

  await recordSpeech(phone);
  await expect(phone.keyboard.getByLabel('Transcript')).toContainText(
    'See you tomorrow',
  );
  await phone.typeText(' at ten');
  await expect(field).toHaveValue('');
  await phone.getKeyboardButton('Insert').click();

  await expect(field).toHaveValue('See you tomorrow at ten');
});
