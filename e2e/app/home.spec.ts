import { getButton, getRow } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { scrollToRow } from '../support/pageActions';

test.beforeEach(async ({ phone, company, devApi }) => {
  const templates = Array.from({ length: 300 }, (_, index) => ({
    title: `Reply ${String(index).padStart(3, '0')}`,
    body: 'Text',
  }));
  await devApi.createTemplates(company.member, 'personal', templates);
  await phone.signIn(company.member);
});

test('a long list loads to its end while only the visible rows are mounted', async ({
  phone,
}) => {
  await scrollToRow(getRow(phone, 'Reply 002'), getRow(phone, 'Reply 299'));

  expect(await phone.app.getByRole('checkbox').count()).toBeLessThan(60);
});

test('the list keeps its position while a template is open', async ({
  phone,
}) => {
  await scrollToRow(getRow(phone, 'Reply 002'), getRow(phone, 'Reply 299'));
  await getRow(phone, 'Reply 299').click();

  await getButton(phone, 'Cancel').click();

  await expect(getRow(phone, 'Reply 299')).toBeInViewport();
});
