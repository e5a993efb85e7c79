import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { ToastContent } from './ToastContext';

const ICON_PROPS_BY_KIND = {
  success: { icon: CircleCheck, color: 'primary' },
  info: { icon: Info, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

export function ToastCard({ kind, title, message }: ToastContent): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(message === undefined ? title : `${title}. ${message}`);
  return (
    <View
      accessible
      role="status"
      style={[
        styles.card,
        {
          backgroundColor: colors.selectedBackground,
          borderColor: colors.divider,
        },
      ]}
    >
      <Icon {...ICON_PROPS_BY_KIND[kind]} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        {message !== undefined && <AppText size="small">{message}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.lg,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'none',
  },
  texts: { flexShrink: 1 },
});
