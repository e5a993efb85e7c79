import type { Dictionary } from './Dictionary';
import { copyLetterCase } from './letterCase';
import { normalizeWord, parseWordContext } from './parseWordContext';
import { rankWords } from './rankWords';
import { getLetterCosts } from './touchModel';
import type { LetterKey, Suggestions, TypingContext } from './types';

const CANDIDATE_COUNT = 2;
/** Templates hold everyday words too, such as `in` and `on`. Those stay correctable. */
const MAX_EVERYDAY_WORD_COST = 11;

/** A long press is no slip, and a final apostrophe is a possessive or a closing quote. */
function hasDeliberateCharacter(
  word: string,
  letterKeys: readonly LetterKey[],
): boolean {
  return (
    word.endsWith("'") ||
    word
      .replaceAll("'", '')
      .split('')
      .some(letter => !letterKeys.some(key => key.letter === letter))
  );
}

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
    const { dictionary } = this;
    const context = parseWordContext(textBeforeCursor, dictionary.titles);
    if (!context) {
      return null;
    }
    const { typedWord } = context;
    const word = normalizeWord(typedWord);
    const stem = dictionary.removeSuffix(word);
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
    const { words, isConfident } = rankWords(
      dictionary,
      stem,
      letterCosts,
      context.recentWords,
    );

    const candidates = this.spellCandidates(
      isConfident ? words : [stem, ...words],
      typedWord,
      typedWord.slice(stem.length),
    );
    const [bestWord = ''] = words;
    const lacksOnlyApostrophe =
      dictionary.getSpelling(bestWord).replace("'", '') === typedWord;
    const isCorrected =
      isConfident &&
      (lacksOnlyApostrophe || !context.isNameOrAcronym) &&
      !hasDeliberateCharacter(word, letterKeys) &&
      !this.isProtected(word) &&
      !this.isProtected(stem);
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

  /** The typed word is left out, unless its spelling differs: `I` for `i`. */
  private spellCandidates(
    words: string[],
    typedWord: string,
    suffix: string,
  ): string[] {
    // Completions of a stem rarely take its suffix: `orders's` for `order's`.
    const wordCount = suffix ? 1 : CANDIDATE_COUNT + 1;
    return words
      .slice(0, wordCount)
      .map(
        word =>
          copyLetterCase(typedWord, this.dictionary.getSpelling(word)) + suffix,
      )
      .map(word => (typedWord.includes('’') ? word.replaceAll("'", '’') : word))
      .filter(word => word !== typedWord)
      .slice(0, CANDIDATE_COUNT);
  }

  private isProtected(word: string): boolean {
    return (
      this.keptWords.has(word) ||
      this.dictionary.offensiveWords.has(word) ||
      (this.templateWords.has(word) &&
        this.dictionary.trie.getWordCost(word) > MAX_EVERYDAY_WORD_COST)
    );
  }
}
