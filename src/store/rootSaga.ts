import {
  all,
  call,
  fork,
  select,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { aiSaga } from './ai/aiSaga';
import { deviceSaga } from './device/deviceSaga';
import {
  restoreSession,
  sessionSaga,
  watchExpiredSession,
  watchSessionExpiry,
} from './session/sessionSaga';
import {
  selectSessionStatus,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from './session/sessionSlice';
import { signInSaga } from './session/signInSaga';
import { restoreSettings, settingsSaga } from './settings/settingsSaga';
import { syncSaga } from './sync/syncSaga';

function* runStatusSagas(): SagaGenerator<void> {
  const status = yield* select(selectSessionStatus);
  if (status === 'signedIn') {
    yield* all([call(syncSaga), call(aiSaga), call(watchSessionExpiry)]);
  } else if (status === 'expired') {
    yield* call(watchExpiredSession);
  }
}

export function* rootSaga(): SagaGenerator<void> {
  yield* fork(deviceSaga);
  yield* fork(sessionSaga);
  yield* fork(signInSaga);
  // Cancelling at each change keeps a request of one session from writing into the next.
  yield* takeLatest(
    [sessionRestored, signedIn, signedOut, sessionExpired],
    runStatusSagas,
  );
  yield* fork(settingsSaga);
  yield* call(restoreSettings);
  yield* call(restoreSession);
}
