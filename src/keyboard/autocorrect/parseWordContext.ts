import { hasCapital } from './letterCase';

export interface WordContext {
  typedWord: string;
  /** The normalized words before it, oldest first. */
  recentWords: string[];
  /** Has a capital that the start of a sentence does not explain. */
  isNameOrAcronym: boolean;
}

const CONTEXT_LENGTH = 96;
const MAX_WORD_LENGTH = 24;

/**
 * A whole token that is a word: letters, with apostrophes inside, after any
 * opening brackets or quotes. `2nd`, `jo@acme`, `www.acme`, `/delay`, `#tag`,
 * `{{name` and `AB-cd` are not.
 */
const WORD_TOKEN = /^[("'“‘«¿¡[]*(\p{L}[\p{L}'’]*)$/u;
const CLOSING_PUNCTUATION = /[.,!?;:)"”»\]]+$/;
/** A line break after a comma does not count, because a signature follows `Regards,`. */
const SENTENCE_END = /(?:^|[.!?]["”)]*\s|[^,\s] *\n)\s*$/;

/** Returns the form in which the dictionary holds `word`. */
export function normalizeWord(word: string): string {
  return word.toLowerCase().replaceAll('’', "'");
}

function parseWord(token: string): string | undefined {
  return WORD_TOKEN.exec(token)?.[1];
}

function parseRecentWords(tokens: string[]): string[] {
  return tokens.flatMap(token => {
    const word = parseWord(token.replace(CLOSING_PUNCTUATION, ''));
    return word ? [normalizeWord(word)] : [];
  });
}

/** Returns null unless `textBeforeCursor` ends in a plain word. */
export function parseWordContext(
  textBeforeCursor: string,
  titles: ReadonlySet<string>,
): WordContext | null {
  const text = textBeforeCursor.slice(-CONTEXT_LENGTH);
  const tokens = text.split(/\s+/);
  const token = tokens.pop() ?? '';
  const typedWord = parseWord(token);
  if (!typedWord || typedWord.length > MAX_WORD_LENGTH) {
    return null;
  }
  if (text.length < textBeforeCursor.length) {
    // The first token may be cut off.
    tokens.shift();
  }
  const previousToken = tokens.at(-1) ?? '';
  const followsTitle =
    previousToken.endsWith('.') &&
    titles.has(normalizeWord(previousToken.slice(0, -1)));
  const isSentenceStart =
    !followsTitle && SENTENCE_END.test(text.slice(0, -token.length));
  return {
    typedWord,
    recentWords: parseRecentWords(tokens),
    isNameOrAcronym: hasCapital(
      isSentenceStart ? typedWord.slice(1) : typedWord,
    ),
  };
}
