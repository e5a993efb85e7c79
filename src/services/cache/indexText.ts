import { normalizeSearchText } from '../../domain/search';

/**
 * Non-ASCII characters that are a token each: punctuation, symbols, and the
 * scripts that are written without spaces (Thai, Lao, Myanmar, Khmer, kana, Han).
 */
const SINGLE_CHARACTER_TOKEN =
  /[^\0-\x7f\p{L}\p{M}\p{N}]|[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\u{20000}-\u{3ffff}]/gu;

/** What FTS4's default tokenizer reads as one token in lower-case text. */
const TOKEN = /[a-z0-9\u0080-\uffff]+/g;

/**
 * FTS4 splits only at ASCII separators, so this puts spaces around other tokens.
 * It maps each character alone, so a substring of a text stays one afterwards.
 */
export function toIndexText(text: string): string {
  return normalizeSearchText(text).replace(SINGLE_CHARACTER_TOKEN, ' $& ');
}

/** The tokens hold no quote, operator or upper-case keyword of the MATCH syntax. */
export function splitTokens(indexText: string): string[] {
  return indexText.match(TOKEN) ?? [];
}
