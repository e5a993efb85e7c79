import type { Capitalization } from './fieldTraits';

const CONTEXT_LENGTH = 32;
const OPENING_PUNCTUATION = /[("'[“‘„«¿¡]+$/;
const LINE_START = /(^|\n)[ \t]*$/;
const WORD_START = /(^|\s)$/;
const SENTENCE_END = /[.!?][)"'\]”’»]*\s+$/;
/** `e.g. ` and `p.m. `, or an ellipsis: the sentence goes on. */
const ABBREVIATION_END = /((^|[\s(])(\p{L}\.){2,}|\.\.) +$/u;

export function shouldCapitalize(
  capitalization: Capitalization,
  textBeforeCursor: string,
): boolean {
  if (capitalization === 'none' || capitalization === 'characters') {
    return capitalization === 'characters';
  }
  const context = textBeforeCursor
    .slice(-CONTEXT_LENGTH)
    .replace(OPENING_PUNCTUATION, '');
  if (capitalization === 'words') {
    return WORD_START.test(context);
  }
  return (
    LINE_START.test(context) ||
    (SENTENCE_END.test(context) && !ABBREVIATION_END.test(context))
  );
}

/** Leaves `ß` and multi-character keys such as `.com` as they are. */
export function applyShift(text: string): string {
  const upperCaseText = text.toUpperCase();
  return upperCaseText.length === 1 ? upperCaseText : text;
}
