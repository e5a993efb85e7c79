import { useCallback, useEffect } from 'react';
import type { PanelMemory } from './input/PanelMemory';
import { StateContainer } from './input/StateContainer';
import type { TextBuffer } from './input/TextBuffer';
import { useKeyboard, useKeyboardState } from './KeyboardContext';
import { useContainerState } from './useContainerState';

function usePanelMemory(): PanelMemory {
  return useKeyboardState(state => state.memory);
}

/** A buffer that survives a short app switch. `key` is `<panel name>.<input name>`. */
export function usePanelBuffer(key: string): TextBuffer {
  return usePanelMemory().getBuffer(key);
}

/** State that survives a short app switch. `key` is `<panel name>.<value name>`. */
export function useRetainedState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const container = usePanelMemory().getValue(
    key,
    () => new StateContainer({ value: initialValue }),
  );
  return [
    useContainerState(container, state => state.value),
    useCallback(value => container.update({ value }), [container]),
  ];
}

export function useBufferText(buffer: TextBuffer): string {
  return useContainerState(buffer.state, state => state.text);
}

/** Sends the toolbar's Paste to `buffer` while no input has focus. */
export function usePasteTarget(buffer: TextBuffer, onPaste?: () => void): void {
  const keyboard = useKeyboard();
  useEffect(() => {
    keyboard.clipboard.setPasteTarget({ buffer, onPaste });
    return () => keyboard.clipboard.setPasteTarget(null);
  }, [keyboard, buffer, onPaste]);
}
