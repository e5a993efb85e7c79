import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const BADGE_SIZE = 36;
const STATES = {
  done: { background: 'primary', foreground: 'onPrimary' },
  current: { background: 'primaryTint', foreground: 'primary' },
  upcoming: { background: 'controlBackground', foreground: 'foregroundMuted' },
} as const;

interface Props {
  number: number;
  title: string;
  description: string;
  state: keyof typeof STATES;
}

export function SetupStep({
  number,
  title,
  description,
  state,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = STATES[state];
  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${number}, ${state}: ${title}. ${description}`}
      style={styles.row}
    >
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {state === 'done' ? (
          <Icon icon={Check} color={foreground} />
        ) : (
          <AppText
            weight="semibold"
            color={foreground}
            allowFontScaling={false}
          >
            {number}
          </AppText>
        )}
      </View>
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText size="small" color="foregroundMuted">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
});
