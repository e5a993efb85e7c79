import { expect, test } from '../support/fixtures';
import { getRow } from './appActions';

test('a long list loads to its end while only the visible rows are mounted', async ({
  phone,
  company,
  devApi,
}) => {
  const templates = Array.from({ length: 300 }, (_, index) => ({
    title: `Reply ${String(index).padStart(3, '0')}`,
    body: 'Text',
  }));
  await devApi.createTemplates(company.member, 'personal', templates);
  await phone.signIn(company.member);
  await getRow(phone, 'Reply 002').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(getRow(phone, 'Reply 299')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await phone.app.getByRole('checkbox').count()).toBeLessThan(60);
});
