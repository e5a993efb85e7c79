import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn } from './contentColumn';
import { SheetHost } from './SheetHost';

interface Props {
  header?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  sheet?: ReactNode;
  children: ReactNode;
}

/**
 * Keeps a screen clear of the system bars. `MainActivity` shrinks the root view
 * for the system keyboard, so no screen avoids the keyboard itself.
 */
export function ScreenLayout({
  header,
  footer,
  sheet,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <SheetHost sheet={sheet}>
      <View
        style={[
          styles.screen,
          {
            backgroundColor: colors.background,
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        {header}
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
