import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  findButton,
  pressButton,
  pressTab,
  renderApp,
} from './support/renderApp';

const POLICY = { scope: 'company', title: 'Refund policy' } as const;

test('a category row expands to show its templates', async () => {
  await renderApp({
    categories: [{ id: 'orders', name: 'Orders' }],
    templates: [{ title: 'Delay notice', categoryId: 'orders' }],
  });

  await pressButton('Orders, 1 template');

  expect(await findButton(/^Delay notice/)).toBeOnTheScreen();
});

test('a member cannot add templates or categories on the Company tab', async () => {
  await renderApp({ role: 'member', templates: [POLICY] });

  await pressTab('Company');
  await findButton(/^Refund policy/);

  expect(
    screen.queryByRole('button', { name: /New template|Manage categories/ }),
  ).toBeNull();
});

test('a manager has New template on the Company tab', async () => {
  await renderApp({ role: 'manager', templates: [POLICY] });

  await pressTab('Company');
  await findButton(/^Refund policy/);

  expect(await findButton('New template')).toBeOnTheScreen();
});

test('a member’s empty Company tab offers no Create button', async () => {
  await renderApp({ role: 'member' });

  await pressTab('Company');
  await screen.findByText('No templates yet');

  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
});

test('a starred template is listed under Favorites', async () => {
  await renderApp({ templates: [{ title: 'Delay notice' }] });

  await userEvent.press(await screen.findByRole('checkbox'));
  await pressTab('Favorites');

  expect(await findButton(/^Delay notice/)).toBeOnTheScreen();
});

test('search lists only the matches of the selected tab', async () => {
  await renderApp({
    templates: [POLICY, { title: 'Refund sent' }, { title: 'Greeting' }],
  });

  fireEvent.changeText(screen.getByRole('searchbox'), 'refund');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  expect(await findButton(/^Refund sent/)).toBeOnTheScreen();
});

test('a search without matches offers the other library', async () => {
  await renderApp({ templates: [POLICY] });
  fireEvent.changeText(screen.getByRole('searchbox'), 'refund');

  await pressButton('Search Company');

  expect(await findButton(/^Refund policy/)).toBeOnTheScreen();
});

test('the status line counts the changes that wait for a connection', async () => {
  await renderApp({ templates: [{ title: 'Delay notice' }] });

  await userEvent.press(await screen.findByRole('checkbox'));

  expect(
    await screen.findByText('Northwind · 1 change waiting'),
  ).toBeOnTheScreen();
});

test('a star that cannot be saved raises a toast', async () => {
  const { services } = await renderApp({ templates: [{ title: 'Greeting' }] });
  const star = await screen.findByRole('checkbox');
  jest
    .spyOn(services.database, 'executeBatch')
    .mockRejectedValue(new Error('disk full'));

  await userEvent.press(star);

  expect(await screen.findByRole('status')).toHaveTextContent(/Couldn’t/);
});
