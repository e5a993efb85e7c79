import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { AiDrafts } from '../../hooks/useAiDrafts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant' | 'isDisabled' | 'onPress'
> {
  ai: AiDrafts;
  loadingLabel: string;
}

/** The button that starts an AI request, with its loading, offline and error states. */
export function AiRequestButton({
  ai,
  loadingLabel,
  label,
  isDisabled,
  ...buttonProps
}: Props): ReactNode {
  useAnnouncement(ai.isLoading ? loadingLabel : null);
  return (
    <View style={styles.column}>
      {ai.isOffline ? (
        <Notice message="Needs connection" severity="warning" icon={WifiOff} />
      ) : (
        ai.errorMessage !== null && <Notice message={ai.errorMessage} />
      )}
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label={ai.isLoading ? loadingLabel : label}
          isLoading={ai.isLoading}
          isDisabled={isDisabled || ai.isOffline}
          style={styles.mainButton}
        />
        {ai.isLoading && (
          <Button
            label="Cancel"
            aria-label="Cancel request"
            variant="neutral"
            onPress={ai.cancelRequest}
            style={styles.cancelButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: { flexGrow: 8, maxWidth: '100%' },
  cancelButton: { flexGrow: 1 },
});
