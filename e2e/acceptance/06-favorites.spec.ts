import { expect, test } from '../support/fixtures';
import { openPanel } from '../support/panelActions';

test('a starred template is listed first in the keyboard, under Favorites', async ({
  phone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'Apology', body: 'Sorry about that.' },
    { title: 'Welcome', body: 'Hello there.' },
  ]);
  await phone.signIn(company.member);

  await phone.app.getByRole('checkbox', { name: 'Favorite: Welcome' }).click();
  await openPanel(phone, 'Templates');

  await expect(phone.keyboard.getByRole('heading').first()).toHaveText(
    'Favorites',
  );
  await expect(
    phone.keyboard.getByRole('checkbox').first(),
  ).toHaveAccessibleName('Favorite: Welcome');
});
