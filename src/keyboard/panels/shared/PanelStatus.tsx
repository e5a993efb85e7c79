import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusView } from '../../../components/ui/StatusView';
import { PanelScrollView } from './PanelScrollView';

/** A `StatusView` that scrolls where the panel is too short for it. */
export function PanelStatus(
  props: ComponentProps<typeof StatusView>,
): ReactNode {
  return (
    <PanelScrollView contentContainerStyle={styles.content}>
      <StatusView isCompact {...props} />
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
