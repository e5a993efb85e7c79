import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Tree depth, from 0. */
  depth?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a picker. Its parent has the role `radiogroup`. */
export const RadioRow = memo(function RadioRow({
  label,
  description,
  icon,
  depth = 0,
  isSelected,
  onPress,
}: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { paddingStart: spacing.lg * (depth + 1) }]}
    >
      {icon && (
        <Icon icon={icon} color={isSelected ? 'primary' : 'foregroundMuted'} />
      )}
      <View style={styles.texts}>
        <AppText
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'primary' : 'foreground'}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText size="small" color="foregroundMuted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
