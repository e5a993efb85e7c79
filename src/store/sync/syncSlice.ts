import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { cacheCorrupted } from '../library/librarySlice';

interface SyncSliceState {
  isSyncing: boolean;
  hasFailed: boolean;
  pendingCount: number;
  /** Counts the ended syncs, including those that were skipped offline. */
  attemptCount: number;
  /** Null until a pull has completed. */
  lastPulledAt: number | null;
  /** A manual refresh ends with the first sync that starts after it. */
  refresh: 'none' | 'requested' | 'running';
}

const initialState: SyncSliceState = {
  isSyncing: false,
  hasFailed: false,
  pendingCount: 0,
  attemptCount: 0,
  lastPulledAt: null,
  refresh: 'none',
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    refreshRequested(state) {
      state.refresh = 'requested';
    },
    syncStarted(state) {
      state.isSyncing = true;
      if (state.refresh === 'requested') {
        state.refresh = 'running';
      }
    },
    syncEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.isSyncing = false;
      state.attemptCount += 1;
      state.hasFailed = action.payload.hasFailed;
      if (state.refresh === 'running') {
        state.refresh = 'none';
      }
    },
    lastPullChanged(state, action: PayloadAction<number | null>) {
      state.lastPulledAt = action.payload;
    },
    pendingCounted(state, action: PayloadAction<number>) {
      state.pendingCount = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheCorrupted, state => {
      state.lastPulledAt = null;
    });
  },
  selectors: {
    selectSyncState: state => state,
    selectSyncAttemptCount: state => state.attemptCount,
  },
});

export const {
  refreshRequested,
  syncStarted,
  syncEnded,
  lastPullChanged,
  pendingCounted,
} = syncSlice.actions;

export const { selectSyncState, selectSyncAttemptCount } = syncSlice.selectors;

export const changeQueued = createAction('sync/changeQueued');
export const syncRequested = createAction('sync/syncRequested');
