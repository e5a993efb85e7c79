import type { KeyboardLanguage } from '../../constants/languages';
import { applyShift, shouldCapitalize } from './capitalization';
import { UNKNOWN_FIELD_TRAITS, type FieldTraits } from './fieldTraits';
import {
  createGeometry,
  type KeyGeometry,
  type Point,
  type Size,
} from './geometry';
import { createLayout, type KeyDefinition, type KeyPage } from './layouts';
import { ShiftState } from './ShiftState';
import { StateContainer } from './StateContainer';
import {
  SuggestionController,
  type SuggestionSources,
} from './SuggestionController';
import type { CursorDirection, TextTarget } from './TextTarget';

const DOUBLE_SPACE_MS = 700;
const WORD_AND_SPACE = /[\p{L}\p{M}\p{N}%)"'”’] $/u;
/** Letters follow these, so they close a symbol page. */
const TEXTS_BEFORE_LETTERS = [' ', "'", '\n'];

export interface TypingState {
  language: KeyboardLanguage;
  traits: FieldTraits;
  page: KeyPage;
  geometry: KeyGeometry;
}

/** The effects of keys that do not edit text. */
interface TypingCallbacks {
  onEdit(): void;
  onOpenEmojiPicker(): void;
  onSwitchKeyboard(): void;
}

/** Turns key presses into edits of the current `TextTarget`. */
export class TypingController {
  readonly state = new StateContainer<TypingState>({
    language: 'en',
    traits: UNKNOWN_FIELD_TRAITS,
    page: 'letters',
    geometry: { width: 0, height: 0, keys: [] },
  });
  readonly shift = new ShiftState();
  readonly suggestions = new SuggestionController();

  private target: TextTarget | null = null;
  private unsubscribeFromTarget?: () => void;
  private size: Size = { width: 0, height: 0 };
  private lastSpaceTime = -Infinity;
  private isEditing = false;

  constructor(private readonly callbacks: TypingCallbacks) {}

  setTarget(target: TextTarget | null, sources: SuggestionSources): void {
    this.suggestions.setSources(sources);
    if (target === this.target) {
      // The session can be restored in mid-word, which must not change the page or Shift.
      return;
    }
    this.unsubscribeFromTarget?.();
    this.target = target;
    this.unsubscribeFromTarget = target?.subscribe(() =>
      this.handleTextChange(),
    );
    this.lastSpaceTime = -Infinity;
    this.shift.reset();
    this.updateShift();
    this.updateLayout({
      traits: target?.traits ?? UNKNOWN_FIELD_TRAITS,
      page: 'letters',
    });
  }

  /** Reads the target's traits again, after they changed. */
  refreshTraits(): void {
    if (this.target !== null) {
      this.updateShift();
      this.updateLayout({ traits: this.target.traits });
    }
  }

  setSize(size: Size): void {
    this.size = size;
    this.updateLayout({});
  }

  setLanguage(language: KeyboardLanguage): void {
    this.updateLayout({ language });
  }

  setPage(page: KeyPage): void {
    if (page !== this.state.get().page) {
      this.updateLayout({ page });
    }
  }

  /** Performs a whole key press. `touch` is where the finger came down. */
  activateKey(key: KeyDefinition, touch: Point | null = null): void {
    switch (key.type) {
      case 'character':
        return this.typeCharacter(key.text, touch);
      case 'space':
        return this.typeSpace();
      case 'backspace':
        return this.editTarget(target =>
          this.suggestions.deleteBackward(target),
        );
      case 'enter':
        return this.performEnter();
      case 'shift':
        this.shift.press();
        return this.shift.release();
      case 'page':
        return this.setPage(key.page);
      case 'emoji':
        return this.callbacks.onOpenEmojiPicker();
      case 'switchKeyboard':
        return this.callbacks.onSwitchKeyboard();
    }
  }

  typeCharacter(text: string, touch: Point | null = null): void {
    const isLetterPage = this.state.get().page === 'letters';
    this.typeText(
      isLetterPage && this.shift.isActive ? applyShift(text) : text,
      isLetterPage ? touch : null,
    );
  }

  moveCursor(direction: CursorDirection): void {
    this.suggestions.reset();
    this.editTarget(target => target.moveCursor(direction));
  }

  selectSuggestion(word: string): void {
    this.editTarget(target => this.suggestions.selectWord(target, word));
  }

  private typeText(text: string, touch: Point | null): void {
    this.editTarget(target => this.suggestions.typeText(target, text, touch));
    const startsShortcut = this.suggestions.state.get().shortcutTrigger === '/';
    if (startsShortcut || TEXTS_BEFORE_LETTERS.includes(text)) {
      this.setPage('letters');
    }
  }

  private typeSpace(): void {
    const { variant, isPassword } = this.state.get().traits;
    const isDoubleSpace =
      variant === 'text' &&
      !isPassword &&
      Date.now() - this.lastSpaceTime <= DOUBLE_SPACE_MS &&
      WORD_AND_SPACE.test(this.target?.getText()?.before ?? '');
    if (isDoubleSpace) {
      this.suggestions.reset();
      this.editTarget(target => target.replaceBeforeCursor(' ', '. '));
    } else {
      this.typeText(' ', null);
      this.lastSpaceTime = Date.now();
    }
  }

  private performEnter(): void {
    const { enterAction, allowsSuggestions } = this.state.get().traits;
    if (enterAction === 'newline' && allowsSuggestions) {
      this.typeText('\n', null);
    } else {
      this.editTarget(target => {
        this.suggestions.finishWord(target);
        target.performEnter();
      });
      this.setPage('letters');
    }
  }

  private editTarget(edit: (target: TextTarget) => void): void {
    if (this.target !== null) {
      this.lastSpaceTime = -Infinity;
      this.isEditing = true;
      edit(this.target);
      this.isEditing = false;
      this.callbacks.onEdit();
    }
  }

  private handleTextChange(): void {
    if (!this.isEditing) {
      // A paste, a tap in the text or the other app changed it, so the bar is stale.
      this.suggestions.reset();
    }
    this.updateShift();
  }

  private updateShift(): void {
    const text = this.target?.getText();
    const capitalization = this.target?.traits.capitalization ?? 'none';
    this.shift.handleTextChange(
      text ? shouldCapitalize(capitalization, text.before) : false,
    );
  }

  private updateLayout(changes: Partial<TypingState>): void {
    const { language, traits, page } = { ...this.state.get(), ...changes };
    const layout = createLayout(language, traits.variant, page);
    const geometry = createGeometry(layout, this.size);
    if (page === 'letters') {
      this.suggestions.setLetterGeometry(geometry);
    }
    this.state.update({ ...changes, geometry });
  }
}
