const CORRECTION_SEPARATOR = /^[ \n.,!?;:)"”]$/;
const ADDRESS_SEPARATOR = /^[.:]$/;
const ADDRESS_CHARACTER = /^[\p{L}\p{N}/]/u;

/** Whether typing `text` ends a word and applies its correction. */
export function isCorrectionSeparator(text: string): boolean {
  return CORRECTION_SEPARATOR.test(text);
}

/**
 * Whether `nextText` shows that the word before `separator` began an email
 * address, a URL or a file name, whose correction must then be reverted.
 */
export function continuesAddress(separator: string, nextText: string): boolean {
  return ADDRESS_SEPARATOR.test(separator) && ADDRESS_CHARACTER.test(nextText);
}
