import { expect, test } from '../support/fixtures';
import { chooseOption, openPanel, pasteText } from '../support/panelActions';

test.beforeEach(({ phone, company }) => phone.signIn(company.member));

test('replaces the field with its translation, and undoes that', async ({
  phone,
}) => {
  const field = await phone.focusField();
  await field.fill('Your parcel left today.');
  await phone.getKeyboardButton('Translate').click();

  await chooseOption(phone, 'Language', 'French');
  await phone.getKeyboardButton('Translate into French').click();
  await phone.getKeyboardButton('Replace text').click();
  await expect(field).toHaveValue('Traduction : Your parcel left today.');

  await phone.getKeyboardButton('Undo').click();
  await expect(field).toHaveValue('Your parcel left today.');
});

test('keeps a placeholder in the translation and asks for it on Insert', async ({
  phone,
}) => {
  const field = await openPanel(phone, 'Translate');
  await pasteText(phone, 'Hi {{name}}');

  await chooseOption(phone, 'Language', 'German');
  await phone.getKeyboardButton('Translate into German').click();
  await expect(
    phone.keyboard.getByRole('group', { name: 'Translation' }),
  ).toContainText('Hi {{name}}');

  await phone.getKeyboardButton('Insert').click();
  await expect(phone.keyboard.getByText('1 of 1')).toBeVisible();
  await phone.typeText('ana');
  await phone.getKeyboardButton('Insert').click();
  await expect(field).toHaveValue('Übersetzung: Hi Ana');
});
