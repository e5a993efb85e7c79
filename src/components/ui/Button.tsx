import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'modifierKeyBackground', foreground: 'foreground' },
  destructive: { background: 'errorTint', foreground: 'error' },
  text: { background: null, foreground: 'primary' },
  mutedText: { background: null, foreground: 'foregroundMuted' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Draws a smaller pill inside the same touch target. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of `icon` and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleLabel = label,
  style,
}: Props) {
  const { colors, outline } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          background
            ? [outline, { backgroundColor: colors[background] }]
            : styles.textOnly,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          icon && (
            <Icon
              icon={icon}
              size={isCompact ? 'sm' : 'md'}
              color={foreground}
            />
          )
        )}
        <AppText
          size={isCompact ? 'small' : 'body'}
          weight="semibold"
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compactPill: {
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
  },
  textOnly: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
