import {
  getButton,
  getRow,
  getTextbox,
  holdRequests,
  openTab,
  waitForSheet,
} from '../app/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('home before the first sync', async ({ phone, company }) => {
  const { app } = phone;
  await holdRequests(phone, /\/sync(\?|$)/);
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
    await getRow(phone, 'Ask for feedback').click();
    await getTextbox(phone, 'Message').fill('How did we do, {{name}}?');
    await getButton(phone, 'Save').click();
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
    await getTextbox(phone, 'Category name').fill('shipping');
    await getButton(phone, 'Add').click();
    await expect(app.getByText('already here')).toBeVisible();
    await captureScreen(app, 'categories-duplicate-name');
  });
});

test('conflict toast', async ({ phone, company, devApi }) => {
  await devApi.createTemplates(company.manager, 'company', [
    { title: 'Refund policy', body: 'Returns take 30 days.' },
  ]);
  await phone.signIn(company.manager);
  await phone.setOffline(true);
  await openTab(phone, 'Company');
  await getRow(phone, 'Refund policy').click();
  await getTextbox(phone, 'Message').fill('Returns take 14 days.');
  await getButton(phone, 'Save').click();
  await devApi.setRole(company.manager, 'member');

  await phone.setOffline(false);

  await expect(phone.app.getByRole('status')).toContainText('Refund policy');
  await captureScreen(phone.app, 'home-conflict');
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
  await phone.page.evaluate(() => {
    window.services.database.query = () =>
      Promise.reject(new Error('disk I/O error'));
  });

  await openTab(phone, 'Company');

  await expect(phone.app.getByText('Couldn’t load')).toBeVisible();
  await captureScreen(phone.app, 'home-error');
});
