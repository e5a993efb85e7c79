import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconDisc } from '../../../components/ui/IconDisc';
import { StatusView } from '../../../components/ui/StatusView';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { spacing } from '../../../constants/layout';
import { usePanelLayout } from '../../KeyboardContext';
import { PanelScrollView } from './PanelScrollView';
import { useIsPanelShort } from './useIsPanelShort';

type Props = ComponentProps<typeof StatusView>;

function StatusTitle({ title }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <AppText color="foregroundMuted" style={styles.title}>
      {title}
    </AppText>
  );
}

function StatusRow({
  icon,
  title,
  message,
  isError,
  children,
}: Props): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} size="lg" color={isError ? 'error' : 'primary'} />
      <View style={styles.rowText}>
        <AppText role="heading" size="heading" weight="bold">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText size="small" color="foregroundMuted">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** An empty, offline or error state: only a title above the keys, and one row in landscape. */
export function PanelStatus(props: Props): ReactNode {
  const { isCompact } = usePanelLayout();
  const FullStatus = useIsPanelShort() ? StatusRow : StatusView;
  return (
    <PanelScrollView contentContainerStyle={styles.content}>
      {isCompact ? (
        <StatusTitle {...props} />
      ) : (
        <FullStatus isCompact {...props} />
      )}
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  title: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  rowText: { flexShrink: 1 },
});
