/** @jest-environment node */
import {
  deleteCategory,
  renameCategory,
  reorderCategories,
} from '../../../src/store/library/categoryThunks';
import { deleteTemplate } from '../../../src/store/library/templateThunks';
import { setUpServer } from '../../support/testServer';

const server = setUpServer();

/** Both devices are offline afterwards, and have the template "Delay". */
async function startWithSharedTemplate() {
  const { manager, member } = server.company;
  await server.devApi.setRole(member, 'manager');
  await server.devApi.createTemplates(manager, 'company', [
    { title: 'Delay', body: 'Original' },
  ]);
  const first = await server.startDevice(manager);
  const second = await server.startDevice(member);
  first.goOffline();
  second.goOffline();
  return { first, second, template: await first.getTemplate('Delay') };
}

function waitForNextMillisecond() {
  return new Promise(resolve => setTimeout(resolve, 2));
}

const COPY = { scope: 'personal', title: 'Delay (conflicted copy)' };

test('the later edit wins, and the earlier text becomes a copy of its author', async () => {
  const { first, second, template } = await startWithSharedTemplate();
  await first.editTemplate(template, { body: 'Earlier' });
  await waitForNextMillisecond();
  await second.editTemplate(template, { body: 'Later' });

  await second.sync();
  await first.sync();

  expect(await first.listTexts()).toEqual([
    { scope: 'company', title: 'Delay', body: 'Later' },
    { ...COPY, body: 'Earlier' },
  ]);
  expect(first.state.notices).toMatchObject([
    { title: 'Someone else also changed “Delay”' },
  ]);
});

test('a conflict on a personal template raises no notice', async () => {
  const [first, second] = await server.startDevicePair();
  await first.createTemplate({ title: 'Delay' });
  await first.sync();
  await second.sync();
  const template = await second.getTemplate('Delay');
  await first.editTemplate(template, { body: 'From the first device' });
  await first.sync();

  await second.editTemplate(template, { body: 'From the second device' });
  await second.sync();

  expect(await second.listTexts()).toContainEqual(
    expect.objectContaining(COPY),
  );
  expect(second.state.notices).toEqual([]);
});

test('an editor that was open during a sync keeps the text that it never showed', async () => {
  const { first, second, template } = await startWithSharedTemplate();
  await second.editTemplate(template, { body: 'Unseen' });
  await second.sync();
  await first.sync();

  await first.editTemplate(template, { body: 'From the open editor' });
  await first.sync();
  await second.sync();

  expect(await second.listTexts()).toEqual([
    { scope: 'company', title: 'Delay', body: 'From the open editor' },
    { ...COPY, body: 'Unseen' },
  ]);
});

test('an edit after a lost response keeps the text that arrived in between', async () => {
  const { first, second, template } = await startWithSharedTemplate();
  first.proxy.dropPushResponses();
  await first.editTemplate(template, { body: 'First' });
  await first.sync();
  first.goOffline();
  await second.sync();
  await second.editTemplate(await second.getTemplate('Delay'), {
    body: 'Unseen',
  });
  await second.sync();
  await first.editTemplate(await first.getTemplate('Delay'), { body: 'Last' });
  first.proxy.interceptor = null;

  await first.sync();
  await second.sync();

  expect(await second.listTexts()).toEqual([
    { scope: 'company', title: 'Delay', body: 'Last' },
    { ...COPY, body: 'Unseen' },
  ]);
});

test('an unchanged form does not undo what a sync brought', async () => {
  const { first, second, template } = await startWithSharedTemplate();
  await second.editTemplate(template, { body: 'Newer' });
  await second.sync();
  await first.sync();

  await first.editTemplate(template, {});

  expect((await first.getTemplate('Delay')).body).toBe('Newer');
});

test('a deletion that loses to a later edit brings the template back', async () => {
  const { first, second, template } = await startWithSharedTemplate();
  await first.dispatch(deleteTemplate(template));
  await waitForNextMillisecond();
  await second.editTemplate(template, { body: 'Later' });

  await second.sync();
  await first.sync();

  expect((await first.getTemplate('Delay')).body).toBe('Later');
});

test('a demoted manager keeps the personal edit and a copy of the company edit', async () => {
  const { first, template } = await startWithSharedTemplate();
  await first.editTemplate(template, { body: 'Company edit' });
  await first.createTemplate({ title: 'Mine', body: 'Personal edit' });
  await server.devApi.setRole(server.company.manager, 'member');

  await first.sync();

  const other = await server.startDevice(server.company.manager);
  expect(await other.listTexts()).toEqual([
    { scope: 'company', title: 'Delay', body: 'Original' },
    { ...COPY, body: 'Company edit' },
    { scope: 'personal', title: 'Mine', body: 'Personal edit' },
  ]);
  expect(await first.listTexts()).toEqual(await other.listTexts());
  expect(first.state.session.account?.role).toBe('member');
  expect(first.state.notices).toMatchObject([{ kind: 'error' }]);
});

test('a category deleted offline returns when it has gained a template', async () => {
  const [first, second] = await server.startDevicePair();
  const category = await first.createCategory('Orders');
  await first.sync();
  await second.sync();
  first.goOffline();
  await first.dispatch(deleteCategory(category));
  await second.createTemplate({ title: 'Delay', categoryId: category.id });
  await second.sync();

  await first.sync();

  expect(await first.listCategories()).toMatchObject([
    { name: 'Orders', templateCount: 1 },
  ]);
  expect(first.state.notices).toMatchObject([
    { message: 'It isn’t empty any more, so it was kept.' },
  ]);
});

test('an offline reorder and a rename elsewhere both hold', async () => {
  const [first, second] = await server.startDevicePair();
  const orders = await first.createCategory('Orders');
  const billing = await first.createCategory('Billing');
  await first.sync();
  await second.sync();
  first.goOffline();
  await first.dispatch(reorderCategories([billing, orders]));
  await second.dispatch(renameCategory(orders, 'Shipping'));
  await second.sync();

  await first.sync();
  await second.sync();

  expect(await first.listCategoryPaths()).toEqual(['Billing', 'Shipping']);
  expect(await second.listCategoryPaths()).toEqual(['Billing', 'Shipping']);
});
