import { countPendingRecords } from '../../../src/services/sync/changeQueue';
import {
  addCategory,
  deleteCategory,
  renameCategory,
} from '../../../src/store/library/categoryThunks';
import {
  copyTemplate,
  deleteTemplate,
} from '../../../src/store/library/templateThunks';
import { createOfflineDevice } from '../../support/TestDevice';

const CATEGORIES = [
  { id: 'a', name: 'A' },
  { id: 'b', name: 'B', parentId: 'a' },
  { id: 'c', name: 'C', parentId: 'b' },
];

describe('templates', () => {
  test('a saved template is normalized, pending, and there after a restart', async () => {
    const device = await createOfflineDevice();
    await device.createTemplate({
      title: ' Delay ',
      body: ' Hello,\n\n- one ',
      shortcut: '/delay',
    });

    await device.restart();

    expect(await device.listTemplates()).toMatchObject([
      {
        title: 'Delay',
        body: ' Hello,\n\n- one ',
        shortcut: 'delay',
        isPending: true,
      },
    ]);
  });

  test('an edit gets a later version even if the clock is behind', async () => {
    const device = await createOfflineDevice({
      templates: [{ title: 'Delay', updatedAt: '2999-01-01T00:00:00.000Z' }],
    });

    await device.editTemplate(await device.getTemplate('Delay'), {
      body: 'Edited',
    });

    expect((await device.getTemplate('Delay')).updatedAt).toBe(
      '2999-01-01T00:00:00.001Z',
    );
  });

  test('saving expands the categories above the template', async () => {
    const device = await createOfflineDevice({ categories: CATEGORIES });

    await device.createTemplate({ title: 'Delay', categoryId: 'b' });

    const { expandedKeys } = device.state.settings.device;
    expect(expandedKeys).toEqual(expect.arrayContaining(['a', 'b']));
    expect(expandedKeys).not.toContain('c');
  });

  test('an invalid edit gets its message and changes nothing', async () => {
    const device = await createOfflineDevice({
      templates: [{ title: 'Delay' }],
    });
    const template = await device.getTemplate('Delay');

    const result = await device.editTemplate(template, { body: ' ' });

    expect(result).toEqual({ ok: false, message: 'Enter a message' });
    expect(await device.listTemplates()).toEqual([template]);
  });

  test('a category of the other scope is dropped', async () => {
    const device = await createOfflineDevice({
      categories: [{ id: 'shared', scope: 'company' }],
    });

    expect(
      await device.createTemplate({ title: 'Delay', categoryId: 'shared' }),
    ).toMatchObject({ categoryId: null });
  });

  test('a member cannot change a company template', async () => {
    const device = await createOfflineDevice({
      templates: [{ title: 'Delay', scope: 'company' }],
    });
    const template = await device.getTemplate('Delay');

    expect((await device.editTemplate(template, { body: 'New' })).ok).toBe(
      false,
    );
    expect((await device.dispatch(deleteTemplate(template))).ok).toBe(false);
  });

  test('a member can copy a company template to personal', async () => {
    const content = { title: 'Delay', shortcut: 'd', source: 'ai' } as const;
    const device = await createOfflineDevice({
      templates: [{ ...content, scope: 'company' }],
    });

    await device.dispatch(
      copyTemplate(await device.getTemplate('Delay'), 'personal'),
    );

    expect(await device.listTemplates()).toContainEqual(
      expect.objectContaining({ ...content, scope: 'personal' }),
    );
  });

  test('deleting a template that was never sent leaves nothing to sync', async () => {
    const device = await createOfflineDevice();

    await device.dispatch(
      deleteTemplate(await device.createTemplate({ title: 'Delay' })),
    );

    expect(await device.read(({ cache }) => countPendingRecords(cache))).toBe(
      0,
    );
  });
});

describe('categories', () => {
  test('a fourth level is refused', async () => {
    const device = await createOfflineDevice({ categories: CATEGORIES });

    expect(
      await device.dispatch(
        addCategory({ scope: 'personal', parentId: 'c', name: 'D' }),
      ),
    ).toEqual({
      ok: false,
      message: 'Categories can only go three levels deep',
    });
  });

  test.each([
    ['a', false],
    [null, true],
  ])(
    'under the parent %s, "b" can be added: %s',
    async (parentId, expected) => {
      const device = await createOfflineDevice({ categories: CATEGORIES });

      const { ok } = await device.dispatch(
        addCategory({ scope: 'personal', parentId, name: ' b ' }),
      );

      expect(ok).toBe(expected);
    },
  );

  test('a rename can change only the case', async () => {
    const device = await createOfflineDevice({ categories: [{ name: 'faq' }] });
    const [category] = await device.listCategories();

    await device.dispatch(renameCategory(category, 'FAQ'));

    expect(await device.listCategoryPaths()).toEqual(['FAQ']);
  });

  test.each([
    [[{ categoryId: 'c' }], 'Move or delete its templates first'],
    [[], 'Delete its subcategories first'],
  ])('only an empty one can be deleted: %j', async (templates, message) => {
    const device = await createOfflineDevice({
      categories: CATEGORIES,
      templates,
    });
    const [category] = await device.listCategories();

    expect(await device.dispatch(deleteCategory(category))).toEqual({
      ok: false,
      message,
    });
  });
});
