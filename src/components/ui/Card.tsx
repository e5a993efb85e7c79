import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        outline,
        { backgroundColor: colors.cardBackground },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md, overflow: 'hidden' },
});
