import type { ReactNode } from 'react';
import { useAccountActions } from '../../hooks/useAccountActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/formatCount';
import { useAsyncAction } from '../forms/useAsyncAction';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Notice } from '../ui/Notice';

interface Props {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: Props): ReactNode {
  const { signOut } = useAccountActions();
  const { pendingCount } = useSyncStatus();
  const { isRunning, runAction } = useAsyncAction();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your templates are removed from this phone. The synced ones return when you sign in again."
      confirmLabel="Sign out"
      isDestructive={pendingCount > 0}
      isLoading={isRunning}
      onConfirm={() => runAction(signOut)}
      onCancel={onClose}
    >
      {pendingCount > 0 && (
        <Notice
          severity="warning"
          message={`${formatCount(pendingCount, 'unsynced change')} will be lost. Connect to the internet first to keep your work.`}
        />
      )}
    </ConfirmSheet>
  );
}
