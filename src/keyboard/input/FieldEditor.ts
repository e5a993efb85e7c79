import type { SurroundingText } from '../../platform/inputMethod';
import type { EditorField } from './EditorField';
import { StateContainer } from './StateContainer';

/** The selection, or the whole field if nothing is selected. */
export interface FieldContent {
  text: string;
  isSelection: boolean;
  /** True if the field may hold text beyond `maxLength`. */
  isTruncated: boolean;
  sessionId: number;
  maxLength: number;
}

interface Edit {
  field: EditorField;
  insertedText: string;
  replacedText: string;
}

function getContentRange(text: SurroundingText): SurroundingText {
  return text.selected === '' ? text : { ...text, before: '', after: '' };
}

function joinText({ before, selected, after }: SurroundingText): string {
  return before + selected + after;
}

function createRangeBeforeCursor(before: string): SurroundingText {
  return { before, selected: '', after: '' };
}

export async function readFieldContent(
  field: EditorField,
  maxLength: number,
): Promise<FieldContent | null> {
  const text = await field.readText(maxLength);
  if (text === null) {
    return null;
  }
  const range = getContentRange(text);
  return {
    text: joinText(range),
    isSelection: range.selected !== '',
    isTruncated: Math.max(range.before.length, range.after.length) >= maxLength,
    sessionId: field.editor.sessionId,
    maxLength,
  };
}

/** Inserts and replaces whole texts in the other app's field, with one level of undo. */
export class FieldEditor {
  readonly state = new StateContainer<{ lastEdit: Edit | null }>({
    lastEdit: null,
  });

  /** Replaces `trigger` if it is still before the cursor. */
  async insertText(
    field: EditorField,
    text: string,
    trigger?: string,
  ): Promise<void> {
    const hasReplacedTrigger =
      trigger !== undefined &&
      (await this.replaceRange(field, createRangeBeforeCursor(trigger), text));
    if (!hasReplacedTrigger) {
      const replacedText = field.getText()?.selected ?? '';
      field.insertText(text);
      this.recordEdit({ field, insertedText: text, replacedText });
    }
  }

  /** Resolves to false if the field no longer holds `content`. */
  async replaceContent(
    field: EditorField,
    content: FieldContent,
    text: string,
  ): Promise<boolean> {
    const currentText = await field.readText(content.maxLength);
    if (currentText === null || content.isTruncated) {
      return false;
    }
    const range = getContentRange(currentText);
    return (
      joinText(range) === content.text && this.replaceRange(field, range, text)
    );
  }

  /** Resolves to false if the inserted text is no longer before the cursor. */
  async undoEdit(): Promise<boolean> {
    const { lastEdit } = this.state.get();
    this.discardUndo();
    return (
      lastEdit !== null &&
      lastEdit.field.replaceText(
        createRangeBeforeCursor(lastEdit.insertedText),
        lastEdit.replacedText,
      )
    );
  }

  discardUndo(): void {
    this.state.update({ lastEdit: null });
  }

  private async replaceRange(
    field: EditorField,
    range: SurroundingText,
    text: string,
  ): Promise<boolean> {
    const result = field.replaceText(range, text);
    // Recorded before the field answers, so that a key typed meanwhile discards it.
    this.recordEdit({
      field,
      insertedText: text,
      replacedText: joinText(range),
    });
    const isReplaced = await result;
    if (!isReplaced) {
      this.discardUndo();
    }
    return isReplaced;
  }

  private recordEdit(edit: Edit): void {
    // Undo verifies the text first, which a field that cannot be read does not allow.
    this.state.update({ lastEdit: edit.field.getText() && edit });
  }
}
