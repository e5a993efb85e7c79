import memoize from 'lodash/memoize';
import { truncateCodePoints } from '../utils/text';
import type { Template } from './records';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchResult {
  template: Template;
  titleRanges: TextRange[];
  /** One line of the body, which starts shortly before its first match. */
  snippet: string;
  snippetRanges: TextRange[];
  categoryPath: string[];
}

const MAX_QUERY_LENGTH = 200;
const SNIPPET_LENGTH = 160;
const SNIPPET_CONTEXT_LENGTH = 24;

const NON_ASCII = /[\u0080-\uffff]/;

/**
 * Accents, Hebrew and Arabic vowel signs, tatweel, and invisible characters.
 * The marks of Indic and Thai scripts are vowels, so they stay.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|[\ufe00-\ufe0f]|\p{Cf}/gu;

/** Characters that people type interchangeably and NFKD keeps apart. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_PATTERN = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g',
);

/** Removes the differences of case, accents and letter forms. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(EQUIVALENT_PATTERN, character => EQUIVALENTS[character] ?? '');
}

/** Returns the normalized words of `query`. A result contains every one of them. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(truncateCodePoints(query, MAX_QUERY_LENGTH))
    .split(/\s+/)
    .filter(term => term !== '');
}

const getNormalizedLength = memoize(
  (character: string) => normalizeSearchText(character).length,
);

/** Returns the offset in `text` of each offset in its normalized form. */
function mapNormalizedOffsets(text: string): number[] {
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    for (let count = getNormalizedLength(character); count > 0; count--) {
      offsets.push(offset);
    }
    offset += character.length;
  }
  return offsets;
}

/** Returns the occurrences of `term` that start a word, or all if none does. */
function findTermRanges(text: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = text.indexOf(term);
  while (start !== -1) {
    ranges.push({ start, end: start + term.length });
    start = text.indexOf(term, start + term.length);
  }
  const wordStarts = ranges.filter(
    range => !/[a-z0-9]/.test(text.charAt(range.start - 1)),
  );
  return wordStarts.length > 0 ? wordStarts : ranges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Returns the sorted, disjoint ranges of `text` that match normalized `terms`. */
export function findMatchRanges(text: string, terms: string[]): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  const ranges = terms.flatMap(term => findTermRanges(normalizedText, term));
  if (ranges.length === 0 || !NON_ASCII.test(text)) {
    return mergeRanges(ranges);
  }
  const offsets = mapNormalizedOffsets(text);
  return mergeRanges(
    ranges.map(({ start, end }) => {
      // A match can end inside the expansion of one character: `s` of `ß`.
      const nextIndex = offsets.lastIndexOf(offsets[end - 1] ?? 0) + 1;
      return {
        start: offsets[start] ?? 0,
        end: offsets[nextIndex] ?? text.length,
      };
    }),
  );
}

function buildSnippet(body: string, terms: string[]): string {
  const line = body.replace(/\s+/g, ' ').trim();
  const matchStart = findMatchRanges(line, terms)[0]?.start ?? 0;
  if (matchStart <= SNIPPET_CONTEXT_LENGTH) {
    return truncateCodePoints(line, SNIPPET_LENGTH);
  }
  const wordStart = line.indexOf(' ', matchStart - SNIPPET_CONTEXT_LENGTH) + 1;
  const start =
    wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart;
  return `…${truncateCodePoints(line.slice(start), SNIPPET_LENGTH)}`;
}

export function buildSearchResult(
  template: Template,
  terms: string[],
  categoryPath: string[],
): SearchResult {
  const snippet = buildSnippet(template.body, terms);
  return {
    template,
    titleRanges: findMatchRanges(template.title, terms),
    snippet,
    snippetRanges: findMatchRanges(snippet, terms),
    categoryPath,
  };
}
