import type { AutocorrectSession } from '../autocorrect/AutocorrectSession';
import {
  continuesAddress,
  isCorrectionSeparator,
} from '../autocorrect/separators';
import type { LetterKey, Suggestions } from '../autocorrect/types';
import type { KeyGeometry, Point } from './geometry';
import { findShortcutTrigger } from './shortcutTrigger';
import { StateContainer } from './StateContainer';
import type { TextTarget } from './TextTarget';

const MAX_TOUCH_COUNT = 32;
const LETTER = /^\p{L}/u;
const WORD_CHARACTER = /^[\p{L}\p{N}]/u;
const PUNCTUATION_AFTER_WORD = /^[.,!?;:]$/;
const SEPARATOR_AFTER_WORD = /^[ .,!?;:]/;

export interface SuggestionSources {
  autocorrect: Pick<AutocorrectSession, 'getSuggestions' | 'keepWord'> | null;
  allowsShortcuts: boolean;
}

interface Correction {
  typedWord: string;
  correction: string;
}

/** Passes typed text to a target, correcting words and filling the suggestion bar on the way. */
export class SuggestionController {
  readonly state = new StateContainer<{
    words: Suggestions | null;
    shortcutTrigger: string | null;
  }>({ words: null, shortcutTrigger: null });

  private sources: SuggestionSources = {
    autocorrect: null,
    allowsShortcuts: false,
  };
  private letterKeys: readonly LetterKey[] = [];
  private touches: (Point | null)[] = [];
  private lastCorrection: (Correction & { separator: string }) | null = null;
  private hasAutomaticSpace = false;

  setSources(sources: SuggestionSources): void {
    this.sources = sources;
    this.reset();
  }

  setLetterGeometry({ keys }: KeyGeometry): void {
    this.letterKeys = keys.flatMap(({ definition, x, y, width, height }) =>
      definition.type === 'character' && LETTER.test(definition.text)
        ? [{ letter: definition.text, x, y, width, height }]
        : [],
    );
    this.touches = [];
  }

  /** Empties the bar, so that the next separator corrects nothing. */
  reset(): void {
    this.touches = [];
    this.lastCorrection = null;
    this.hasAutomaticSpace = false;
    this.state.update({ words: null, shortcutTrigger: null });
  }

  /** `touch` is null unless a tap on a letter key typed `text`. */
  typeText(target: TextTarget, text: string, touch: Point | null): void {
    if (this.hasAutomaticSpace && text === ' ') {
      this.hasAutomaticSpace = false;
      return;
    }
    if (this.hasAutomaticSpace && PUNCTUATION_AFTER_WORD.test(text)) {
      target.replaceBeforeCursor(' ', '');
    }
    const { lastCorrection } = this;
    if (lastCorrection && continuesAddress(lastCorrection.separator, text)) {
      const { typedWord, correction, separator } = lastCorrection;
      target.replaceBeforeCursor(correction + separator, typedWord + separator);
    }
    const replacement = isCorrectionSeparator(text)
      ? this.applyCorrection(target)
      : null;
    this.lastCorrection = replacement && { ...replacement, separator: text };
    this.hasAutomaticSpace = false;
    target.insertText(text);
    this.touches = [...this.touches.slice(1 - MAX_TOUCH_COUNT), touch];
    this.updateBar(target, true);
  }

  /** Restores the typed word if the last key corrected it. */
  deleteBackward(target: TextTarget): void {
    if (this.lastCorrection === null) {
      target.deleteBackward();
      this.touches = this.touches.slice(0, -1);
    } else {
      const { typedWord, correction, separator } = this.lastCorrection;
      target.replaceBeforeCursor(correction + separator, typedWord);
      this.sources.autocorrect?.keepWord(typedWord);
      this.touches = [];
    }
    this.lastCorrection = null;
    this.hasAutomaticSpace = false;
    this.updateBar(target, false);
  }

  selectWord(target: TextTarget, word: string): void {
    const { words } = this.state.get();
    if (words === null) {
      return;
    }
    if (word === words.typedWord) {
      this.sources.autocorrect?.keepWord(word);
    }
    const hasSeparator = SEPARATOR_AFTER_WORD.test(
      target.getText()?.after ?? '',
    );
    target.replaceBeforeCursor(
      words.typedWord,
      hasSeparator ? word : `${word} `,
    );
    this.reset();
    this.hasAutomaticSpace = !hasSeparator;
  }

  /** Applies the correction that the bar highlights, before Enter performs an action. */
  finishWord(target: TextTarget): void {
    this.applyCorrection(target);
    this.reset();
  }

  private applyCorrection(target: TextTarget): Correction | null {
    const { words } = this.state.get();
    if (!words?.correction) {
      return null;
    }
    const { typedWord, correction } = words;
    target.replaceBeforeCursor(typedWord, correction);
    // The touches no longer line up with the text.
    this.touches = [];
    return { typedWord, correction };
  }

  private updateBar(target: TextTarget, allowsCorrection: boolean): void {
    const text = target.getText();
    if (text === null || WORD_CHARACTER.test(text.after)) {
      this.state.update({ words: null, shortcutTrigger: null });
      return;
    }
    const { autocorrect, allowsShortcuts } = this.sources;
    const shortcutTrigger = allowsShortcuts ? findShortcutTrigger(text) : null;
    const words =
      autocorrect && shortcutTrigger === null
        ? autocorrect.getSuggestions({
            textBeforeCursor: text.before,
            touches: this.touches,
            letterKeys: this.letterKeys,
          })
        : null;
    this.state.update({
      words: allowsCorrection ? words : words && { ...words, correction: null },
      shortcutTrigger,
    });
  }
}
