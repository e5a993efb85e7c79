import { UNCATEGORIZED_KEYS } from '../../../src/domain/treeRows';
import {
  loadFavoriteTemplates,
  loadRecentTemplates,
  loadTreeRows,
} from '../../../src/services/cache/templateQueries';
import {
  deleteTemplate,
  recordTemplateUse,
} from '../../../src/store/library/templateThunks';
import { createOfflineDevice, type TestDevice } from '../../support/TestDevice';

const FIRST_PAGE = { offset: 0, limit: 50 };
const ALL_KEYS = ['orders', 'shipping', UNCATEGORIZED_KEYS.personal];

const LIBRARY = {
  categories: [
    { id: 'orders', name: 'Orders' },
    { id: 'shipping', name: 'Shipping', parentId: 'orders' },
  ],
  templates: [
    { title: 'Tracking', categoryId: 'shipping' },
    { title: 'delay', categoryId: 'shipping' },
    { title: 'Cancelled', categoryId: 'orders' },
    { title: 'Thanks' },
    { title: 'Shared', scope: 'company' as const },
  ],
};

async function describeRows(
  device: TestDevice,
  expandedKeys: string[],
  page = FIRST_PAGE,
) {
  const rows = await device.read(({ cache }) =>
    loadTreeRows(cache, 'personal', expandedKeys, page),
  );
  return rows.map(
    row =>
      '-'.repeat(row.depth) +
      (row.type === 'template'
        ? row.template.title
        : `${row.category?.name ?? 'Uncategorized'} (${row.count})`),
  );
}

describe('the tree', () => {
  test('lists subcategories, then templates by title, with Uncategorized last', async () => {
    const device = await createOfflineDevice(LIBRARY);

    expect(await describeRows(device, ALL_KEYS)).toEqual([
      'Orders (3)',
      '-Shipping (2)',
      '--delay',
      '--Tracking',
      '-Cancelled',
      'Uncategorized (1)',
      '-Thanks',
    ]);
  });

  test('hides everything under a collapsed category', async () => {
    const device = await createOfflineDevice(LIBRARY);

    expect(await describeRows(device, ['shipping'])).toEqual([
      'Orders (3)',
      'Uncategorized (1)',
    ]);
  });

  test('has pages that start and end inside a category', async () => {
    const device = await createOfflineDevice(LIBRARY);

    expect(
      await describeRows(device, ALL_KEYS, { offset: 3, limit: 3 }),
    ).toEqual(['--Tracking', '-Cancelled', 'Uncategorized (1)']);
  });

  test('counts a moved template in its new category only', async () => {
    const device = await createOfflineDevice(LIBRARY);

    await device.editTemplate(await device.getTemplate('Thanks'), {
      categoryId: 'shipping',
    });

    expect(await describeRows(device, [])).toEqual(['Orders (4)']);
  });

  test('shows the records whose parent has not arrived yet', async () => {
    const device = await createOfflineDevice({
      categories: [{ name: 'Shipping', parentId: 'unknown' }],
      templates: [{ title: 'Delay', categoryId: 'unknown' }],
    });

    expect(await describeRows(device, ALL_KEYS)).toEqual([
      'Shipping (0)',
      'Uncategorized (1)',
      '-Delay',
    ]);
  });
});

test('a deleted template leaves the favorites', async () => {
  const device = await createOfflineDevice({
    templates: [
      { title: 'Delay', isFavorite: true },
      { title: 'Thanks', isFavorite: true },
      { title: 'Tracking' },
    ],
  });

  await device.dispatch(deleteTemplate(await device.getTemplate('Delay')));

  expect(
    await device.read(({ cache }) => loadFavoriteTemplates(cache, FIRST_PAGE)),
  ).toMatchObject([{ title: 'Thanks' }]);
});

test('recent templates are the last used ones that are not favorites', async () => {
  const device = await createOfflineDevice({
    templates: [{ id: 'a' }, { id: 'b' }, { id: 'c', isFavorite: true }],
  });

  for (const id of ['a', 'b', 'c', 'a']) {
    await device.dispatch(recordTemplateUse(id));
  }

  expect(
    await device.read(({ cache }) => loadRecentTemplates(cache)),
  ).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});
