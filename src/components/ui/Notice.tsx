import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const SEVERITIES = {
  info: { color: 'primary', icon: Info },
  warning: { color: 'warning', icon: TriangleAlert },
  error: { color: 'error', icon: CircleAlert },
} as const;

interface Props {
  message: string;
  severity?: keyof typeof SEVERITIES;
  icon?: LucideIcon;
  /** Leaves out the tinted box, as under an input. */
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Notice = memo(function Notice({
  message,
  severity = 'error',
  icon = SEVERITIES[severity].icon,
  isPlain = false,
  style,
}: Props) {
  const { colors, outline } = useTheme();
  const { color } = SEVERITIES[severity];
  useAnnouncement(message);
  return (
    <View
      accessible
      role={severity === 'info' ? 'status' : 'alert'}
      style={[
        styles.row,
        !isPlain && [
          styles.box,
          outline,
          { backgroundColor: colors[`${color}Tint`] },
        ],
        style,
      ]}
    >
      <Icon icon={icon} size={isPlain ? 'sm' : 'md'} color={color} />
      <AppText size="small" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  message: { flex: 1 },
});
