import type { Dictionary } from './Dictionary';
import { copyLetterCase, hasCapital } from './letterCase';
import { normalizeWord, parseWordContext } from './parseWordContext';
import { findSimilarWords, rankWords, type Ranking } from './rankWords';
import { getLetterCosts } from './touchModel';
import type { LetterKey, Suggestions, TypingContext } from './types';

const CANDIDATE_COUNT = 2;
/** Templates hold everyday words too, such as `in` and `on`. Those stay correctable. */
const MAX_EVERYDAY_WORD_COST = 11;

/** An accent takes a long press, and a final apostrophe is a possessive or a closing quote. */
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

/** Gives `word` the letter case and the kind of apostrophe that `typedWord` has. */
function copyStyle(typedWord: string, word: string): string {
  const casedWord = copyLetterCase(typedWord, word);
  return typedWord.includes('’') ? casedWord.replaceAll("'", '’') : casedWord;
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
    const ranking = rankWords(dictionary, stem, letterCosts, context);
    const candidates = this.listCandidates(typedWord, ranking);
    const [bestWord = ''] = ranking.words;
    const lacksOnlyApostrophe =
      dictionary.getSpelling(bestWord).replace("'", '') === typedWord;
    const isCorrected =
      ranking.isConfident &&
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

  private listCandidates(
    typedWord: string,
    { words, isConfident }: Ranking,
  ): string[] {
    const { dictionary } = this;
    const word = normalizeWord(typedWord);
    const stem = dictionary.removeSuffix(word);
    const suffix = typedWord.slice(stem.length);
    const formatWord = (match: string): string =>
      copyStyle(typedWord, dictionary.getSpelling(match));

    // Other words rarely take the suffix too: `orders's` for `order's`.
    const maxCount = suffix ? Number(isConfident) : CANDIDATE_COUNT;
    const candidates = words
      .slice(0, maxCount)
      .map(match => formatWord(match) + suffix);
    const lacksCapital =
      !hasCapital(typedWord) && hasCapital(dictionary.getSpelling(word));
    if (lacksCapital && !isConfident) {
      candidates.unshift(formatWord(word));
    }
    if (candidates.length < CANDIDATE_COUNT) {
      candidates.push(
        ...findSimilarWords(dictionary, word, CANDIDATE_COUNT).map(formatWord),
      );
    }
    return [...new Set(candidates)]
      .filter(candidate => candidate !== typedWord)
      .slice(0, CANDIDATE_COUNT);
  }

  private isProtected(word: string): boolean {
    return (
      this.keptWords.has(word) ||
      this.dictionary.offensiveWords.has(word) ||
      (this.dictionary.trie.getWordCost(word) > MAX_EVERYDAY_WORD_COST &&
        this.templateWords.has(word))
    );
  }
}
