import { getButton, submitCategoryName } from '../support/appActions';
import { expect, test } from '../support/fixtures';

test('categories nest three levels deep, and no fourth is offered', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await getButton(phone, 'Manage categories').click();

  for (const [buttonName, name] of [
    ['Add category', 'A'],
    ['Add subcategory to A', 'B'],
    ['Add subcategory to B', 'C'],
  ]) {
    await getButton(phone, buttonName).click();
    await submitCategoryName(phone, name);
    await expect(getButton(phone, `Options for ${name}`)).toBeVisible();
  }

  await expect(getButton(phone, /^Add subcategory/)).toHaveCount(2);
  await expect(getButton(phone, 'Add subcategory to C')).toHaveCount(0);
});
