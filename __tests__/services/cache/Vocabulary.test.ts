import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createAppServices } from '../../../src/services/appServices';
import {
  deleteRecords,
  putTemplates,
} from '../../../src/services/cache/recordWrites';
import { wipeDevice } from '../../../src/services/storage/sessionStorage';

function createTemplate(id: string, body: string) {
  return {
    id,
    scope: 'personal',
    categoryId: null,
    title: 'Title',
    body,
    shortcut: null,
    source: 'manual',
    updatedAt: '2026-01-01T00:00:00.000Z',
  } as const;
}

/** The ids are '0', '1' and so on, and every body is "Prepaid". */
async function createLibrary(templateCount: number) {
  const services = createAppServices(createFakeServices());
  const templates = Array.from({ length: templateCount }, (_, index) =>
    createTemplate(`${index}`, 'Prepaid'),
  );
  await services.cache.write(transaction =>
    putTemplates(transaction, templates),
  );
  const query = jest.spyOn(services.platform.database, 'query');
  return {
    ...services,
    writeTemplate: (id: string, body: string) =>
      services.cache.write(transaction =>
        putTemplates(transaction, [createTemplate(id, body)]),
      ),
    loadAndStoreWords: async () => {
      await services.vocabulary.loadWords();
      await services.cache.runExclusive(async () => {});
    },
    countIndexScans: () =>
      query.mock.calls.filter(
        ([sql, parameters]) =>
          sql.includes('template_word') && parameters?.[0] === '',
      ).length,
  };
}

test('an edit of a large library adds its words without another index scan', async () => {
  const library = await createLibrary(200);
  await library.loadAndStoreWords();

  await library.writeTemplate('199', 'Refund');

  const words = await library.vocabulary.loadWords();
  expect(words.findInfixWords('d', 5)).toEqual(['prepaid', 'refund']);
  expect(library.countIndexScans()).toBe(1);
});

test('the words of a deleted template go with the next index scan', async () => {
  const library = await createLibrary(1);
  await library.loadAndStoreWords();

  await library.cache.write(transaction =>
    deleteRecords(transaction, 'template', ['0']),
  );
  await library.writeTemplate('1', 'Refund');

  expect((await library.vocabulary.loadWords()).has('prepaid')).toBe(false);
});

test('concurrent loads share one index scan', async () => {
  const { vocabulary, countIndexScans } = await createLibrary(1);

  await Promise.all([vocabulary.loadWords(), vocabulary.loadWords()]);

  expect(countIndexScans()).toBe(1);
});

test('a failed load is not remembered', async () => {
  const { vocabulary, platform } = await createLibrary(1);
  jest
    .mocked(platform.database.query)
    .mockRejectedValueOnce(new Error('I/O error'));

  await expect(vocabulary.loadWords()).rejects.toThrow('I/O error');

  expect((await vocabulary.loadWords()).has('prepaid')).toBe(true);
});

test('words that were scanned before a wipe are not stored after it', async () => {
  const library = await createLibrary(1);

  // The wipe waits for the scan, and the scan's write waits for the wipe.
  void library.cache.runExclusive(() => library.vocabulary.loadWords());
  await wipeDevice(library);
  await library.cache.runExclusive(async () => {});

  expect((await library.vocabulary.loadWords()).has('prepaid')).toBe(false);
});
