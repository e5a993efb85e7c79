import { useCallback, useEffect, useLayoutEffect, type ReactNode } from 'react';
import type { Capitalization, EnterAction } from './input/fieldTraits';
import { useKeyboard, useKeyboardState } from './KeyboardContext';
import { BufferInput, type BufferInputProps } from './textInput/BufferInput';

interface Props extends BufferInputProps {
  autoFocus?: boolean;
  capitalization?: Capitalization;
  /** By default a newline in a multi-line input, and otherwise Done. */
  enterAction?: EnterAction;
  /** By default Enter's action removes the focus. */
  onSubmit?: () => void;
}

/** A panel's text input. While it has focus, the keys type into its buffer. */
export function PanelInput({
  isMultiline = false,
  autoFocus = false,
  capitalization = isMultiline ? 'sentences' : 'none',
  enterAction = isMultiline ? 'newline' : 'done',
  onSubmit,
  ...boxProps
}: Props): ReactNode {
  const { buffer } = boxProps;
  const keyboard = useKeyboard();
  const isFocused = useKeyboardState(state => state.focusedInput === buffer);
  const focusInput = useCallback(
    () => keyboard.focusInput(buffer),
    [keyboard, buffer],
  );

  useLayoutEffect(() => {
    buffer.setOptions({
      isMultiline,
      capitalization,
      enterAction,
      onSubmit: onSubmit ?? (() => keyboard.blurInput()),
    });
  }, [keyboard, buffer, isMultiline, capitalization, enterAction, onSubmit]);

  useEffect(() => {
    keyboard.typing.refreshTraits();
  }, [keyboard, capitalization, enterAction]);

  useLayoutEffect(() => {
    if (autoFocus) {
      focusInput();
    }
  }, [autoFocus, focusInput]);

  useLayoutEffect(
    () => () => {
      if (keyboard.state.get().focusedInput === buffer) {
        keyboard.blurInput();
      }
    },
    [keyboard, buffer],
  );

  return (
    <BufferInput
      {...boxProps}
      isMultiline={isMultiline}
      isFocused={isFocused}
      onFocus={focusInput}
    />
  );
}
