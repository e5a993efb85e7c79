import {
  call,
  fork,
  select,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { deleteLeftoverRecordings, dictationSaga } from './ai/dictationSaga';
import { draftsSaga } from './ai/draftsSaga';
import { deviceSaga } from './device/deviceSaga';
import { restartOnError } from './effects';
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
    yield* fork(restartOnError, syncSaga);
    yield* fork(restartOnError, draftsSaga);
    yield* fork(restartOnError, dictationSaga);
    yield* fork(restartOnError, watchSessionExpiry);
  } else if (status === 'expired') {
    yield* fork(restartOnError, watchExpiredSession);
  }
}

export function* rootSaga(): SagaGenerator<void> {
  yield* fork(deleteLeftoverRecordings);
  yield* fork(restartOnError, deviceSaga);
  yield* fork(restartOnError, sessionSaga);
  yield* fork(restartOnError, signInSaga);
  // Cancelling at each change keeps a request of one session from writing into the next.
  yield* takeLatest(
    [sessionRestored, signedIn, signedOut, sessionExpired],
    runStatusSagas,
  );
  yield* fork(restartOnError, settingsSaga);
  yield* call(restoreSettings);
  yield* call(restoreSession);
}
