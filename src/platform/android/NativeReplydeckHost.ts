import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type {
  EditorState,
  KeyboardSetupStatus,
  TextSnapshot,
} from '../inputMethod';

/** Codegen generates the base class of ReplydeckHostModule.kt from this interface. */
export interface Spec extends TurboModule {
  getApiBaseUrl(): string;
  getForegroundStatus(): Promise<boolean>;

  getEditorState(): Promise<EditorState | null>;
  readText(sessionId: number, maxLength: number): Promise<TextSnapshot>;
  commitText(sessionId: number, text: string): void;
  deleteText(sessionId: number, length: number): void;
  replaceText(
    sessionId: number,
    before: string,
    selected: string,
    after: string,
    text: string,
  ): Promise<boolean>;
  sendKey(sessionId: number, keyCode: number): void;
  performEditorAction(sessionId: number, actionId: number): void;

  setKeyboardFrame(heightDp: number, backgroundColor: string): void;
  performHapticFeedback(): void;
  switchToNextKeyboard(): void;

  getSetupStatus(): Promise<KeyboardSetupStatus>;
  openInputSettings(): void;
  showInputPicker(): void;

  /** Resolves when the prompt closes, whatever the answer is. */
  showMicrophonePrompt(): Promise<void>;
  createRecordingPath(): Promise<string>;
  deleteRecordings(): Promise<void>;
}

export function getNativeHost(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('ReplydeckHost');
}
