import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/layout';

interface Props {
  children: ReactNode;
}

/** Buttons of equal width. */
export function ButtonRow({ children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  cell: { flex: 1 },
});
