import type { GestureResponderEvent, View } from 'react-native';
import type { Point } from '../input/geometry';

/**
 * Returns the changed touches of `event` relative to `keysView`. An event's own
 * `locationX` and `locationY` are relative to the first finger's view.
 */
export function readTouches(
  event: GestureResponderEvent,
  keysView: View | null,
): { id: number; point: Point }[] {
  let origin: Point = { x: 0, y: 0 };
  // The keys move within the page when the window resizes, even during a touch.
  // `measure` calls back synchronously.
  keysView?.measure((_x, _y, _width, _height, pageX, pageY) => {
    origin = { x: pageX, y: pageY };
  });
  return Array.from(event.nativeEvent.changedTouches, touch => ({
    id: Number(touch.identifier),
    point: { x: touch.pageX - origin.x, y: touch.pageY - origin.y },
  }));
}
