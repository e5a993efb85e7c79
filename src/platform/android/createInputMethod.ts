import { DeviceEventEmitter } from 'react-native';
import type { EditorKey, InputMethod } from '../inputMethod';
import type { Spec as NativeHost } from './NativeReplydeckHost';

/** The `KEYCODE_*` constants of Android's `KeyEvent`. */
const KEY_CODES: Record<EditorKey, number> = {
  left: 21,
  right: 22,
  enter: 66,
  delete: 67,
};

export function createInputMethod(host: NativeHost): InputMethod {
  return {
    getEditorState: () => host.getEditorState(),
    subscribe(listener) {
      const subscription = DeviceEventEmitter.addListener(
        'replydeckInputMethod',
        listener,
      );
      return () => subscription.remove();
    },
    readText: (sessionId, maxLength) => host.readText(sessionId, maxLength),

    commitText: (sessionId, text) => host.commitText(sessionId, text),
    deleteText: (sessionId, length) => host.deleteText(sessionId, length),
    replaceText: (sessionId, { before, selected, after }, text) =>
      host.replaceText(sessionId, before, selected, after, text),
    sendKey: (sessionId, key) => host.sendKey(sessionId, KEY_CODES[key]),
    performEditorAction: (sessionId, actionId) =>
      host.performEditorAction(sessionId, actionId),

    setKeyboardFrame: (heightDp, backgroundColor) =>
      host.setKeyboardFrame(heightDp, backgroundColor),
    performHapticFeedback: () => host.performHapticFeedback(),
    switchToNextKeyboard: () => host.switchToNextKeyboard(),

    getSetupStatus: () => host.getSetupStatus(),
    openInputSettings: () => host.openInputSettings(),
    showInputPicker: () => host.showInputPicker(),
  };
}
