import { useState, type ReactNode } from 'react';
import type { Result } from '../../domain/result';
import { useAsyncAction } from '../forms/useAsyncAction';
import { Notice } from '../ui/Notice';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<Result>;
  onSuccess?: () => void;
  onCancel: () => void;
}

/** Confirms `action`, runs it, and stays open with the reason if it fails. */
export function DestructiveActionSheet({
  action,
  onSuccess,
  ...sheetProps
}: Props): ReactNode {
  const { isRunning, runAction } = useAsyncAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmAction(): Promise<void> {
    setErrorMessage(null);
    const result = await action();
    if (result.ok) {
      onSuccess?.();
    } else {
      setErrorMessage(result.message);
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={isRunning}
      onConfirm={() => runAction(confirmAction)}
    >
      {errorMessage !== null && <Notice message={errorMessage} />}
    </ConfirmSheet>
  );
}
