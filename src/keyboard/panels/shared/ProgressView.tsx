import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { LoadingRows } from '../../../components/ui/LoadingRows';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { radii, spacing } from '../../../constants/layout';
import { PanelFrame } from './PanelFrame';
import { PanelHeader } from './PanelHeader';

interface Props {
  label: string;
  rowCount: number;
  onCancel: () => void;
}

/** The whole panel while an AI request is in flight. */
export function ProgressView({ label, rowCount, onCancel }: Props): ReactNode {
  useAnnouncement(label);
  return (
    <PanelFrame
      header={
        <PanelHeader>
          <AppText size="small" color="foregroundMuted" style={styles.label}>
            {label}
          </AppText>
          <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
        </PanelHeader>
      }
    >
      <View style={styles.rows}>
        <LoadingRows label={label} rowCount={rowCount} />
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingStart: spacing.md },
  rows: { flex: 1, overflow: 'hidden', borderRadius: radii.md },
});
