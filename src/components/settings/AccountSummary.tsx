import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import type { Account } from '../../domain/records';
import { useTheme } from '../../theme/ThemeContext';
import { truncateCodePoints } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';

const ROLE_LABELS = { member: 'Member', manager: 'Manager' };
const AVATAR_SIZE = 48;

interface Props {
  account: Account;
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => truncateCodePoints(word, 1))
    .join('')
    .toUpperCase();
}

export function AccountSummary({ account }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: colors.primaryTint }]}
      >
        <AppText weight="semibold" color="primary" allowFontScaling={false}>
          {getInitials(account.displayName)}
        </AppText>
      </View>
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText weight="semibold" style={styles.name}>
            {account.displayName}
          </AppText>
          <Tag label={ROLE_LABELS[account.role]} isTinted />
        </View>
        <AppText size="small" color="foregroundMuted">
          {account.email}
        </AppText>
        <AppText size="small" color="foregroundMuted">
          {account.companyName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
