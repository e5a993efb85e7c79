import type { ReactNode } from 'react';
import type { Account } from '../../domain/records';
import { formatCount } from '../../utils/formatCount';
import { AccountSummary } from '../settings/AccountSummary';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Notice } from '../ui/Notice';

interface Props {
  account: Account;
  lostChangeCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

/** For a link that this device did not request, or that would discard pending changes. */
export function LinkConfirmationSheet({
  account,
  lostChangeCount,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  return (
    <ConfirmSheet
      title="Sign in to this account?"
      message="Anyone can send you a link. Continue only if this is your account."
      confirmLabel="Sign in"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <AccountSummary account={account} />
      {lostChangeCount > 0 && (
        <Notice
          severity="warning"
          message={`${formatCount(lostChangeCount, 'unsynced change')} on this phone will be lost`}
        />
      )}
    </ConfirmSheet>
  );
}
