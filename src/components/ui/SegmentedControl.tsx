import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;
/** Keeps the segments on one line on most phones. */
const MAX_FONT_SCALE = 1.3;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  trackColor = 'controlBackground',
  style,
}: Props<Value>): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        outline,
        { backgroundColor: colors[trackColor] },
        style,
      ]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'primary' : 'foregroundMuted';
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              { minWidth: `${Math.floor(100 / segments.length)}%` },
            ]}
          >
            <View
              style={[
                styles.thumb,
                isSelected && [
                  outline,
                  { backgroundColor: colors.selectedBackground },
                ],
              ]}
            >
              {segment.icon && (
                <Icon icon={segment.icon} size="sm" color={color} />
              )}
              <AppText
                size="small"
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.md },
  segment: { flexGrow: 1, maxWidth: '100%', padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md - THUMB_INSET,
  },
  label: { flexShrink: 1 },
});
