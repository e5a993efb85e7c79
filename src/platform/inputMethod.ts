/** The focused field, with the values of Android's `EditorInfo` as they are. */
export interface EditorState {
  /**
   * Changes when the keyboard is shown or the focus moves to another view, but not
   * when the same view restarts input. A command that carries another id is dropped.
   */
  sessionId: number;
  packageName: string;
  inputType: number;
  imeOptions: number;
  actionLabel: string | null;
  actionId: number;
  isDeviceLocked: boolean;
}

export interface SurroundingText {
  before: string;
  selected: string;
  after: string;
}

export interface TextSnapshot {
  /** Null when the field does not let its text be read. */
  text: SurroundingText | null;
  /**
   * How many of the session's edit commands had run when `text` was read. A
   * snapshot is stale while this is less than the number of commands sent.
   */
  editCount: number;
}

/** UTF-16 length of `before` and of `after` in a `textChanged` event. */
export const TEXT_EVENT_LENGTH = 256;

export type InputMethodEvent =
  /** The keyboard is shown for a field. A `textChanged` event follows. */
  | { type: 'started'; editor: EditorState }
  /** The text or the selection changed, by an edit command or in the other app. */
  | { type: 'textChanged'; sessionId: number; snapshot: TextSnapshot }
  | { type: 'hidden' };

export type EditorKey = 'delete' | 'enter' | 'left' | 'right';

export interface KeyboardSetupStatus {
  isEnabled: boolean;
  isSelected: boolean;
}

/**
 * The input method service. Reads and edit commands run in call order. The edit
 * commands are `commitText`, `deleteText`, `replaceText`, `sendKey` and
 * `performEditorAction`; each adds one to `editCount`, even if it has no effect.
 */
export interface InputMethod {
  /** Resolves to null while the keyboard is hidden. */
  getEditorState(): Promise<EditorState | null>;
  subscribe(listener: (event: InputMethodEvent) => void): () => void;
  /** Reads up to `maxLength` UTF-16 units on each side of the selection. */
  readText(sessionId: number, maxLength: number): Promise<TextSnapshot>;

  /** Replaces the selection with `text` and puts the cursor after it. */
  commitText(sessionId: number, text: string): void;
  /** Deletes `length` UTF-16 units before the selection. */
  deleteText(sessionId: number, length: number): void;
  /**
   * Replaces `expected`, the selection and the text next to it, with `text`.
   * Resolves to false, and changes nothing, when the field holds other text there.
   */
  replaceText(
    sessionId: number,
    expected: SurroundingText,
    text: string,
  ): Promise<boolean>;
  sendKey(sessionId: number, key: EditorKey): void;
  performEditorAction(sessionId: number, actionId: number): void;

  /** `backgroundColor` (`#RRGGBB`) paints the area behind the navigation bar. */
  setKeyboardFrame(heightDp: number, backgroundColor: string): void;
  performHapticFeedback(): void;
  switchToNextKeyboard(): void;

  getSetupStatus(): Promise<KeyboardSetupStatus>;
  openInputSettings(): void;
  showInputPicker(): void;
}
