import type { SurroundingText } from '../../platform/inputMethod';
import type { Capitalization, EnterAction, FieldTraits } from './fieldTraits';
import { getLastGrapheme } from './graphemes';
import { StateContainer } from './StateContainer';
import {
  applyCursorMove,
  removeSuffix,
  type CursorDirection,
  type TextTarget,
} from './TextTarget';

interface TextBufferOptions {
  isMultiline: boolean;
  capitalization: Capitalization;
  enterAction: EnterAction;
  onSubmit: () => void;
}

/**
 * The text of an input inside the keyboard. An input method's window never has
 * focus, so a native text input there would receive no keys.
 */
export class TextBuffer implements TextTarget {
  readonly state = new StateContainer({ text: '', cursorIndex: 0 });
  readonly subscribe = this.state.subscribe;

  private options: TextBufferOptions = {
    isMultiline: true,
    capitalization: 'none',
    enterAction: 'newline',
    onSubmit: () => {},
  };

  get traits(): FieldTraits {
    return {
      variant: 'text',
      capitalization: this.options.capitalization,
      enterAction: this.options.enterAction,
      enterLabel: null,
      isPassword: false,
      isPrivate: false,
      // Single-line inputs hold names, codes and search terms.
      allowsSuggestions: this.options.isMultiline,
    };
  }

  setOptions(options: TextBufferOptions): void {
    this.options = options;
  }

  setText(text: string): void {
    this.state.update({ text, cursorIndex: text.length });
  }

  setCursorIndex(cursorIndex: number): void {
    this.state.update({ cursorIndex });
  }

  getText(): SurroundingText {
    const { text, cursorIndex } = this.state.get();
    return {
      before: text.slice(0, cursorIndex),
      selected: '',
      after: text.slice(cursorIndex),
    };
  }

  insertText(text: string): void {
    this.replaceBeforeCursor(
      '',
      this.options.isMultiline ? text : joinLines(text),
    );
  }

  replaceBeforeCursor(expected: string, text: string): void {
    const { before, after } = this.getText();
    const head = removeSuffix(before, expected) + text;
    this.state.update({ text: head + after, cursorIndex: head.length });
  }

  deleteBackward(): void {
    this.replaceBeforeCursor(getLastGrapheme(this.getText().before), '');
  }

  moveCursor(direction: CursorDirection): void {
    this.setCursorIndex(
      applyCursorMove(this.getText(), direction).before.length,
    );
  }

  performEnter(): void {
    if (this.options.enterAction === 'newline') {
      this.insertText('\n');
    } else {
      this.options.onSubmit();
    }
  }
}

function joinLines(text: string): string {
  return text
    .split(/[\r\n]+/)
    .filter(line => line !== '')
    .join(' ');
}
