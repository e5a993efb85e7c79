import { expect, test } from '../support/fixtures';
import { chooseOption, getDrafts, openPanel } from '../support/panelActions';

test('a formal French reply without emoji is generated and inserted', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await phone.setClipboard('Where is my order 4821?');
  const field = await openPanel(phone, 'Reply');
  const { keyboard } = phone;

  await keyboard.getByRole('button', { name: /^Paste into/ }).click();
  await chooseOption(phone, 'Tone', 'Formal');
  await chooseOption(phone, 'Language', 'French');
  await chooseOption(phone, 'Emoji range', 'None');
  await phone.getKeyboardButton('Generate').click();

  const drafts = keyboard.getByRole('group', { name: 'Drafts' });
  await expect(drafts).toContainText('Bonjour, nous vous remercions');
  await expect(drafts).not.toContainText(/\p{Extended_Pictographic}/u);
  const firstDraft = getDrafts(phone).first();
  const draftText = await firstDraft.innerText();
  await firstDraft.click();
  await expect(field).toHaveValue(draftText);
});
