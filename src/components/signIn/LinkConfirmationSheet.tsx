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

/** Asks before a link that this device did not request signs anyone in. */
export function LinkConfirmationSheet({
  account,
  lostChangeCount,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  return (
    <ConfirmSheet
      title="Sign in to this account?"
      message="This link was not requested on this phone. Continue only if the account is yours."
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
