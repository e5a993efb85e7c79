import memoize from 'lodash/memoize';
import { truncateCodePoints } from '../utils/text';
import type { Template } from './records';
import {
  NON_ASCII,
  normalizeSearchText,
  type SearchResult,
  type TextRange,
} from './search';

const SNIPPET_LENGTH = 160;
const SNIPPET_CONTEXT_LENGTH = 24;

const getNormalizedLength = memoize(
  (codePoint: number) =>
    normalizeSearchText(String.fromCodePoint(codePoint)).length,
);

/** Returns the offset in `text` of each offset in its normalized form. */
function mapNormalizedOffsets(text: string): number[] {
  const offsets: number[] = [];
  let offset = 0;
  while (offset < text.length) {
    const codePoint = text.codePointAt(offset) ?? 0;
    const length = codePoint < 0x80 ? 1 : getNormalizedLength(codePoint);
    for (let index = 0; index < length; index++) {
      offsets.push(offset);
    }
    offset += codePoint > 0xffff ? 2 : 1;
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
function findMatchRanges(text: string, terms: string[]): TextRange[] {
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

/** Starts at a word shortly before the match, or at the match in text without spaces. */
function findSnippetStart(line: string, matchStart: number): number {
  if (matchStart <= SNIPPET_CONTEXT_LENGTH) {
    return 0;
  }
  const wordStart = line.indexOf(' ', matchStart - SNIPPET_CONTEXT_LENGTH) + 1;
  return wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart;
}

export function buildSearchResult(
  template: Template,
  terms: string[],
  categoryPath: string[],
): SearchResult {
  const line = template.body.replace(/\s{2,}|[^\S ]/g, ' ').trim();
  const ranges = findMatchRanges(line, terms);
  const start = findSnippetStart(line, ranges[0]?.start ?? 0);
  const ellipsis = start > 0 ? '…' : '';
  const snippet =
    ellipsis + truncateCodePoints(line.slice(start), SNIPPET_LENGTH);
  const shift = ellipsis.length - start;
  return {
    template,
    titleRanges: findMatchRanges(template.title, terms),
    snippet,
    snippetRanges: ranges
      .filter(range => range.start + shift < snippet.length)
      .map(range => ({
        start: range.start + shift,
        end: Math.min(range.end + shift, snippet.length),
      })),
    categoryPath,
  };
}
