import fc from 'fast-check';
import {
  normalizeSearchText,
  parseSearchTerms,
} from '../../../src/domain/search';
import {
  matchShortcuts,
  searchTemplates,
  type SearchFilter,
} from '../../../src/services/cache/templateSearch';
import { deleteTemplate } from '../../../src/store/library/templateThunks';
import { createOfflineDevice, type TestDevice } from '../../support/TestDevice';

function searchDevice(
  device: TestDevice,
  query: string,
  filter: SearchFilter = 'all',
  page = { offset: 0, limit: 50 },
) {
  return device.read(({ cache, vocabulary }) =>
    searchTemplates(cache, vocabulary, query, filter, page),
  );
}

async function searchTitles(...parameters: Parameters<typeof searchDevice>) {
  return (await searchDevice(...parameters)).map(
    ({ template }) => template.title,
  );
}

async function matchTitles(device: TestDevice, trigger: string) {
  const templates = await device.read(({ cache }) =>
    matchShortcuts(cache, trigger),
  );
  return templates.map(({ title }) => title);
}

describe('search', () => {
  test.each([
    ['ola', 'Olá, tudo bem?', 'Hello'],
    ['école', 'À l’École', 'Collège'],
    ["l'ecole", 'À l’École', 'Une école'],
    ['100%', 'A 100% refund', 'A 1000 refund, 100 times'],
    ['%', 'A 100% refund', 'A full refund'],
    ['a_b', 'Use a_b', 'Use axb'],
    ['"late" OR*', 'Say "late" or* not', 'Say late or not'],
    ['late order', 'Your order is late', 'Your order is here'],
    ['rechnung', 'Ihre Schlussrechnung', 'Ihre Bestellung'],
    ['退款', '我们已经为您办理退款了', '款式已退回'],
    ['คืนเงิน', 'เราจะคืนเงินให้คุณ', 'ขอบคุณ'],
    ['حجز', 'تم تأكيد الحَجْز، شكرا', 'شكرا لك'],
    ['اسف', 'آسف على التأخير', 'شكرا لك'],
    ['👍', 'Done👍', 'Done'],
  ])('"%s" finds "%s" and not "%s"', async (query, matching, other) => {
    const device = await createOfflineDevice({
      templates: [
        { title: 'X', body: matching },
        { title: 'Y', body: other },
      ],
    });

    expect(await searchTitles(device, query)).toEqual(['X']);
  });

  test('ranks title matches first, and word starts before matches inside a word', async () => {
    const titles = ['Fund', 'Funds sent', 'Our fund', 'Refund', 'A', 'B'];
    const bodies = { A: 'The funds', B: 'A refund' };
    const device = await createOfflineDevice({
      templates: titles.map(title => ({
        title,
        body: bodies[title] ?? 'Body',
      })),
    });

    expect(await searchTitles(device, 'fund')).toEqual(titles);
  });

  test.each([
    ['personal', ['Delay A']],
    ['company', ['Delay B', 'Delay C']],
    ['favorites', ['Delay C']],
  ] as const)('the filter %s limits the results', async (filter, expected) => {
    const device = await createOfflineDevice({
      templates: [
        { title: 'Delay A' },
        { title: 'Delay B', scope: 'company' },
        { title: 'Delay C', scope: 'company', isFavorite: true },
      ],
    });

    expect(await searchTitles(device, 'delay', filter)).toEqual(expected);
  });

  test('names the category path of a result', async () => {
    const device = await createOfflineDevice({
      categories: [
        { id: 'orders', name: 'Orders' },
        { id: 'returns', name: 'Returns', parentId: 'orders' },
      ],
      templates: [{ title: 'Refund', categoryId: 'returns' }],
    });

    expect(await searchDevice(device, 'refund')).toMatchObject([
      { categoryPath: ['Orders', 'Returns'] },
    ]);
  });

  test('reloads more results than a statement has parameters', async () => {
    const ids = Array.from({ length: 1100 }, (_, index) => `id-${index}`);
    const device = await createOfflineDevice({
      categories: ids.map(id => ({ id })),
      templates: ids.map(categoryId => ({ categoryId })),
    });

    expect(
      await searchDevice(device, 'body', 'all', { offset: 0, limit: 1100 }),
    ).toHaveLength(1100);
  });

  test('follows edits and deletions', async () => {
    const device = await createOfflineDevice({
      templates: [
        { title: 'A', body: 'Prepaid' },
        { title: 'B', body: 'Unpaid' },
        { title: 'C', body: 'Free' },
      ],
    });
    await searchDevice(device, 'paid');

    await device.editTemplate(await device.getTemplate('A'), { body: 'Free' });
    await device.dispatch(deleteTemplate(await device.getTemplate('B')));
    await device.editTemplate(await device.getTemplate('C'), {
      body: 'Repaid',
    });

    expect(await searchTitles(device, 'paid')).toEqual(['C']);
  });

  test('finds the inside of a word after a restart', async () => {
    const device = await createOfflineDevice({
      templates: [{ title: 'Prepaid' }],
    });
    await searchDevice(device, 'paid');

    await device.restart();

    expect(await searchTitles(device, 'paid')).toEqual(['Prepaid']);
  });

  test('its pages hold exactly the templates that contain every word', async () => {
    const createText = (maxLength: number) =>
      fc.string({
        unit: fc.constantFrom(...'aaabbÉeß1%-’ 退款حَ😀  '),
        minLength: 1,
        maxLength,
      });
    const templates = fc.sample(
      fc.record({ title: createText(8), body: createText(12) }),
      { seed: 1, numRuns: 300 },
    );
    const device = await createOfflineDevice({ templates });
    const stored = await device.listTemplates();

    const property = fc.asyncProperty(createText(4), async query => {
      const terms = parseSearchTerms(query);
      const expected = stored.filter(
        ({ title, body }) =>
          terms.length > 0 &&
          terms.every(term =>
            normalizeSearchText(`${title} ${body}`).includes(term),
          ),
      );
      const results = [
        ...(await searchDevice(device, query, 'all', { offset: 0, limit: 7 })),
        ...(await searchDevice(device, query, 'all', {
          offset: 7,
          limit: 300,
        })),
      ];
      expect(results.map(({ template }) => template.id).sort()).toEqual(
        expected.map(({ id }) => id).sort(),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('shortcuts', () => {
  test('match by shortcut, then by title, exact first and personal before company', async () => {
    const templates = [
      { title: 'Personal exact', shortcut: 'del' },
      { title: 'Company exact', shortcut: 'DEL', scope: 'company' },
      { title: 'Personal prefix', shortcut: 'delivery' },
      { title: 'Company prefix', shortcut: 'delay', scope: 'company' },
      { title: 'Del', scope: 'company' },
      { title: 'Delivered' },
      { title: 'Délai', scope: 'company' },
      { title: 'Order delayed' },
    ] as const;
    const device = await createOfflineDevice({
      templates: [...templates, { title: 'Model', body: 'Delay' }].reverse(),
    });

    expect(await matchTitles(device, 'del')).toEqual(
      templates.map(({ title }) => title),
    );
  });

  test('a bare slash lists only the templates that have a shortcut', async () => {
    const device = await createOfflineDevice({
      templates: [{ title: 'Delay', shortcut: 'delay' }, { title: 'Thanks' }],
    });

    expect(await matchTitles(device, '')).toEqual(['Delay']);
  });
});
