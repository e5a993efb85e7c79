import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../screens/support/renderApp';

async function openManager() {
  await renderApp({
    categories: [{ id: 'orders', name: 'Orders' }, { name: 'Billing' }],
    templates: [{ categoryId: 'orders' }],
  });
  await pressButton('Manage categories');
}

async function expectCategoryNames(names: string[]) {
  await waitFor(() =>
    expect(
      screen
        .getAllByLabelText(/^Options for/)
        .map(button => button.props.accessibilityLabel),
    ).toEqual(names.map(name => `Options for ${name}`)),
  );
}

test('Move down reorders without a drag', async () => {
  await openManager();
  await pressButton('Options for Orders');

  await pressButton('Move down');

  await expectCategoryNames(['Billing', 'Orders']);
});

test('Move up is disabled for the first category', async () => {
  await openManager();

  await pressButton('Options for Orders');

  expect(screen.getByLabelText('Move up')).toBeDisabled();
});

test('an empty category is deleted', async () => {
  await openManager();
  await pressButton('Options for Billing');

  await pressButton('Delete');

  await expectCategoryNames(['Orders']);
});

test('a category with a template is not deleted, and the sheet says why', async () => {
  await openManager();
  await pressButton('Options for Orders');

  await pressButton('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Move or delete its templates first',
  );
});

test('a duplicate name stays in the field with its error', async () => {
  await openManager();
  await pressButton('Add category');
  fireEvent.changeText(screen.getByLabelText('Category name'), 'ORDERS');

  await pressButton('Add');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already here/);
  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('ORDERS');
});
