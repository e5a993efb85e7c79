import { memo, useLayoutEffect, type RefObject } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Point, Size } from '../input/geometry';
import { useKeyboard } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import { Key } from './Key';
import { KeyPopups } from './KeyPopups';
import { readTouches } from './readTouches';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

interface Props extends Size {
  keysRef: RefObject<View | null>;
}

/** One touch surface for all keys. `width` is that of the keys, which it centers. */
export const KeyArea = memo(function KeyArea({
  width,
  height,
  keysRef,
}: Props) {
  const { typing, touches } = useKeyboard();
  const typingState = useContainerState(typing.state, state => state);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useLayoutEffect(() => {
    typing.setSize({ width, height });
    return () => touches.cancelAllTouches();
  }, [typing, touches, width, height]);

  const forEachTouch = (
    event: GestureResponderEvent,
    handleTouch: (id: number, point: Point) => void,
  ): void =>
    readTouches(event, keysRef.current).forEach(({ id, point }) =>
      handleTouch(id, point),
    );

  return (
    <View
      role="group"
      aria-label="Keys"
      onTouchStart={event =>
        forEachTouch(event, (id, point) => touches.startTouch(id, point))
      }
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
