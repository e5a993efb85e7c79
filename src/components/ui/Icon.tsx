import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { iconSizes } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';

interface Props {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon: the control around it carries the accessible label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'md',
  color = 'foregroundMuted',
  isFilled = false,
}: Props) {
  const { colors } = useTheme();
  return (
    <Glyph
      size={iconSizes[size]}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
