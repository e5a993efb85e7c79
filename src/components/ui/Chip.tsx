import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Marks a chip that opens a picker. */
  hasChevron?: boolean;
  isTinted?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export const Chip = memo(function Chip({
  label,
  onPress,
  icon,
  hasChevron = false,
  isTinted = false,
  isDisabled = false,
  'aria-label': accessibleLabel = label,
}: Props) {
  const { colors } = useTheme();
  const iconColor = isTinted ? 'primary' : 'foregroundMuted';
  return (
    <Touchable
      aria-label={accessibleLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor:
              colors[isTinted ? 'primaryTint' : 'cardBackground'],
            borderColor: colors[isTinted ? 'primaryTint' : 'divider'],
          },
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color={iconColor} />}
        <AppText
          size="small"
          weight={isTinted ? 'semibold' : 'regular'}
          color={isTinted ? 'primary' : 'foreground'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasChevron && <Icon icon={ChevronDown} size="sm" color={iconColor} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
