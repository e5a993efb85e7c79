import { randomUUID } from 'node:crypto';
import { getRow, openTab } from '../support/appActions';
import { expect, test } from '../support/fixtures';

const TEMPLATE = { title: 'Refund policy', body: 'Returns are free.' };

test('a member opens a company template read-only', async ({
  phone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.manager, 'company', [TEMPLATE]);
  await phone.signIn(company.member);
  const { app } = phone;

  await openTab(phone, 'Company');
  await getRow(phone, 'Refund policy').click();

  await expect(
    app.getByRole('heading', { name: 'Company template' }),
  ).toBeVisible();
  await expect(app.getByRole('textbox')).toHaveCount(0);
  await expect(
    app.getByRole('button', { name: /Edit|Save|Delete/ }),
  ).toHaveCount(0);
});

test('a member’s direct write to a company template returns 403', async ({
  request,
  company,
  devApi,
}) => {
  const [id] = await devApi.createTemplates(company.manager, 'company', [
    TEMPLATE,
  ]);
  const change = {
    kind: 'template.delete',
    changeId: randomUUID(),
    id,
    baseUpdatedAt: null,
    updatedAt: new Date().toISOString(),
  };

  const response = await request.post('/sync', {
    headers: { Authorization: `Bearer ${company.member.sessionToken}` },
    data: { changes: [change] },
  });

  expect(response.status()).toBe(403);
});
