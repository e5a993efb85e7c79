import { expect, test } from '../support/fixtures';

test('typing, copying and opening panels send no text and read no clipboard', async ({
  phone,
  company,
}) => {
  const { page } = phone;
  const traffic: string[] = [];
  page.on('request', request =>
    traffic.push(`${request.url()} ${request.postData()}`),
  );
  page.on('websocket', socket =>
    socket.on('framesent', frame => traffic.push(String(frame.payload))),
  );
  await phone.signIn(company.member);

  const field = await phone.focusField();
  await phone.messagingApp
    .getByRole('button', { name: 'Copy message' })
    .click();
  await phone.typeText('confidential ');
  await expect(field).toHaveValue('Confidential ');
  for (const name of ['Reply', 'Translate', 'Voice']) {
    await phone.getKeyboardButton(name).click();
  }
  await expect(phone.getKeyboardButton('Record')).toBeVisible();

  expect(traffic).toContainEqual(expect.stringContaining('/sync'));
  expect(
    traffic.filter(entry => /\/ai\/(?!mode)|confidential|parcel/i.test(entry)),
  ).toEqual([]);
  expect(await page.evaluate(() => window.services.clipboard.readCount)).toBe(
    0,
  );
});
