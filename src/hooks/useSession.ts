import type { Account } from '../domain/records';
import {
  selectAccount,
  selectSessionStatus,
  type SessionStatus,
} from '../store/session/sessionSlice';
import { useAppSelector } from './storeHooks';

/** `account` stays set while the status is `expired`. */
export function useSession(): {
  status: SessionStatus;
  account: Account | null;
} {
  return {
    status: useAppSelector(selectSessionStatus),
    account: useAppSelector(selectAccount),
  };
}
