import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Whether its panel is open, which draws it as a tinted pill. */
  isExpanded?: boolean;
  isLabelVisible?: boolean;
  isDisabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  color,
  isExpanded,
  isLabelVisible = false,
  isDisabled = false,
}: Props): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isLabelVisible ? styles.labelButton : styles.iconButton,
      ]}
    >
      {isExpanded ? (
        <View
          style={[
            styles.pill,
            isLabelVisible && styles.labelPill,
            outline,
            { backgroundColor: colors.primaryTint },
          ]}
        >
          <Icon icon={icon} size="md" color="primary" />
          {isLabelVisible && (
            <AppText
              numberOfLines={1}
              style={styles.label}
              size="small"
              weight="semibold"
              color="primary"
            >
              {label}
            </AppText>
          )}
        </View>
      ) : (
        <Icon icon={icon} size="lg" color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  iconButton: { flex: 1 },
  labelButton: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    height: 36,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  labelPill: { paddingRight: 14 },
  label: { flexShrink: 1 },
});
