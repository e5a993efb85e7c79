import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { StatusView } from '../../../components/ui/StatusView';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { usePanelLayout } from '../../KeyboardContext';
import { PanelScrollView } from './PanelScrollView';

/** A `StatusView` that scrolls if needed. Above the keys, only its title fits. */
export function PanelStatus(
  props: ComponentProps<typeof StatusView>,
): ReactNode {
  const { isCompact } = usePanelLayout();
  useAnnouncement(isCompact ? props.title : null);
  return (
    <PanelScrollView contentContainerStyle={styles.content}>
      {isCompact ? (
        <AppText color="foregroundMuted" style={styles.title}>
          {props.title}
        </AppText>
      ) : (
        <StatusView isCompact {...props} />
      )}
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  title: { textAlign: 'center' },
});
