import { buildSearchResult } from '../../src/domain/buildSearchResult';
import type { Template } from '../../src/domain/records';
import { parseSearchTerms, type TextRange } from '../../src/domain/search';

function buildResult(query: string, title: string, body = 'Body') {
  const template = { title, body } as Template;
  return buildSearchResult(template, parseSearchTerms(query), []);
}

function sliceRanges(text: string, ranges: TextRange[]) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['ecole', 'Une École', ['École']],
  ['cafe', 'Cafe\u0301 noir', ['Cafe\u0301']],
  ['grusse', '😀 Viele Grüße!', ['Grüße']],
  ['grus', 'Grüße', ['Grüß']],
  ['مرحبا', 'أهلا مَرْحَبًا بك', ['مَرْحَبًا']],
  ['late order', 'Order is late', ['Order', 'late']],
  ['ref refund', 'Refunds', ['Refund']],
  ['re', 'We are ready', ['re']],
])('"%s" highlights the original text of "%s"', (query, title, expected) => {
  expect(sliceRanges(title, buildResult(query, title).titleRanges)).toEqual(
    expected,
  );
});

test('a snippet starts at a word shortly before the first match', () => {
  const body =
    'We are sorry that the item arrived damaged.\n\nYou can have a replacement or a full refund, as you prefer.';

  const { snippet, snippetRanges } = buildResult('refund', 'Title', body);

  expect(snippet).toBe('…replacement or a full refund, as you prefer.');
  expect(sliceRanges(snippet, snippetRanges)).toEqual(['refund']);
});

test('a title-only match has the start of the body as one line', () => {
  expect(buildResult('delay', 'Delay', 'Hello,\n\nsorry')).toMatchObject({
    snippet: 'Hello, sorry',
    snippetRanges: [],
  });
});
