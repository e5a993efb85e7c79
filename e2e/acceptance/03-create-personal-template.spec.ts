import { expect, test } from '../support/fixtures';

const BODY = 'Hello,\n\nYour order is running late. Sorry for the wait!';

test.beforeEach(async ({ phone, company, devApi }) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Greeting', body: 'Hello!', category: 'A' },
  ]);
  await phone.signIn(company.member);
  const { app } = phone;
  await app.getByRole('button', { name: 'New template' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill('Delay notice');
  await app.getByRole('textbox', { name: 'Message' }).fill(BODY);
  await app.getByRole('button', { name: /^Category/ }).click();
  await app.getByRole('radio', { name: 'A', exact: true }).click();
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(
    app.getByRole('button', { name: /^Delay notice/ }),
  ).toBeVisible();
  await phone.page.reload();
});

test('a new template is under Personal > A after a restart', async ({
  phone: { app },
}) => {
  const template = app.getByRole('button', { name: /^Delay notice/ });
  await expect(template).toBeVisible();

  await app.getByRole('button', { name: 'A, 2 templates' }).click();

  await expect(template).toBeHidden();
});

test('the keyboard inserts the new template after a restart', async ({
  phone,
}) => {
  const field = await phone.focusField();
  await phone.getKeyboardButton('Templates').click();
  await phone.getKeyboardButton('A, 2 templates').click();
  await phone.keyboard.getByRole('button', { name: /^Delay notice/ }).click();

  await expect(field).toHaveValue(BODY);
});
