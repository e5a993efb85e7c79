import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/layout';
import { LEVEL_HISTORY_LENGTH } from '../../../store/ai/dictationSlice';
import { SILENCE_DECIBELS } from '../../../store/ai/RecordingSession';
import { useTheme } from '../../../theme/ThemeContext';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 40;

interface Props {
  /** In dBFS, oldest first. */
  levels: number[];
}

function getBarHeight(decibels = SILENCE_DECIBELS): number {
  const loudness = 1 - decibels / SILENCE_DECIBELS;
  return clamp(loudness * MAX_BAR_HEIGHT, BAR_WIDTH, MAX_BAR_HEIGHT);
}

export function LevelMeter({ levels }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: getBarHeight(levels[index]),
              backgroundColor:
                index < levels.length ? colors.primary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BAR_WIDTH,
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
