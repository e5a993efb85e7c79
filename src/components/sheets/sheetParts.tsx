import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';

export const HANDLE_HEIGHT = 20;

export function Backdrop({
  style,
  ...props
}: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

export function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        outline,
        { backgroundColor: colors.cardBackground },
      ]}
    />
  );
}

export function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View
        style={[styles.grip, { backgroundColor: colors.foregroundMuted }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 36, height: 4, borderRadius: radii.pill },
});
