import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext';

const DISPLACEMENT_ANIMATION = { duration: 120 };

export interface Drag {
  fromIndex: number;
  toIndex: number;
  height: number;
  translationY: number;
}

interface Props {
  index: number;
  drag: SharedValue<Drag | null>;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

function getTranslationY(index: number, drag: Drag | null): number {
  'worklet';
  if (drag === null) {
    return 0;
  }
  if (index === drag.fromIndex) {
    return drag.translationY;
  }
  const isPassedDownward = index > drag.fromIndex && index <= drag.toIndex;
  const isPassedUpward = index < drag.fromIndex && index >= drag.toIndex;
  const direction = Number(isPassedUpward) - Number(isPassedDownward);
  return withTiming(direction * drag.height, DISPLACEMENT_ANIMATION);
}

/** Follows the finger while it is dragged, and makes room for a dragged sibling. */
export function SortableItem({
  index,
  drag,
  onHeightChange,
  children,
}: Props): ReactNode {
  const { controlBackground } = useTheme().colors;
  const style = useAnimatedStyle(() => {
    const isDragged = drag.value?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? controlBackground : 'transparent',
      transform: [{ translateY: getTranslationY(index, drag.value) }],
    };
  });
  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={style}
    >
      {children}
    </Animated.View>
  );
}
