import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import type { Point, Size } from '../input/geometry';
import { useKeyboard } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import { Key } from './Key';
import { KeyPopups } from './KeyPopups';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

/** One touch surface for all keys. `width` is that of the keys, which it centers. */
export const KeyArea = memo(function KeyArea({ width, height }: Size) {
  const { inputMethod } = usePlatform();
  const { typing, touches } = useKeyboard();
  const typingState = useContainerState(typing.state, state => state);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const keysRef = useRef<View>(null);
  const originRef = useRef<Point>({ x: 0, y: 0 });

  useLayoutEffect(() => {
    typing.setSize({ width, height });
    return () => touches.cancelAllTouches();
  }, [typing, touches, width, height]);

  const showInputPicker = useCallback(
    () => inputMethod.showInputPicker(),
    [inputMethod],
  );

  // `locationX` and `locationY` are relative to the first finger's view, and can be stale.
  // `measure` calls back synchronously.
  const measureOrigin = (): void => {
    keysRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
      originRef.current = { x: pageX, y: pageY };
    });
  };

  const forEachTouch = (
    event: GestureResponderEvent,
    handleTouch: (id: number, point: Point) => void,
  ): void => {
    const { x, y } = originRef.current;
    for (const touch of event.nativeEvent.changedTouches) {
      handleTouch(Number(touch.identifier), {
        x: touch.pageX - x,
        y: touch.pageY - y,
      });
    }
  };

  return (
    <View
      role="group"
      aria-label="Keys"
      onTouchStart={event => {
        measureOrigin();
        forEachTouch(event, (id, point) => touches.startTouch(id, point));
      }}
      onTouchMove={event =>
        forEachTouch(event, (id, point) => touches.moveTouch(id, point))
      }
      onTouchEnd={event =>
        forEachTouch(event, (id, point) => touches.endTouch(id, point))
      }
      onTouchCancel={event =>
        forEachTouch(event, id => touches.cancelTouch(id))
      }
      // A key that unmounts on a page change would take its touch events with
      // it, so keys are touch targets only for a screen reader's exploration.
      style={[styles.area, !isScreenReaderEnabled && styles.singleTarget]}
    >
      <View ref={keysRef} collapsable={false} style={{ width, height }}>
        {typingState.geometry.keys.map(positionedKey => (
          <Key
            key={positionedKey.id}
            positionedKey={positionedKey}
            typingState={typingState}
            onShowInputPicker={showInputPicker}
          />
        ))}
        <KeyPopups areaWidth={width} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { alignItems: 'center' },
  singleTarget: { pointerEvents: 'box-only' },
});
