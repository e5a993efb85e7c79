import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  valueColor?: ColorName;
  isDestructive?: boolean;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  /** Without it the row is plain text. */
  onPress?: () => void;
}

export const ListItem = memo(function ListItem({
  label,
  icon,
  description,
  value,
  valueColor = 'foregroundMuted',
  isDestructive = false,
  onPress,
  hasChevron = onPress !== undefined && !isDestructive,
}: Props) {
  const Row = onPress ? Touchable : View;
  return (
    <Row onPress={onPress} style={styles.row}>
      {icon && (
        <IconDisc icon={icon} color={isDestructive ? 'error' : 'primary'} />
      )}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <AppText
            weight="semibold"
            color={isDestructive ? 'error' : 'foreground'}
            style={styles.shrinking}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText size="small" color={valueColor} style={styles.shrinking}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText size="small" color="foregroundMuted">
            {description}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
