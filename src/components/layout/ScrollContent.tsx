import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../constants/layout';
import { contentColumn } from './contentColumn';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen: a padded column with a gap between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: Props): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
