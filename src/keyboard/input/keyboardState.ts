import type { Panel } from './panel';
import { PanelMemory } from './PanelMemory';
import type { Restriction } from './restrictions';
import type { TextBuffer } from './TextBuffer';

export interface KeyboardState {
  /** Null while the keyboard is hidden or the field is not known yet. */
  sessionId: number | null;
  packageName: string;
  isPrivate: boolean;
  restriction: Restriction | null;
  /** Changes when the other app changes its field's text or selection. */
  fieldRevision: number;
  panel: Panel | null;
  memory: PanelMemory;
  focusedInput: TextBuffer | null;
  isEmojiPickerOpen: boolean;
  /** Set while the keys type into the emoji search. */
  emojiQuery: TextBuffer | null;
  /** An object, so that a repeated message counts as a new notice. */
  notice: { message: string } | null;
}

export function createInitialState(): KeyboardState {
  return {
    sessionId: null,
    packageName: '',
    isPrivate: true,
    restriction: 'starting',
    fieldRevision: 0,
    panel: null,
    memory: new PanelMemory(),
    focusedInput: null,
    isEmojiPickerOpen: false,
    emojiQuery: null,
    notice: null,
  };
}
