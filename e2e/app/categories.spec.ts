import {
  closeSheet,
  getButton,
  getRow,
  getTextbox,
  submitCategoryName,
  waitForSheet,
} from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { dragBy, getCenter, startDrag } from '../support/pageActions';
import type { Phone } from '../support/Phone';

const ROW_HEIGHT = 49;
const SHEET_BOTTOM_PADDING = 16;

function listCategoryNames({ app }: Phone) {
  return app
    .getByRole('button', { name: /^Options for/ })
    .evaluateAll(buttons =>
      buttons.map(button => button.ariaLabel!.replace('Options for ', '')),
    );
}

async function openManager(phone: Phone) {
  await getButton(phone, 'Manage categories').click();
  await waitForSheet(phone, 'Personal categories');
}

test.beforeEach(async ({ phone, company, devApi }) => {
  await devApi.createTemplates(
    company.member,
    'personal',
    ['Orders > Shipping', 'Orders > Returns', 'Billing'].map(category => ({
      title: category,
      body: 'Text',
      category,
    })),
  );
  await phone.signIn(company.member);
  await openManager(phone);
});

test('a dragged category moves with its subcategories and stays there after a restart', async ({
  phone,
}) => {
  const expected = ['Billing', 'Orders', 'Shipping', 'Returns'];

  await dragBy(phone.app.getByTestId('Drag Orders'), 0, ROW_HEIGHT);
  await expect.poll(() => listCategoryNames(phone)).toEqual(expected);
  await closeSheet(phone);
  await phone.waitUntilSynced();
  await phone.page.reload();
  await openManager(phone);

  await expect.poll(() => listCategoryNames(phone)).toEqual(expected);
});

test('a drag past the last sibling keeps the category in its parent', async ({
  phone,
}) => {
  await dragBy(phone.app.getByTestId('Drag Shipping'), 0, 3 * ROW_HEIGHT);

  await expect
    .poll(() => listCategoryNames(phone))
    .toEqual(['Orders', 'Returns', 'Shipping', 'Billing']);
});

test.describe('in a list longer than the sheet', () => {
  test.beforeEach(async ({ phone, company, devApi }) => {
    const templates = Array.from({ length: 25 }, (_, index) => ({
      title: 'Reply',
      body: 'Text',
      category: `Topic ${index}`,
    }));
    await devApi.createTemplates(company.member, 'personal', templates);
    await phone.page.reload();
    await expect(getRow(phone, 'Topic 0')).toBeVisible();
    await openManager(phone);
  });

  test('a drag to the bottom edge scrolls', async ({ phone }) => {
    const handle = phone.app.getByTestId('Drag Orders');
    const start = await getCenter(handle);
    const end = await getCenter(getButton(phone, 'Add category'));

    await startDrag(handle, 0, end.y - start.y);
    await expect(getButton(phone, 'Options for Topic 24')).toBeInViewport({
      ratio: 1,
    });
    await phone.page.mouse.up();

    await expect
      .poll(async () => (await listCategoryNames(phone)).slice(-3))
      .toEqual(['Orders', 'Shipping', 'Returns']);
  });

  test('the menu of the last row scrolls into view', async ({ phone }) => {
    await getButton(phone, 'Options for Topic 24').click();

    await expect(getButton(phone, 'Rename')).toBeInViewport({ ratio: 0.99 });
  });
});

test('a renamed category has its new name on Home', async ({ phone }) => {
  await getButton(phone, 'Options for Billing').click();
  await getButton(phone, 'Rename').click();
  await submitCategoryName(phone, 'Invoices', 'Save');
  await getButton(phone, 'Done').click();

  await expect(getButton(phone, 'Invoices, 1 template')).toBeVisible();
});

test('a tap on the backdrop closes the sheet', async ({ phone }) => {
  await getButton(phone, 'Close').click({ position: { x: 100, y: 20 } });

  await expect(phone.app.getByRole('dialog')).toBeHidden();
});

test('the sheet stays at the bottom while the system keyboard resizes the app', async ({
  phone,
}) => {
  await getButton(phone, 'Add category').click();
  await expect(getTextbox(phone, 'Category name')).toBeFocused();
  const addButton = getButton(phone, 'Add');

  for (const keyboardHeight of [0, 500, 300, 520, 0]) {
    await phone.app.evaluate((frame, height) => {
      frame.style.height = `${800 - height}px`;
    }, keyboardHeight);
    const frame = (await phone.app.boundingBox())!;
    const expectedBottom = frame.y + frame.height - SHEET_BOTTOM_PADDING;

    await expect
      .poll(async () => {
        const { y, height } = (await addButton.boundingBox())!;
        return y + height;
      })
      .toBeCloseTo(expectedBottom, 0);
  }
});
