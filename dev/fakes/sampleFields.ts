import type { EditorState } from '../../src/platform/inputMethod';

export type FieldDescription = Pick<EditorState, 'inputType' | 'imeOptions'> &
  Partial<Omit<EditorState, 'sessionId'>>;

// Values of android.text.InputType and android.view.inputmethod.EditorInfo.
const TEXT = 0x1;
const PROSE = TEXT | 0x4000 | 0x8000; // CAP_SENTENCES and AUTO_CORRECT.
const MULTI_LINE = 0x20000;
const NO_SUGGESTIONS = 0x80000;
const ACTION_GO = 2;
const ACTION_SEARCH = 3;
export const ACTION_SEND = 4;
const ACTION_NEXT = 5;
const ACTION_DONE = 6;
const NO_ENTER_ACTION = 0x40000000;
const NO_PERSONALIZED_LEARNING = 0x1000000;

export const sampleFields = {
  /** Enter sends the message. */
  chat: { inputType: PROSE, imeOptions: ACTION_SEND },
  /** Enter inserts a newline. */
  multiLine: {
    inputType: PROSE | MULTI_LINE,
    imeOptions: ACTION_SEND | NO_ENTER_ACTION,
  },
  /** No capitalization. */
  search: { inputType: TEXT, imeOptions: ACTION_SEARCH },
  noSuggestions: { inputType: TEXT | NO_SUGGESTIONS, imeOptions: ACTION_DONE },
  email: { inputType: 0x21, imeOptions: ACTION_NEXT },
  url: { inputType: 0x11, imeOptions: ACTION_GO },
  number: { inputType: 0x2, imeOptions: ACTION_DONE },
  phone: { inputType: 0x3, imeOptions: ACTION_DONE },
  password: { inputType: 0x81, imeOptions: ACTION_DONE },
  visiblePassword: { inputType: 0x91, imeOptions: ACTION_DONE },
  webPassword: { inputType: 0xe1, imeOptions: ACTION_DONE },
  numberPassword: { inputType: 0x12, imeOptions: ACTION_DONE },
  noLearning: {
    inputType: PROSE,
    imeOptions: ACTION_DONE | NO_PERSONALIZED_LEARNING,
  },
  /** TYPE_NULL: takes key events, and its text cannot be read. */
  terminal: { inputType: 0, imeOptions: 0 },
} satisfies Record<string, FieldDescription>;
