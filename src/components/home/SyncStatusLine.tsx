import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../ui/AppText';

/** The line is in a header that does not scroll. */
const MAX_FONT_SCALE = 1.3;

function useSyncSummary(): { label: string; color: ColorName } {
  const { pendingCount, hasFailed, isFirstSync, isRefreshing } =
    useSyncStatus();
  const isOnline = useIsOnline();
  if (pendingCount > 0) {
    const label = `${formatCount(pendingCount, 'change')} waiting`;
    return { label, color: 'warning' };
  }
  if (!isOnline) {
    return { label: 'Offline', color: 'foregroundMuted' };
  }
  if (hasFailed) {
    return { label: 'Can’t sync, retrying', color: 'error' };
  }
  return isFirstSync || isRefreshing
    ? { label: 'Syncing…', color: 'foregroundMuted' }
    : { label: 'Up to date', color: 'primary' };
}

export function SyncStatusLine(): ReactNode {
  const { colors } = useTheme();
  const { account } = useSession();
  const { label, color } = useSyncSummary();
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText
        size="small"
        color="foregroundMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {`${account?.companyName} · ${label}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  text: { flex: 1 },
});
