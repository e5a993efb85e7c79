import {
  TEXT_EVENT_LENGTH,
  type EditorKey,
  type EditorState,
  type InputMethod,
  type SurroundingText,
  type TextSnapshot,
} from '../../platform/inputMethod';
import {
  classifyField,
  getEnterActionId,
  TYPE_NULL,
  type FieldTraits,
} from './fieldTraits';
import { getLastGrapheme } from './graphemes';
import { StateContainer } from './StateContainer';
import {
  applyCursorMove,
  removeSuffix,
  type CursorDirection,
  type TextTarget,
} from './TextTarget';

/** The mirror and a snapshot truncate a long text at different points, so only the part next to the cursor is compared. */
const COMPARED_LENGTH = TEXT_EVENT_LENGTH / 4;

function isSameText(
  first: SurroundingText | null,
  second: SurroundingText | null,
): boolean {
  return (
    first?.selected === second?.selected &&
    first?.before.slice(-COMPARED_LENGTH) ===
      second?.before.slice(-COMPARED_LENGTH) &&
    first?.after.slice(0, COMPARED_LENGTH) ===
      second?.after.slice(0, COMPARED_LENGTH)
  );
}

/**
 * The other app's field during one input session. Reading it is asynchronous
 * and can block, so each edit also updates a mirror of the text around the
 * cursor, and a key never waits for the other app.
 */
export class EditorField implements TextTarget {
  readonly traits: FieldTraits;

  private mirror: SurroundingText | null = null;
  private readonly changes = new StateContainer({ revision: 0 });
  private sentEditCount = 0;

  /** @param onExternalChange Called when the field differs from the mirror. */
  constructor(
    private readonly inputMethod: InputMethod,
    readonly editor: EditorState,
    private readonly onExternalChange: (field: EditorField) => void,
  ) {
    this.traits = classifyField(editor);
  }

  getText(): SurroundingText | null {
    return this.mirror;
  }

  subscribe(listener: () => void): () => void {
    return this.changes.subscribe(listener);
  }

  applySnapshot({ text, editCount }: TextSnapshot): void {
    if (editCount < this.sentEditCount) {
      // Another snapshot follows the edits in flight.
      return;
    }
    if (isSameText(this.mirror, text)) {
      this.mirror = text;
    } else {
      this.changeMirror(text);
      this.onExternalChange(this);
    }
  }

  /** Resolves to null if the field cannot be read. */
  async readText(maxLength: number): Promise<SurroundingText | null> {
    const { sessionId } = this.editor;
    return (await this.inputMethod.readText(sessionId, maxLength)).text;
  }

  insertText(text: string): void {
    this.inputMethod.commitText(this.editor.sessionId, text);
    this.recordReplacement({ before: '', after: '' }, text);
  }

  /** Resolves to false, and changes nothing, if the field does not hold `expected`. */
  async replaceText(expected: SurroundingText, text: string): Promise<boolean> {
    const { sessionId } = this.editor;
    const result = this.inputMethod.replaceText(sessionId, expected, text);
    this.recordReplacement(expected, text);
    const isReplaced = await result;
    if (!isReplaced) {
      await this.refreshMirror();
    }
    return isReplaced;
  }

  replaceBeforeCursor(expected: string, text: string): void {
    void this.replaceText({ before: expected, selected: '', after: '' }, text);
  }

  deleteBackward(): void {
    const text = this.getText();
    if (text?.selected) {
      this.insertText('');
    } else if (text?.before) {
      const grapheme = getLastGrapheme(text.before);
      this.inputMethod.deleteText(this.editor.sessionId, grapheme.length);
      this.recordReplacement({ before: grapheme, after: '' }, '');
    } else {
      // Apps listen for this key in an empty field, to remove a recipient chip for example.
      this.sendKey('delete', text);
    }
  }

  moveCursor(direction: CursorDirection): void {
    const text = this.getText();
    const movedText = text && applyCursorMove(text, direction);
    // An arrow key at either end of the text would move the focus to another view.
    const isAtEnd =
      text?.selected === '' && movedText?.before.length === text.before.length;
    if (!isAtEnd) {
      this.sendKey(direction, movedText);
    }
  }

  performEnter(): void {
    const actionId = getEnterActionId(this.editor);
    if (actionId !== null) {
      this.inputMethod.performEditorAction(this.editor.sessionId, actionId);
      this.sentEditCount += 1;
    } else if (this.editor.inputType === TYPE_NULL) {
      this.sendKey('enter', null);
    } else {
      this.insertText('\n');
    }
  }

  private async refreshMirror(): Promise<void> {
    const { sessionId } = this.editor;
    this.applySnapshot(
      await this.inputMethod.readText(sessionId, TEXT_EVENT_LENGTH),
    );
  }

  private sendKey(key: EditorKey, expectedText: SurroundingText | null): void {
    this.inputMethod.sendKey(this.editor.sessionId, key);
    this.sentEditCount += 1;
    this.changeMirror(expectedText);
  }

  private recordReplacement(
    replaced: Pick<SurroundingText, 'before' | 'after'>,
    insertedText: string,
  ): void {
    this.sentEditCount += 1;
    const text = this.getText();
    if (text !== null) {
      const head = text.before.endsWith(replaced.before)
        ? removeSuffix(text.before, replaced.before)
        : '';
      this.changeMirror({
        before: (head + insertedText).slice(-TEXT_EVENT_LENGTH),
        selected: '',
        after: text.after.slice(replaced.after.length),
      });
    }
  }

  private changeMirror(text: SurroundingText | null): void {
    this.mirror = text;
    this.changes.update({ revision: this.changes.get().revision + 1 });
  }
}
