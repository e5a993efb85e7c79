import chunk from 'lodash/chunk';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const WORD_WITH_SPACES = /\S+\s*|\s+/g;
/** Divides text that has no spaces, such as Chinese or a URL. */
const MAX_SPAN_GRAPHEME_COUNT = 24;

export interface Span {
  text: string;
  startIndex: number;
}

function splitWords(text: string): string[] {
  return (text.match(WORD_WITH_SPACES) ?? []).flatMap(word =>
    word.length <= MAX_SPAN_GRAPHEME_COUNT
      ? word
      : chunk([...splitGraphemes(word)], MAX_SPAN_GRAPHEME_COUNT).map(
          graphemes => graphemes.join(''),
        ),
  );
}

/**
 * Text reports a tap per span, not per character. One span per grapheme would
 * be slow for a long message, so only the word at the cursor is split that far:
 * a tap moves the caret to a word, and a second tap moves it within the word.
 */
export function splitSpans(text: string, cursorIndex: number): Span[] {
  const spans: Span[] = [];
  let startIndex = 0;
  for (const word of splitWords(text)) {
    const hasCursor =
      cursorIndex >= startIndex && cursorIndex <= startIndex + word.length;
    for (const spanText of hasCursor ? splitGraphemes(word) : [word]) {
      spans.push({ text: spanText, startIndex });
      startIndex += spanText.length;
    }
  }
  return spans;
}
