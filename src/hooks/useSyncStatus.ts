import { refreshRequested, selectSyncState } from '../store/sync/syncSlice';
import { useAppSelector } from './storeHooks';
import { useBoundActions } from './useBoundActions';

interface SyncStatus {
  isSyncing: boolean;
  /** No pull has completed yet, so the cache can be incomplete. */
  isFirstSync: boolean;
  pendingCount: number;
  hasFailed: boolean;
  isRefreshing: boolean;
  refresh(): void;
}

const SYNC_ACTIONS = { refresh: () => refreshRequested() };

export function useSyncStatus(): SyncStatus {
  const { isSyncing, lastPulledAt, pendingCount, hasFailed, refresh } =
    useAppSelector(selectSyncState);
  return {
    isSyncing,
    isFirstSync: lastPulledAt === null,
    pendingCount,
    hasFailed,
    isRefreshing: refresh !== 'none',
    ...useBoundActions(SYNC_ACTIONS),
  };
}
