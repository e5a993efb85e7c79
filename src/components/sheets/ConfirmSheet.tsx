import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from './Sheet';

interface ButtonProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
}

interface Props extends ButtonProps {
  title: string;
  message: string;
  onCancel: () => void;
  /** Shown under `message`. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  onCancel,
  children,
  ...buttonProps
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<ConfirmButtons {...buttonProps} />}
    >
      <View style={styles.content}>
        <AppText color="foregroundMuted">{message}</AppText>
        {children}
      </View>
    </Sheet>
  );
}

function ConfirmButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
}: ButtonProps): ReactNode {
  const { forceClose } = useBottomSheet();
  return (
    <View style={styles.buttons}>
      <Button
        label={cancelLabel}
        variant="neutral"
        onPress={() => forceClose()}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
