import type { Dictionary } from './Dictionary';
import { copyLetterCase, getLetterCase } from './letterCase';
import {
  normalizeWord,
  parseWordContext,
  type WordContext,
} from './parseWordContext';
import { rankWords } from './rankWords';
import { getLetterCosts } from './touchModel';
import type { Suggestions, TypingContext } from './types';

const CANDIDATE_COUNT = 2;

/** Suggests and corrects words in one field. It keeps nothing beyond that field. */
export class AutocorrectSession {
  private readonly keptWords = new Set<string>();

  /** `templateWords` are in lower case. */
  constructor(
    private readonly dictionary: Dictionary,
    private readonly templateWords: Pick<ReadonlySet<string>, 'has'>,
  ) {}

  /** Returns null unless the text before the cursor ends in a plain word. */
  getSuggestions({
    textBeforeCursor,
    touches,
    letterKeys,
  }: TypingContext): Suggestions | null {
    const context = parseWordContext(textBeforeCursor);
    if (!context) {
      return null;
    }
    const { typedWord } = context;
    const word = normalizeWord(typedWord);
    const stem = this.removeSuffix(word);
    const firstTouchIndex = touches.length - typedWord.length;
    const letterCosts = stem
      .split('')
      .map((letter, index) =>
        getLetterCosts(
          letter,
          touches[firstTouchIndex + index] ?? null,
          letterKeys,
        ),
      );
    const ranking = rankWords(this.dictionary, stem, letterCosts, context);
    const candidates = ranking.words
      .slice(0, CANDIDATE_COUNT)
      .map(
        candidate =>
          copyLetterCase(typedWord, this.dictionary.getSpelling(candidate)) +
          typedWord.slice(stem.length),
      );
    const isCorrected =
      ranking.isConfident &&
      !this.isProtected(word) &&
      !this.isProtected(stem) &&
      !isNameOrAcronym(context);
    return {
      typedWord,
      candidates,
      correction: isCorrected ? (candidates[0] ?? null) : null,
    };
  }

  /** Stops corrections of `word` in this field. */
  keepWord(word: string): void {
    this.keptWords.add(normalizeWord(word));
  }

  private removeSuffix(word: string): string {
    const suffix = this.dictionary.suffixes.find(ending =>
      word.endsWith(ending),
    );
    return suffix ? word.slice(0, -suffix.length) : word;
  }

  private isProtected(word: string): boolean {
    return (
      this.keptWords.has(word) ||
      this.templateWords.has(word) ||
      this.dictionary.offensiveWords.has(word)
    );
  }
}

function isNameOrAcronym({ typedWord, isSentenceStart }: WordContext): boolean {
  const letterCase = getLetterCase(typedWord);
  return letterCase === 'capitalized'
    ? !isSentenceStart
    : letterCase !== 'lower';
}
