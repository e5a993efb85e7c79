import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failCacheReads } from '../support/pageActions';
import { getListRow, getPanelInput, openPanel } from '../support/panelActions';

test('templates panel without templates', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await openPanel(phone, 'Templates');

  await expect(phone.keyboard.getByText('No templates yet')).toBeVisible();
  await captureScreen(phone.messagingApp, 'panel-templates-empty');
});

test('templates panel with an unreadable cache', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await failCacheReads(phone);
  await openPanel(phone, 'Templates');

  await expect(phone.getKeyboardButton('Try again')).toBeVisible();
  await captureScreen(phone.messagingApp, 'panel-templates-error');
});

test('templates panel and fill-in step with long and Arabic text', async ({
  phone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'تأخير الطلب', body: 'مرحباً {{الاسم}}، نعتذر عن تأخر طلبك 🙏' },
    {
      title: 'Warranty terms for orders from outside the EU '
        .repeat(2)
        .slice(0, 80),
      body: `${'The warranty covers parts and labor. '.repeat(100)}Your case is {{reference number of the warranty claim|not assigned yet}}. Thank you.`,
      shortcut: 'warranty-outside-european-union',
    },
  ]);
  await phone.signIn(company.member);
  await openPanel(phone, 'Templates');

  await getListRow(phone, 'Uncategorized').click();
  await expect(getListRow(phone, 'Warranty')).toBeVisible();
  await captureScreen(phone.messagingApp, 'panel-templates-long-text');

  await getListRow(phone, 'Warranty').click();
  await expect(
    phone.keyboard.getByText('not assigned yet').first(),
  ).toBeInViewport();
  await captureScreen(phone.messagingApp, 'panel-fill-in-long-text');

  await phone.getKeyboardButton('Back').click();
  await getListRow(phone, 'تأخير').click();
  await expect(getPanelInput(phone, 'الاسم')).toBeVisible();
  await captureScreen(phone.messagingApp, 'panel-fill-in-arabic');
});

test.describe('with the sample library', () => {
  test.use({ isSeeded: true });

  test.beforeEach(async ({ phone, company }) => {
    await phone.signIn(company.member);
    await openPanel(phone, 'Templates');
  });

  test('templates panel', async ({ phone }) => {
    await getListRow(phone, 'Orders').click();
    await getListRow(phone, 'Shipping,').click();
    await expect(getListRow(phone, 'International')).toBeVisible();
    await captureScreen(phone.messagingApp, 'panel-templates-category');

    await phone.keyboard.getByLabel('Favorite: Tracking link').click();
    await phone.keyboard.getByLabel('Favorite: Late parcel').click();
    await phone.getKeyboardButton('Back').click();
    await phone.getKeyboardButton('Back').click();
    await expect(getListRow(phone, 'Late parcel')).toBeVisible();
    await captureScreen(phone.messagingApp, 'panel-templates');
  });

  test('template search', async ({ phone }) => {
    await getPanelInput(phone, 'Search templates').click();
    await phone.typeText('refu');
    await expect(getListRow(phone, 'Refund approved')).toBeVisible();
    await captureScreen(phone.messagingApp, 'panel-templates-search');
  });

  test('template search without results', async ({ phone }) => {
    await getPanelInput(phone, 'Search templates').click();
    await phone.typeText('zebra');
    await expect(phone.keyboard.getByText('No matches')).toBeVisible();
    await captureScreen(phone.messagingApp, 'panel-templates-no-results');
  });

  test('fill-in step', async ({ phone }) => {
    await getListRow(phone, 'Billing').click();
    await getListRow(phone, 'Payment reminder').click();
    await expect(getPanelInput(phone, 'name')).toBeVisible();
    await phone.typeText('camille');
    await phone.getKeyboardButton('Next field').click();

    await expect(phone.keyboard.getByText('2 of 3')).toBeVisible();
    await captureScreen(phone.messagingApp, 'panel-fill-in');
  });
});
