import { createContext, useContext } from 'react';
import type { KeyboardController } from './input/KeyboardController';
import type { KeyboardState } from './input/keyboardState';
import { useContainerState } from './useContainerState';

interface PanelLayout {
  height: number;
  /** True while one of the panel's inputs has focus and the keys are below it. */
  isCompact: boolean;
}

export const KeyboardContext = createContext<KeyboardController | null>(null);

export const PanelLayoutContext = createContext<PanelLayout>({
  height: 0,
  isCompact: false,
});

export function useKeyboard(): KeyboardController {
  const keyboard = useContext(KeyboardContext);
  if (keyboard === null) {
    throw new Error('useKeyboard requires a KeyboardContext provider.');
  }
  return keyboard;
}

export function useKeyboardState<Value>(
  select: (state: KeyboardState) => Value,
): Value {
  return useContainerState(useKeyboard().state, select);
}

export function useFieldRevision(): number {
  return useKeyboardState(state => state.fieldRevision);
}

export function usePanelLayout(): PanelLayout {
  return useContext(PanelLayoutContext);
}
