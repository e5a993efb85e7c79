import { getButton, getTextbox } from '../support/appActions';
import { expect, test } from '../support/fixtures';

test('an email without a membership is refused, and no registration is offered', async ({
  phone,
}) => {
  const { app } = phone;
  await getTextbox(phone, 'Work email').fill('nobody@example.com');
  await getButton(phone, 'Send sign-in link').click();

  await expect(
    app.getByText('No company account found for this email'),
  ).toBeVisible();
  await expect(app.getByRole('button')).toHaveText(['Send sign-in link']);
  await expect(app.getByRole('link')).toHaveCount(0);
});
