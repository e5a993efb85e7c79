import {
  editMessage,
  getButton,
  getRow,
  openTab,
  submitCategoryName,
  waitForSheet,
} from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failCacheReads, suspendRequests } from '../support/pageActions';

const SYNC_URL = /\/sync(\?|$)/;
const REFUND_POLICY = { title: 'Refund policy', body: 'Returns take 30 days.' };

test('home before the first sync', async ({ phone, company }) => {
  const { app } = phone;
  await suspendRequests(phone, SYNC_URL);
  await phone.openLink(await phone.requestSignInLink(company.member));
  await getButton(phone, 'Skip').click();
  await expect(app.getByRole('progressbar')).toBeVisible();
  await captureScreen(app, 'home-loading');

  await phone.setOffline(true);
  await expect(app.getByText('Needs connection')).toBeVisible();
  await captureScreen(app, 'home-first-sync-offline');
});

test('home without templates', async ({ phone, company }) => {
  const { app } = phone;
  await phone.signIn(company.member);
  await captureScreen(app, 'home-empty');

  await openTab(phone, 'Company');
  await expect(app.getByText('your managers share')).toBeVisible();
  await captureScreen(app, 'home-company-empty');

  await openTab(phone, 'Favorites');
  await expect(app.getByText('No favorites yet')).toBeVisible();
  await captureScreen(app, 'home-favorites-empty');

  await openTab(phone, 'Personal');
  await getButton(phone, 'Manage categories').click();
  await waitForSheet(phone, 'Personal categories');
  await captureScreen(app, 'categories-empty');
});

test('long, Arabic and emoji text', async ({ phone, company, devApi }) => {
  await devApi.createTemplates(company.member, 'personal', [
    { title: 'تأخير الطلب', body: 'مرحباً {{الاسم}}، نعتذر عن تأخر طلبك 🙏' },
    {
      title: 'Warranty terms for overseas orders 📦 '.repeat(2).trim(),
      body: 'The warranty covers all parts and labor.'.repeat(100),
      shortcut: 'warranty-outside-european-union',
    },
    {
      title: 'Nested',
      body: 'Hello',
      category: 'Questions about warranty and repair work',
    },
  ]);
  await phone.signIn(company.member);
  await captureScreen(phone.app, 'home-long-text');

  await getRow(phone, 'Warranty').click();
  await expect(phone.app.getByText('4000/4000')).toBeVisible();
  await captureScreen(phone.app, 'editor-long-text');
});

test.describe('sample library', () => {
  test.use({ isSeeded: true });

  test.beforeEach(async ({ phone, company }) => {
    await phone.signIn(company.manager);
    await openTab(phone, 'Company');
  });

  test('tree, favorites and search', async ({ phone }) => {
    const { app } = phone;
    await getRow(phone, 'Orders').click();
    await getRow(phone, 'Shipping,').click();
    await app.getByRole('checkbox', { name: 'Late parcel' }).click();
    await phone.waitUntilSynced();
    await captureScreen(app, 'home-tree');

    await openTab(phone, 'Favorites');
    await expect(getRow(phone, 'Late parcel')).toBeVisible();
    await captureScreen(app, 'home-favorites');

    await openTab(phone, 'Company');
    await app.getByRole('searchbox').fill('refu');
    await expect(getRow(phone, 'Refund approved')).toBeVisible();
    await captureScreen(app, 'home-search');

    await app.getByRole('searchbox').fill('zeppelin');
    await expect(app.getByText('No matches')).toBeVisible();
    await captureScreen(app, 'home-no-results');
  });

  test('pending change', async ({ phone }) => {
    await phone.setOffline(true);
    await editMessage(phone, 'Ask for feedback', 'How did we do, {{name}}?');
    await expect(phone.app.getByText('1 change waiting')).toBeVisible();
    await captureScreen(phone.app, 'home-pending');
  });

  test('category manager', async ({ phone }) => {
    const { app } = phone;
    await getButton(phone, 'Manage categories').click();
    await waitForSheet(phone, 'Company categories');
    await captureScreen(app, 'categories');

    await getButton(phone, 'Options for Orders').click();
    await getButton(phone, 'Delete').click();
    await expect(app.getByText('Move or delete its templates')).toBeVisible();
    await captureScreen(app, 'categories-not-empty');

    await getButton(phone, 'Add subcategory to Orders').click();
    await submitCategoryName(phone, 'shipping');
    await expect(app.getByText('already here')).toBeVisible();
    await captureScreen(app, 'categories-duplicate-name');
  });
});

test('conflict toast', async ({ phone, secondPhone, company, devApi }) => {
  await devApi.createTemplates(company.manager, 'company', [REFUND_POLICY]);
  for (const device of [phone, secondPhone]) {
    await device.signIn(company.manager);
    await openTab(device, 'Company');
  }
  await phone.setOffline(true);
  await editMessage(phone, 'Refund policy', 'Returns take 14 days.');
  await editMessage(secondPhone, 'Refund policy', 'Returns take 60 days.');
  await expect(secondPhone.app.getByText('take 60 days')).toBeVisible();
  await secondPhone.waitUntilSynced();

  await phone.setOffline(false);

  await expect(phone.app.getByRole('status')).toContainText('Refund policy');
  await captureScreen(phone.app, 'home-conflict');
});

test('failed sync', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.page.route(SYNC_URL, route => route.fulfill({ status: 500 }));
  await phone.page.reload();
  await expect(phone.app.getByText('Can’t sync')).toBeVisible();
  await captureScreen(phone.app, 'home-sync-failed');
});

test('rejected change toast', async ({ phone, company, devApi }) => {
  await devApi.createTemplates(company.manager, 'company', [REFUND_POLICY]);
  await phone.signIn(company.manager);
  await phone.setOffline(true);
  await openTab(phone, 'Company');
  await editMessage(phone, 'Refund policy', 'Returns take 14 days.');
  await devApi.setRole(company.manager, 'member');

  await phone.setOffline(false);

  await expect(phone.app.getByRole('status')).toContainText('Refund policy');
  await captureScreen(phone.app, 'home-change-rejected');
});

test('recovery screen', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await phone.page.evaluate(() => {
    window.services.Skeleton = () => {
      throw new Error('Skeleton failed to render.');
    };
  });

  await openTab(phone, 'Company');

  await expect(getButton(phone, 'Start again')).toBeVisible();
  await captureScreen(phone.app, 'recovery');
});

test('unreadable cache', async ({ phone, company }) => {
  await phone.signIn(company.member);
  await failCacheReads(phone);

  await openTab(phone, 'Company');

  await expect(phone.app.getByText('Couldn’t load')).toBeVisible();
  await captureScreen(phone.app, 'home-error');
});
