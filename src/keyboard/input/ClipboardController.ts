import type { Clipboard } from '../../platform/types';
import type { KeyboardState } from './keyboardState';
import { isActionAllowed } from './restrictions';
import type { StateContainer } from './StateContainer';
import type { TextBuffer } from './TextBuffer';

/** UTF-16 units. A panel input draws all of its text, and no feature accepts this much. */
const MAX_PANEL_PASTE_LENGTH = 20_000;

interface Keyboard {
  readonly state: StateContainer<KeyboardState>;
  insertText(
    text: string,
    options: { sessionId: number | null },
  ): Promise<boolean>;
  showNotice(message: string): void;
}

interface PasteTarget {
  buffer: TextBuffer;
  onPaste?: () => void;
}

/** The only reader of the clipboard. */
export class ClipboardController {
  private pasteTarget: PasteTarget | null = null;

  constructor(
    private readonly clipboard: Clipboard,
    private readonly keyboard: Keyboard,
  ) {}

  setPasteTarget(pasteTarget: PasteTarget | null): void {
    this.pasteTarget = pasteTarget;
  }

  /** Pastes into `buffer`, the open panel's input, or else the other app's field. */
  async paste(buffer?: TextBuffer): Promise<void> {
    const { keyboard, pasteTarget } = this;
    const { sessionId, restriction, focusedInput } = keyboard.state.get();
    if (!isActionAllowed('paste', restriction)) {
      return;
    }
    const input = buffer ?? focusedInput ?? pasteTarget?.buffer;
    const text = await this.clipboard.readText();
    if (sessionId !== keyboard.state.get().sessionId) {
      return;
    }
    if (!text) {
      keyboard.showNotice('Nothing to paste');
    } else if (input === undefined) {
      await keyboard.insertText(text, { sessionId });
    } else if (text.length > MAX_PANEL_PASTE_LENGTH) {
      keyboard.showNotice('That text is too long to paste here');
    } else {
      input.insertText(text);
      if (input === pasteTarget?.buffer) {
        pasteTarget.onPaste?.();
      }
    }
  }
}
