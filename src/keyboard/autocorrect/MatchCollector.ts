/** A whole word that costs this much more than the best one hardly changes that one's probability. */
const CORRECTION_BEAM_WIDTH = 3.5;
/** A word that costs this much more than the best one is not worth showing. */
const SUGGESTION_BEAM_WIDTH = 12;
/** The typed word and two others. */
const SUGGESTION_COUNT = 3;

/** Collects what a search finds, and derives the costs at which it can prune. */
export class MatchCollector {
  /** Words that all typed letters stand for, with their costs. */
  readonly wholeWords = new Map<string, number>();
  /** Words whose start the typed letters stand for, with their costs. */
  readonly completions = new Map<string, number>();
  /** No match above this cost is of use. */
  maxCost: number;
  maxCompletionCost: number;
  private lowestWholeWordCost: number;
  private readonly lowestCosts: number[] = [];

  constructor(typedWordCost: number) {
    this.lowestWholeWordCost = typedWordCost;
    this.maxCost = typedWordCost + SUGGESTION_BEAM_WIDTH;
    this.maxCompletionCost = this.maxCost;
  }

  addWholeWord(word: string, cost: number): void {
    this.lowestWholeWordCost = Math.min(this.lowestWholeWordCost, cost);
    this.addMatch(this.wholeWords, word, cost);
  }

  addCompletion(word: string, cost: number): void {
    this.addMatch(this.completions, word, cost);
  }

  private addMatch(
    matches: Map<string, number>,
    word: string,
    cost: number,
  ): void {
    if (!this.wholeWords.has(word) && !this.completions.has(word)) {
      this.lowestCosts.push(cost);
      this.lowestCosts.sort((first, second) => first - second);
      this.lowestCosts.splice(SUGGESTION_COUNT);
    }
    matches.set(word, Math.min(cost, matches.get(word) ?? Infinity));
    this.maxCompletionCost = Math.min(
      this.maxCompletionCost,
      cost + SUGGESTION_BEAM_WIDTH,
      this.lowestCosts[SUGGESTION_COUNT - 1] ?? Infinity,
    );
    this.maxCost = Math.max(
      this.maxCompletionCost,
      this.lowestWholeWordCost + CORRECTION_BEAM_WIDTH,
    );
  }
}
