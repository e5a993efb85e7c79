import { expect, test } from '../support/fixtures';
import { scrollToRow } from '../support/pageActions';
import {
  getListRow,
  getPanelInput,
  openPanel,
  typeShortcut,
} from '../support/panelActions';

test.use({ isSeeded: true });

test('inserts a 200-character template by its shortcut', async ({
  phone,
  company,
  devApi,
}) => {
  const body = 'We will ship a replacement today.\n\n- Keep the box\n'.repeat(
    4,
  );
  await devApi.createTemplates(company.manager, 'company', [
    { title: 'Replacement', body, shortcut: 'swap' },
  ]);
  await phone.signIn(company.member);
  const field = await phone.focusField();

  await typeShortcut(phone, 'swap');
  await getListRow(phone, 'Replacement').click();

  await expect(field).toHaveValue(body);
});

test('fills two fields, one typed and one pasted, in place of the shortcut', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await phone.setClipboard('NW-4821');
  const field = await phone.focusField();
  await typeShortcut(phone, 'late');
  await getListRow(phone, 'Late parcel').click();

  await expect(getPanelInput(phone, 'name')).toBeVisible();
  await phone.typeText('camille');
  await phone.getKeyboardButton('Next field').click();
  await phone.getKeyboardButton('Paste').click();
  await expect(field).toHaveValue('/late');
  await phone.getKeyboardButton('Insert').click();

  await expect(field).toHaveValue(
    "Hi Camille, I'm sorry that your parcel is late. I have asked the carrier " +
      'to trace order NW-4821, and I will write to you as soon as they answer, ' +
      `at the latest by tomorrow noon.\n\n${company.member.displayName}`,
  );
});

test('drills down three levels and inserts a template', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  const field = await openPanel(phone, 'Templates');

  for (const title of ['Orders', 'Shipping,', 'International', 'Countries']) {
    await getListRow(phone, title).click();
  }

  await expect(field).toHaveValue(/^We ship to the EU/);
});

test('searches with the keys, ignoring accents, and leaves the field alone', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  const field = await openPanel(phone, 'Templates');

  await getPanelInput(phone, 'Search templates').click();
  await phone.typeText('etiquette');

  await expect(getListRow(phone, 'Étiquette de retour')).toBeVisible();
  await expect(field).toHaveValue('');
});

test('shows a notice when a star cannot be saved', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await openPanel(phone, 'Templates');
  await getListRow(phone, 'Greetings').click();
  await phone.page.evaluate(() => {
    window.services.database.executeBatch = () =>
      Promise.reject(new Error('disk full'));
  });

  await phone.keyboard.getByLabel('Favorite: Anything else').click();

  await expect(phone.keyboard.getByRole('status')).toContainText('Couldn’t');
});

test('keeps a recently used template across a restart', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  const field = await openPanel(phone, 'Templates');
  await getListRow(phone, 'Greetings').click();
  await getListRow(phone, 'Anything else').click();
  await expect(field).toHaveValue(/^Is there anything else/);
  await phone.getKeyboardButton('Templates').click();
  await expect(phone.keyboard.getByText('Recently used')).toBeVisible();

  await phone.page.reload();
  await phone.waitUntilSynced();
  await openPanel(phone, 'Templates');

  await expect(getListRow(phone, 'Anything else')).toBeVisible();
});

test('draws only the first rows of a long category and loads more on scroll', async ({
  phone,
  company,
  devApi,
}) => {
  await devApi.createTemplates(
    company.member,
    'personal',
    Array.from({ length: 300 }, (_, index) => ({
      category: 'Archive',
      title: `Reply ${100 + index}`,
      body: 'Text',
    })),
  );
  await phone.signIn(company.member);
  await openPanel(phone, 'Templates');

  await getListRow(phone, 'Archive').click();
  await scrollToRow(
    getListRow(phone, 'Reply 100'),
    getListRow(phone, 'Reply 399'),
  );

  expect(await getListRow(phone, 'Reply').count()).toBeLessThan(150);
});
