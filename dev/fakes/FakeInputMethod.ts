import { splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  TEXT_EVENT_LENGTH,
  type EditorKey,
  type EditorState,
  type InputMethod,
  type InputMethodEvent,
  type KeyboardSetupStatus,
  type SurroundingText,
  type TextSnapshot,
} from '../../src/platform/inputMethod';
import { Emitter } from './Emitter';
import type { FieldDescription } from './sampleFields';

/**
 * The input method service together with the other app's focused field. As on
 * the phone, events arrive after the call that caused them has returned.
 */
export class FakeInputMethod implements InputMethod {
  editor: EditorState | null = null;
  frame = { heightDp: 0, backgroundColor: '#000000' };
  setupStatus: KeyboardSetupStatus = { isEnabled: false, isSelected: false };
  readonly committedTexts: string[] = [];
  readonly performedActionIds: number[] = [];
  hapticFeedbackCount = 0;
  keyboardSwitchCount = 0;
  /** Emits when the field's text or selection, `editor` or `frame` changes. */
  readonly stateChanges = new Emitter<void>();
  readonly editorActions = new Emitter<number>();

  private readonly events = new Emitter<InputMethodEvent>();
  private content: SurroundingText = { before: '', selected: '', after: '' };
  private lastSessionId = 0;
  private editCount = 0;

  get text(): string {
    return this.content.before + this.content.selected + this.content.after;
  }

  get selection(): { start: number; end: number } {
    const start = this.content.before.length;
    return { start, end: start + this.content.selected.length };
  }

  /** Starts an input session and shows the keyboard. */
  focusField(field: FieldDescription, text = ''): void {
    this.editCount = 0;
    this.editor = {
      packageName: 'com.example.messages',
      actionLabel: null,
      actionId: 0,
      isDeviceLocked: false,
      ...field,
      sessionId: ++this.lastSessionId,
    };
    this.emitEvent({ type: 'started', editor: this.editor });
    this.setText(text);
  }

  hideKeyboard(): void {
    this.editor = null;
    this.emitEvent({ type: 'hidden' });
    this.stateChanges.emit();
  }

  /** Changes the field as the other app would. */
  setText(text: string, start = text.length, end = start): void {
    this.setContent({
      before: text.slice(0, start),
      selected: text.slice(start, end),
      after: text.slice(end),
    });
  }

  setSelection(start: number, end = start): void {
    this.setText(this.text, start, end);
  }

  async getEditorState(): Promise<EditorState | null> {
    return this.editor;
  }

  subscribe(listener: (event: InputMethodEvent) => void): () => void {
    return this.events.subscribe(listener);
  }

  async readText(sessionId: number, maxLength: number): Promise<TextSnapshot> {
    return this.createSnapshot(sessionId, maxLength);
  }

  commitText(sessionId: number, text: string): void {
    if (this.acceptEdit(sessionId)) {
      this.committedTexts.push(text);
      this.replaceSelection(text);
    }
  }

  deleteText(sessionId: number, length: number): void {
    if (this.acceptEdit(sessionId)) {
      const { before } = this.content;
      this.setContent({
        ...this.content,
        before: before.slice(0, Math.max(0, before.length - length)),
      });
    }
  }

  async replaceText(
    sessionId: number,
    expected: SurroundingText,
    text: string,
  ): Promise<boolean> {
    const { before, selected, after } = this.content;
    const canReplace =
      this.acceptEdit(sessionId) &&
      this.canReadText(sessionId) &&
      before.endsWith(expected.before) &&
      selected === expected.selected &&
      after.startsWith(expected.after);
    if (canReplace) {
      this.committedTexts.push(text);
      this.setContent({
        before: before.slice(0, before.length - expected.before.length) + text,
        selected: '',
        after: after.slice(expected.after.length),
      });
    }
    return canReplace;
  }

  sendKey(sessionId: number, key: EditorKey): void {
    if (!this.acceptEdit(sessionId)) {
      return;
    }
    const { before, selected, after } = this.content;
    const { start, end } = this.selection;
    const [previousGrapheme = ''] = [...splitGraphemes(before)].slice(-1);
    const [nextGrapheme = ''] = splitGraphemes(after);
    const leftIndex = selected ? start : start - previousGrapheme.length;
    switch (key) {
      case 'enter':
        return this.replaceSelection('\n');
      case 'delete':
        return this.setText(before.slice(0, leftIndex) + after, leftIndex);
      case 'left':
        return this.setSelection(leftIndex);
      case 'right':
        return this.setSelection(selected ? end : end + nextGrapheme.length);
    }
  }

  performEditorAction(sessionId: number, actionId: number): void {
    if (this.acceptEdit(sessionId)) {
      this.performedActionIds.push(actionId);
      this.editorActions.emit(actionId);
    }
  }

  setKeyboardFrame(heightDp: number, backgroundColor: string): void {
    this.frame = { heightDp, backgroundColor };
    this.stateChanges.emit();
  }

  performHapticFeedback(): void {
    this.hapticFeedbackCount += 1;
  }

  switchToNextKeyboard(): void {
    this.keyboardSwitchCount += 1;
    this.hideKeyboard();
  }

  async getSetupStatus(): Promise<KeyboardSetupStatus> {
    return this.setupStatus;
  }

  /** Stands for a user who enables the keyboard in the system settings. */
  openInputSettings(): void {
    this.setupStatus = { ...this.setupStatus, isEnabled: true };
  }

  /** Stands for a user who picks the keyboard, if it is in the list. */
  showInputPicker(): void {
    const { isEnabled } = this.setupStatus;
    this.setupStatus = { isEnabled, isSelected: isEnabled };
  }

  private acceptEdit(sessionId: number): boolean {
    if (this.editor?.sessionId !== sessionId) {
      return false;
    }
    this.editCount += 1;
    return true;
  }

  private canReadText(sessionId: number): boolean {
    return this.editor?.sessionId === sessionId && this.editor.inputType !== 0;
  }

  private replaceSelection(text: string): void {
    const { before, after } = this.content;
    this.setContent({ before: before + text, selected: '', after });
  }

  private setContent(content: SurroundingText): void {
    this.content = content;
    if (this.editor !== null) {
      const { sessionId } = this.editor;
      const snapshot = this.createSnapshot(sessionId, TEXT_EVENT_LENGTH);
      this.emitEvent({ type: 'textChanged', sessionId, snapshot });
    }
    this.stateChanges.emit();
  }

  private createSnapshot(sessionId: number, maxLength: number): TextSnapshot {
    const { before, selected, after } = this.content;
    const text = {
      before: before.slice(Math.max(0, before.length - maxLength)),
      selected,
      after: after.slice(0, maxLength),
    };
    return {
      text: this.canReadText(sessionId) ? text : null,
      editCount: this.editCount,
    };
  }

  private emitEvent(event: InputMethodEvent): void {
    void Promise.resolve().then(() => this.events.emit(event));
  }
}
