import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';

interface Props {
  label: string;
  isTinted?: boolean;
}

export const Tag = memo(function Tag({ label, isTinted = false }: Props) {
  const { colors, outline } = useTheme();
  return (
    <AppText
      size={isTinted ? 'small' : 'caption'}
      weight={isTinted ? 'semibold' : 'regular'}
      color={isTinted ? 'primary' : 'foregroundMuted'}
      numberOfLines={1}
      style={[
        styles.tag,
        outline,
        {
          backgroundColor:
            colors[isTinted ? 'primaryTint' : 'controlBackground'],
        },
      ]}
    >
      {label}
    </AppText>
  );
});

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
});
