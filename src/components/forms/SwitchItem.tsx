import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { ListItem } from '../ui/ListItem';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch. It draws the toggle, since a `Switch` inside it would be a second control. */
export function SwitchItem({
  value,
  onChange,
  ...itemProps
}: Props): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.item}>
        <ListItem {...itemProps} />
      </View>
      <View
        style={[
          styles.track,
          outline,
          value && styles.checkedTrack,
          {
            backgroundColor: value ? colors.primary : colors.controlBackground,
          },
        ]}
      >
        <View
          style={[
            styles.thumb,
            {
              backgroundColor: value
                ? colors.onPrimary
                : colors.foregroundMuted,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  item: { flex: 1 },
  track: { width: 46, padding: spacing.xs, borderRadius: radii.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
});
