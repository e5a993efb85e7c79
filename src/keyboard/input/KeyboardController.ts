import type { EditorState, InputMethodEvent } from '../../platform/inputMethod';
import type { PlatformServices } from '../../platform/types';
import { ButtonRollover } from './ButtonRollover';
import { ClipboardController } from './ClipboardController';
import { EditorField } from './EditorField';
import {
  FieldEditor,
  readFieldContent,
  type FieldContent,
} from './FieldEditor';
import { createInitialState, type KeyboardState } from './keyboardState';
import type { Panel } from './panel';
import { PanelRetention } from './PanelRetention';
import {
  getRestriction,
  isActionAllowed,
  type SessionStatus,
} from './restrictions';
import { StateContainer } from './StateContainer';
import { subscribeToEditor } from './subscribeToEditor';
import type { SuggestionSources } from './SuggestionController';
import type { TextBuffer } from './TextBuffer';
import { TouchTracker } from './TouchTracker';
import { TypingController } from './TypingController';

type Autocorrect = SuggestionSources['autocorrect'];

/** Connects the keys, the toolbar and the panels to the focused field. */
export class KeyboardController {
  readonly state = new StateContainer<KeyboardState>(createInitialState());
  readonly fieldEditor = new FieldEditor();
  readonly typing: TypingController;
  readonly touches: TouchTracker;
  readonly clipboard: ClipboardController;
  readonly rollover = new ButtonRollover(point => this.touches.tapKey(point));

  private readonly retention = new PanelRetention();
  private field: EditorField | null = null;
  private sessionStatus: SessionStatus = 'restoring';
  private userId: string | null = null;
  private createAutocorrect: () => Autocorrect = () => null;
  private autocorrect: Autocorrect = null;

  constructor(
    private readonly services: Pick<
      PlatformServices,
      'inputMethod' | 'clipboard'
    >,
  ) {
    this.typing = new TypingController({
      onEdit: () => this.fieldEditor.discardUndo(),
      onOpenEmojiPicker: () => this.openEmojiPicker(),
      onSwitchKeyboard: () => services.inputMethod.switchToNextKeyboard(),
    });
    this.touches = new TouchTracker(this.typing, services.inputMethod);
    this.clipboard = new ClipboardController(services.clipboard, this);
  }

  /** Follows the input method service until the returned function is called. */
  connect(): () => void {
    const unsubscribe = subscribeToEditor(this.services.inputMethod, event =>
      this.handleEvent(event),
    );
    return () => {
      unsubscribe();
      this.changeEditor(null);
    };
  }

  setSession(status: SessionStatus, userId: string | null): void {
    if (status !== this.sessionStatus || userId !== this.userId) {
      this.sessionStatus = status;
      this.userId = userId;
      this.retention.removeAll();
      this.enterField();
    }
  }

  /** `createAutocorrect` runs once per input session, unless that is restricted. */
  setAutocorrect(createAutocorrect: () => Autocorrect): void {
    this.createAutocorrect = createAutocorrect;
    this.startAutocorrect();
    this.updateKeyTarget();
  }

  openPanel(panel: Panel): void {
    const { restriction, memory, panel: currentPanel } = this.state.get();
    const action = panel.name === 'fillIn' ? 'templates' : panel.name;
    if (!isActionAllowed(action, restriction)) {
      return;
    }
    const isNewSearch = panel.name === 'templates' && currentPanel === null;
    if (panel.name === 'fillIn' || isNewSearch) {
      memory.clearPanel(panel.name);
    }
    this.changeFocus({ panel, focusedInput: null });
  }

  closePanel(): void {
    this.changeFocus({ panel: null, focusedInput: null });
  }

  focusInput(focusedInput: TextBuffer): void {
    if (focusedInput !== this.state.get().focusedInput) {
      this.changeFocus({ focusedInput });
    }
  }

  blurInput(): void {
    this.changeFocus({ focusedInput: null });
  }

  openEmojiPicker(): void {
    this.changeFocus({ isEmojiPickerOpen: true });
  }

  searchEmoji(emojiQuery: TextBuffer): void {
    this.changeFocus({ emojiQuery });
  }

  closeEmojiPicker(): void {
    this.changeFocus({});
  }

