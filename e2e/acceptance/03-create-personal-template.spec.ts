import {
  chooseAppOption,
  getButton,
  getRow,
  getTextbox,
} from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { getListRow, openPanel } from '../support/panelActions';

const BODY = 'Hello,\n\nYour order is running late. Sorry for the wait!';

test.beforeEach(async ({ phone, company, devApi }) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Greeting', body: 'Hello!', category: 'A' },
  ]);
  await phone.signIn(company.member);
  await getButton(phone, 'New template').click();
  await getTextbox(phone, 'Title').fill('Delay notice');
  await getTextbox(phone, 'Message').fill(BODY);
  await chooseAppOption(phone, 'Category', /^A$/);
  await getButton(phone, 'Save').click();
  await expect(getRow(phone, 'Delay notice')).toBeVisible();
  await phone.page.reload();
});

test('a new template is under Personal > A after a restart', async ({
  phone,
}) => {
  const template = getRow(phone, 'Delay notice');
  await expect(template).toBeVisible();

  await getButton(phone, 'A, 2 templates').click();

  await expect(template).toBeHidden();
});

test('the keyboard inserts the new template after a restart', async ({
  phone,
}) => {
  const field = await openPanel(phone, 'Templates');
  await phone.getKeyboardButton('A, 2 templates').click();
  await getListRow(phone, 'Delay notice').click();

  await expect(field).toHaveValue(BODY);
});
