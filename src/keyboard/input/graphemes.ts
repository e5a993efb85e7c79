import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * UTF-16 units to segment: more than any emoji sequence, and a multiple of a
 * flag's four units, so that a long run of flags keeps its pairing.
 */
const SEGMENT_WINDOW_LENGTH = 32;

export function getFirstGrapheme(text: string): string {
  const [grapheme = ''] = splitGraphemes(text);
  return grapheme;
}

export function getLastGrapheme(text: string): string {
  return [...splitGraphemes(text.slice(-SEGMENT_WINDOW_LENGTH))].pop() ?? '';
}
