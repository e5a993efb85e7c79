import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** The open sheet, or a falsy value. */
  sheet: ReactNode;
  children: ReactNode;
}

/** Draws `sheet` over `children`, which screen readers then skip. */
export function SheetHost({ sheet, children }: Props): ReactNode {
  return (
    <View style={styles.fill}>
      {/* A view that stops being flattened moves its children to a new parent, which resets their focus. */}
      <View
        aria-hidden={Boolean(sheet)}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
