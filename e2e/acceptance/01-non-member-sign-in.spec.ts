import { expect, test } from '../support/fixtures';

test('an email without a membership is refused, and no registration is offered', async ({
  phone: { app },
}) => {
  await app
    .getByRole('textbox', { name: 'Work email' })
    .fill('nobody@example.com');
  await app.getByRole('button', { name: 'Send sign-in link' }).click();

  await expect(
    app.getByText('No company account found for this email'),
  ).toBeVisible();
  await expect(app.getByRole('button')).toHaveText(['Send sign-in link']);
  await expect(app.getByRole('link')).toHaveCount(0);
});
