import {
  call,
  delay,
  put,
  race,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import type { Session } from '../../domain/records';
import { hasErrorCode } from '../../services/api/ApiError';
import { createHttpClient } from '../../services/api/httpClient';
import { pullPage } from '../../services/api/sync';
import {
  loadSession,
  saveSession,
  wipeDevice,
} from '../../services/storage/sessionStorage';
import { readValue } from '../../services/storage/deviceStorage';
import { getServices } from '../context';
import {
  foregroundChanged,
  keyboardShown,
  networkChanged,
} from '../device/deviceSlice';
import { callWithFallback } from '../effects';
import { restorePreferences } from '../settings/settingsSaga';
import { lastPullChanged } from '../sync/syncSlice';
import {
  selectAccount,
  selectSession,
  sessionExpired,
  sessionRestored,
  signedOut,
} from './sessionSlice';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;
const ACCESS_CHECK_INTERVAL_MS = 5 * 60_000;
const UNIX_EPOCH = new Date(0).toISOString();

function isSessionValid(session: Session | null): boolean {
  return session !== null && Date.parse(session.expiresAt) > Date.now();
}

/** Loads what the key-value store holds for the cache's user. */
export function* restoreUserState(): SagaGenerator<void> {
  const { platform } = yield* getServices();
  const lastPulledAt = yield* callWithFallback(
    () => readValue(platform.keyValueStore, 'lastPulledAt'),
    null,
  );
  yield* put(lastPullChanged(lastPulledAt));
  yield* call(restorePreferences);
}

export function* restoreSession(): SagaGenerator<void> {
  const services = yield* getServices();
  const stored = yield* callWithFallback(() => loadSession(services), null);
  if (stored === null) {
    yield* put(
      sessionRestored({ status: 'signedOut', account: null, session: null }),
    );
    return;
  }
  yield* call(restoreUserState);
  const status = isSessionValid(stored.session) ? 'signedIn' : 'expired';
  yield* put(sessionRestored({ status, ...stored }));
}

/** Timers stop while nothing is on screen, so the time is also checked when something appears. */
export function* watchSessionExpiry(): SagaGenerator<void> {
  while (isSessionValid(yield* select(selectSession))) {
    yield* race([
      delay(EXPIRY_CHECK_INTERVAL_MS),
      take([keyboardShown, foregroundChanged]),
    ]);
  }
  yield* put(sessionExpired());
}

/** Returns false if the server did not answer whether the user is active. */
function* checkAccess(session: Session): SagaGenerator<boolean> {
  const { platform } = yield* getServices();
  const http = createHttpClient(platform.apiBaseUrl, session.sessionToken);
  try {
    yield* call(pullPage, http, new Date().toISOString());
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'account_inactive')) {
      yield* put(signedOut('deactivation'));
    }
    return hasErrorCode(error, 'unauthorized');
  }
}

/** An expired session no longer syncs, but a deactivated user's cache must still be wiped. */
export function* watchExpiredSession(): SagaGenerator<void> {
  const session = yield* select(selectSession);
  if (session === null) {
    return;
  }
  let nextCheckTime = 0;
  while (true) {
    if (Date.now() >= nextCheckTime && (yield* call(checkAccess, session))) {
      nextCheckTime = Date.now() + ACCESS_CHECK_INTERVAL_MS;
    }
    yield* take([keyboardShown, foregroundChanged, networkChanged]);
  }
}

/** Keeps the keyboard locked after a restart, even offline. */
function* storeExpiry(): SagaGenerator<void> {
  const services = yield* getServices();
  const account = yield* select(selectAccount);
  const session = yield* select(selectSession);
  if (account && session) {
    yield* callWithFallback(
      () =>
        saveSession(services, account, { ...session, expiresAt: UNIX_EPOCH }),
      undefined,
    );
  }
}

/** A wipe that fails is repeated at the next start, and before another user signs in. */
function* wipeAfterSignOut(): SagaGenerator<void> {
  const services = yield* getServices();
  yield* callWithFallback(() => wipeDevice(services), undefined);
}

export function* sessionSaga(): SagaGenerator<void> {
  yield* takeEvery(sessionExpired, storeExpiry);
  yield* takeEvery(signedOut, wipeAfterSignOut);
}
