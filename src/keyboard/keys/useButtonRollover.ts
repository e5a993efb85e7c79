import type { RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import { useKeyboard } from '../KeyboardContext';
import { readTouches } from './readTouches';

/** Returns the props with which the root view passes the touches of its buttons to `ButtonRollover`. */
export function useButtonRollover(keysRef: RefObject<View | null>): ViewProps {
  const { rollover, touches } = useKeyboard();

  const handleTouchStart = (event: GestureResponderEvent): void => {
    if (event.nativeEvent.touches.length === 1) {
      rollover.startGesture();
    } else if (keysRef.current !== null) {
      readTouches(event, keysRef.current)
        .filter(({ id, point }) => point.y >= 0 && !touches.hasTouch(id))
        .forEach(({ point }) => rollover.addKeyTouch(point));
    }
  };
  const handleTouchEnd = (event: GestureResponderEvent): void =>
    rollover.endTouch(event.nativeEvent.touches.length);

  return {
    onTouchStart: handleTouchStart,
    onTouchEnd: handleTouchEnd,
    onTouchCancel: handleTouchEnd,
    onStartShouldSetResponderCapture: event =>
      event.nativeEvent.touches.length > 1 && rollover.isButtonReleased,
  };
}
