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

export const NON_ASCII = /[\u0080-\uffff]/;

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
  // NFKD would append `tm` to the name before a trademark sign.
  return text
    .replace(/[™℠]/g, ' ')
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
