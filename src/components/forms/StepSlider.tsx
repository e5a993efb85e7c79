import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radii, spacing } from '../../constants/layout';
import { getOptionLabel, type Option } from '../../constants/options';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../ui/AppText';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 4;
const ACTIVATION_DISTANCE = 8;
/** The labels share one line. */
const MAX_FONT_SCALE = 1.5;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A slider with one stop per option, each centered in a column of equal width. */
export function StepSlider<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const savedIndex = options.findIndex(option => option.value === value);
  const index = draggedIndex ?? savedIndex;
  const columnWidth = width / options.length;

  function getIndexAt(x: number): number {
    const column = Math.floor(x / columnWidth);
    return clamp(column, 0, options.length - 1);
  }

  function selectIndex(nextIndex: number): void {
    const option = options[nextIndex];
    if (option !== undefined && nextIndex !== savedIndex) {
      onChange(option.value);
    }
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({ x }) => setDraggedIndex(getIndexAt(x)))
      .onEnd(({ x }) => selectIndex(getIndexAt(x)))
      .onFinalize(() => setDraggedIndex(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => selectIndex(getIndexAt(x))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={options.length - 1}
        aria-valuenow={savedIndex}
        aria-valuetext={getOptionLabel(options, value)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectIndex(savedIndex + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View
          style={[
            styles.track,
            {
              marginHorizontal: columnWidth / 2,
              backgroundColor: colors.divider,
            },
          ]}
        >
          <View
            style={[
              styles.fill,
              { width: index * columnWidth, backgroundColor: colors.primary },
            ]}
          />
          <View
            style={[
              styles.thumb,
              draggedIndex !== null && styles.draggedThumb,
              { backgroundColor: colors.primary },
            ]}
          />
        </View>
        <View style={styles.labels}>
          {options.map((option, optionIndex) => (
            <AppText
              key={option.value}
              size="small"
              weight={optionIndex === index ? 'semibold' : 'regular'}
              color={optionIndex === index ? 'primary' : 'foregroundMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { gap: spacing.lg, paddingVertical: spacing.md },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
  },
  draggedThumb: { transform: [{ scale: 1.25 }] },
  labels: { flexDirection: 'row' },
  label: { flex: 1, textAlign: 'center' },
});
