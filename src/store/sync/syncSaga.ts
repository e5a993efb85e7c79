import type { PayloadAction } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  cancel,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { releaseHeldChanges } from '../../services/sync/changeQueue';
import { connectChangeSocket } from '../../services/sync/changeSocket';
import { getServices } from '../context';
import {
  foregroundChanged,
  keyboardShown,
  networkChanged,
  selectIsForeground,
  selectIsOnline,
} from '../device/deviceSlice';
import { forwardActions } from '../effects';
import { cacheCorrupted } from '../library/librarySlice';
import { noticeRaised } from '../notices/noticesSlice';
import { selectSession } from '../session/sessionSlice';
import { runSync, updatePendingCount } from './runSync';
import {
  changeQueued,
  refreshRequested,
  selectSyncState,
  syncEnded,
  syncRequested,
  syncStarted,
} from './syncSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const KEYBOARD_PULL_INTERVAL_MS = 5 * 60_000;

/** The jitter keeps a company's devices from retrying together after an outage. */
function getRetryDelay(failureCount: number): number {
  const backoff = MIN_RETRY_DELAY_MS * 2 ** failureCount;
  return (Math.min(backoff, MAX_RETRY_DELAY_MS) * (1 + Math.random())) / 2;
}

/** Returns true if the sync failed and should be retried. */
function* attemptSync(): SagaGenerator<boolean> {
  const { cache } = yield* getServices();
  let hasFailed = false;
  yield* put(syncStarted());
  try {
    if (yield* select(selectIsOnline)) {
      if ((yield* select(selectSyncState)).refresh === 'running') {
        yield* call(releaseHeldChanges, cache);
      }
      yield* call(runSync);
    }
  } catch {
    // Reconnecting starts the next sync, so a lost network needs no retry.
    hasFailed = yield* select(selectIsOnline);
  }
  yield* put(syncEnded({ hasFailed }));
  return hasFailed;
}

/** Runs one sync at a time. Any number of requests during a sync cause one more. */
function* processRequests(): SagaGenerator<void> {
  const requests = yield* actionChannel(
    [syncRequested, changeQueued, refreshRequested, cacheCorrupted],
    buffers.sliding(1),
  );
  let failureCount = 0;
  try {
    while (true) {
      yield* failureCount > 0
        ? race([take(requests), delay(getRetryDelay(failureCount))])
        : take(requests);
      failureCount = (yield* call(attemptSync)) ? failureCount + 1 : 0;
    }
  } finally {
    requests.close();
  }
}

/** Only the foreground app keeps a socket; the keyboard pulls when it is shown. */
function* watchServerChanges(): SagaGenerator<void> {
  const { platform } = yield* getServices();
  const session = yield* select(selectSession);
  const isOnline = yield* select(selectIsOnline);
  if (session && isOnline && (yield* select(selectIsForeground))) {
    yield* forwardActions(emit =>
      connectChangeSocket(platform.apiBaseUrl, session.sessionToken, () =>
        emit(syncRequested()),
      ),
    );
  }
}

function* watchConnection(): SagaGenerator<void> {
  while (true) {
    const socketTask = yield* fork(watchServerChanges);
    const { payload: isAvailable } = yield* take<PayloadAction<boolean>>([
      networkChanged.type,
      foregroundChanged.type,
    ]);
    yield* cancel(socketTask);
    if (isAvailable) {
      yield* put(syncRequested());
    }
  }
}

function* requestSyncIfDue(): SagaGenerator<void> {
  const { lastPulledAt, pendingCount } = yield* select(selectSyncState);
  // The clock can have been set back since the last pull.
  const elapsedMs = Math.abs(Date.now() - (lastPulledAt ?? 0));
  if (pendingCount > 0 || elapsedMs >= KEYBOARD_PULL_INTERVAL_MS) {
    yield* put(syncRequested());
  }
}

function* reportCorruption(): SagaGenerator<void> {
  yield* put(
    noticeRaised({
      kind: 'error',
      title: 'Downloading your templates again',
      message:
        'The copy on this phone was damaged. Changes that hadn’t synced may be missing.',
    }),
  );
}

/** Runs while a user is signed in. */
export function* syncSaga(): SagaGenerator<void> {
  yield* fork(processRequests);
  yield* takeLatest([changeQueued, cacheCorrupted], updatePendingCount);
  yield* takeEvery(cacheCorrupted, reportCorruption);
  yield* takeEvery(keyboardShown, requestSyncIfDue);
  yield* fork(watchConnection);
  yield* fork(updatePendingCount);
  yield* put(syncRequested());
}