  insertEmoji(emoji: string): void {
    (this.state.get().focusedInput ?? this.field)?.insertText(emoji);
    this.fieldEditor.discardUndo();
  }

  /** Resolves to false if `sessionId`, taken at the user's tap, is no longer current. */
  async insertText(
    text: string,
    { sessionId, trigger }: { sessionId: number | null; trigger?: string },
  ): Promise<boolean> {
    const { field } = this;
    if (field === null || field.editor.sessionId !== sessionId) {
      return false;
    }
    this.closePanel();
    await this.fieldEditor.insertText(field, text, trigger);
    return true;
  }

  /** `maxLength` is in UTF-16 units, on each side of the cursor. */
  async readField(maxLength: number): Promise<FieldContent | null> {
    return this.field === null || this.state.get().restriction !== null
      ? null
      : readFieldContent(this.field, maxLength);
  }

  /** Resolves to false, and changes nothing, if the field no longer holds `content`. */
  async replaceField(content: FieldContent, text: string): Promise<boolean> {
    const isReplaced =
      this.field?.editor.sessionId === content.sessionId &&
      (await this.fieldEditor.replaceContent(this.field, content, text));
    if (isReplaced) {
      this.closePanel();
    }
    return isReplaced;
  }

  async undoEdit(): Promise<void> {
    if (!(await this.fieldEditor.undoEdit())) {
      this.showNotice("Couldn't undo: the text has changed");
    }
  }

  showNotice(message: string): void {
    this.state.update({ notice: { message } });
  }

  dismissNotice(): void {
    this.state.update({ notice: null });
  }

  private handleEvent(event: InputMethodEvent): void {
    if (event.type !== 'textChanged') {
      this.changeEditor(event.type === 'started' ? event.editor : null);
    } else if (this.field?.editor.sessionId === event.sessionId) {
      this.field.applySnapshot(event.snapshot);
    }
  }

  private handleExternalChange(field: EditorField): void {
    if (field === this.field) {
      this.fieldEditor.discardUndo();
      this.state.update({ fieldRevision: this.state.get().fieldRevision + 1 });
    }
  }

  private changeEditor(editor: EditorState | null): void {
    const { restriction, packageName, memory, panel } = this.state.get();
    if (restriction === null) {
      this.retention.savePanels(packageName, { memory, panel });
    }
    this.retention.removeExpired();
    this.touches.cancelAllTouches();
    this.rollover.cancelGesture();
    this.fieldEditor.discardUndo();
    this.field =
      editor &&
      new EditorField(this.services.inputMethod, editor, field =>
        this.handleExternalChange(field),
      );
    this.enterField();
  }

  private enterField(): void {
    const { field } = this;
    const restriction = getRestriction(field, this.sessionStatus);
    const packageName = field?.editor.packageName ?? '';
    this.state.update({
      ...createInitialState(),
      ...(restriction === null && this.retention.restorePanels(packageName)),
      sessionId: field?.editor.sessionId ?? null,
      packageName,
      isPrivate: field?.traits.isPrivate ?? true,
      restriction,
    });
    this.startAutocorrect();
    this.changeFocus({});
  }

  private startAutocorrect(): void {
    const isAllowed = this.state.get().restriction === null;
    this.autocorrect = isAllowed ? this.createAutocorrect() : null;
  }

  /** While a panel is open, keys reach one of its inputs or nothing. */
  private getKeyTarget(): EditorField | TextBuffer | null {
    const { emojiQuery, focusedInput, panel } = this.state.get();
    return emojiQuery ?? focusedInput ?? (panel === null ? this.field : null);
  }

  /** Closes the emoji picker and its search unless `changes` opens them. */
  private changeFocus(changes: Partial<KeyboardState>): void {
    this.state.update({
      isEmojiPickerOpen: false,
      emojiQuery: null,
      ...changes,
    });
    this.updateKeyTarget();
  }

  private updateKeyTarget(): void {
    const target = this.getKeyTarget();
    this.typing.setTarget(target, {
      autocorrect: target?.traits.allowsSuggestions ? this.autocorrect : null,
      allowsShortcuts:
        this.state.get().restriction === null &&
        target === this.field &&
        target?.traits.variant === 'text',
    });
  }
}
