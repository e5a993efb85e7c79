import type { EditorState } from '../../platform/inputMethod';

export type FieldVariant =
  'text' | 'email' | 'url' | 'number' | 'phone' | 'datetime';

export type Capitalization = 'none' | 'sentences' | 'words' | 'characters';

export type EnterAction =
  'newline' | 'go' | 'search' | 'send' | 'next' | 'done' | 'previous';

/** What a field asks of the keys. */
export interface FieldTraits {
  variant: FieldVariant;
  capitalization: Capitalization;
  enterAction: EnterAction;
  /** The app's own name for `enterAction`. */
  enterLabel: string | null;
  isPassword: boolean;
  /** A password field, or one that forbids personalized learning. */
  isPrivate: boolean;
  allowsSuggestions: boolean;
}

/** A field counts as a password field until its type is known. */
export const UNKNOWN_FIELD_TRAITS: FieldTraits = {
  variant: 'text',
  capitalization: 'none',
  enterAction: 'newline',
  enterLabel: null,
  isPassword: true,
  isPrivate: true,
  allowsSuggestions: false,
};

// Values of android.text.InputType.
export const TYPE_NULL = 0;
const CLASS_MASK = 0xf;
const CLASS_TEXT = 0x1;
const CLASS_AND_VARIATION_MASK = 0xfff;
const FLAG_CAP_CHARACTERS = 0x1000;
const FLAG_CAP_WORDS = 0x2000;
const FLAG_CAP_SENTENCES = 0x4000;
const FLAG_NO_SUGGESTIONS = 0x80000;
const TEXT_PERSON_NAME = 0x61;
const TEXT_POSTAL_ADDRESS = 0x71;
/** Text, visible, web and number passwords. */
const PASSWORD_TYPES = [0x81, 0x91, 0xe1, 0x12];
const VARIANT_BY_CLASS: Record<number, FieldVariant> = {
  0x2: 'number',
  0x3: 'phone',
  0x4: 'datetime',
};
const VARIANT_BY_TYPE: Record<number, FieldVariant> = {
  0x11: 'url',
  0x21: 'email',
  0xd1: 'email',
};

// Values of android.view.inputmethod.EditorInfo.
const ACTION_MASK = 0xff;
const FLAG_NO_PERSONALIZED_LEARNING = 0x1000000;
const FLAG_NO_ENTER_ACTION = 0x40000000;
const ENTER_ACTION_BY_ID: Record<number, EnterAction> = {
  2: 'go',
  3: 'search',
  4: 'send',
  5: 'next',
  6: 'done',
  7: 'previous',
};

function getCapitalization(inputType: number): Capitalization {
  if (inputType & FLAG_CAP_CHARACTERS) {
    return 'characters';
  }
  if (inputType & FLAG_CAP_WORDS) {
    return 'words';
  }
  return inputType & FLAG_CAP_SENTENCES ? 'sentences' : 'none';
}

/** Returns the id that Enter performs, or null if Enter inserts a newline. */
export function getEnterActionId(editor: EditorState): number | null {
  if (editor.imeOptions & FLAG_NO_ENTER_ACTION) {
    return null;
  }
  if (editor.actionLabel !== null) {
    return editor.actionId;
  }
  const actionId = editor.imeOptions & ACTION_MASK;
  return actionId in ENTER_ACTION_BY_ID ? actionId : null;
}

export function classifyField(editor: EditorState): FieldTraits {
  const { inputType, imeOptions } = editor;
  const type = inputType & CLASS_AND_VARIATION_MASK;
  const variant =
    VARIANT_BY_CLASS[inputType & CLASS_MASK] ?? VARIANT_BY_TYPE[type] ?? 'text';
  const isPassword = PASSWORD_TYPES.includes(type);
  const isPrivate =
    isPassword || (imeOptions & FLAG_NO_PERSONALIZED_LEARNING) !== 0;
  const isProse =
    (inputType & CLASS_MASK) === CLASS_TEXT &&
    variant === 'text' &&
    !isPassword;
  const actionId = getEnterActionId(editor);
  return {
    variant,
    capitalization: isProse ? getCapitalization(inputType) : 'none',
    enterAction:
      actionId === null ? 'newline' : (ENTER_ACTION_BY_ID[actionId] ?? 'go'),
    enterLabel: actionId === null ? null : editor.actionLabel,
    isPassword,
    isPrivate,
    allowsSuggestions:
      isProse &&
      !isPrivate &&
      (inputType & FLAG_NO_SUGGESTIONS) === 0 &&
      type !== TEXT_PERSON_NAME &&
      type !== TEXT_POSTAL_ADDRESS,
  };
}
