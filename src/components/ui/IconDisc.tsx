import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from './Icon';

const DIAMETERS = { md: 36, lg: 56, xl: 80 };

interface Props {
  icon: LucideIcon;
  size?: keyof typeof DIAMETERS;
  color?: 'primary' | 'error';
}

export const IconDisc = memo(function IconDisc({
  icon,
  size = 'md',
  color = 'primary',
}: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        {
          width: DIAMETERS[size],
          height: DIAMETERS[size],
          backgroundColor: colors[`${color}Tint`],
        },
      ]}
    >
      <Icon icon={icon} size={size} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
