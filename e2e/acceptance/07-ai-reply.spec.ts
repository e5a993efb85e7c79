import { expect, test } from '../support/fixtures';

test('a formal French reply without emoji is generated and inserted', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await phone.setClipboard('Where is my order 4821?');
  const field = await phone.focusField();
  const { keyboard } = phone;

  await phone.getKeyboardButton('Reply').click();
  await keyboard.getByRole('button', { name: /^Paste into/ }).click();
  for (const [chipName, optionName] of [
    [/^Tone/, /^Formal/],
    [/^Language/, /^French/],
    [/^Emoji range/, /^None/],
  ]) {
    await keyboard.getByRole('button', { name: chipName }).click();
    await keyboard.getByRole('radio', { name: optionName }).click();
  }
  await phone.getKeyboardButton('Generate').click();

  const drafts = keyboard.getByRole('group', { name: 'Drafts' });
  await expect(drafts).toContainText('Bonjour, nous vous remercions');
  await expect(drafts).not.toContainText(/\p{Extended_Pictographic}/u);
  const firstDraft = drafts.getByRole('button').first();
  const draftText = await firstDraft.innerText();
  await firstDraft.click();
  await expect(field).toHaveValue(draftText);
});
