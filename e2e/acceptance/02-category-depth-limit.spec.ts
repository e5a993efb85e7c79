import { expect, test } from '../support/fixtures';

test('categories nest three levels deep, and no fourth is offered', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await phone.app.getByRole('button', { name: 'Manage categories' }).click();
  const sheet = phone.app.getByRole('dialog', { name: 'Personal categories' });

  for (const [buttonName, name] of [
    ['Add category', 'A'],
    ['Add subcategory to A', 'B'],
    ['Add subcategory to B', 'C'],
  ]) {
    await sheet.getByRole('button', { name: buttonName }).click();
    await phone.app.getByRole('textbox', { name: 'Category name' }).fill(name);
    await phone.app.getByRole('button', { name: 'Add', exact: true }).click();
    await expect(
      sheet.getByRole('button', { name: `Options for ${name}` }),
    ).toBeVisible();
  }

  await expect(
    sheet.getByRole('button', { name: /^Add subcategory/ }),
  ).toHaveCount(2);
  await expect(
    sheet.getByRole('button', { name: 'Add subcategory to C' }),
  ).toHaveCount(0);
});
