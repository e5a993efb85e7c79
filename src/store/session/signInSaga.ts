import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  race,
  select,
  spawn,
  take,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import type { Account, Session } from '../../domain/records';
import { validateEmail } from '../../domain/validation';
import {
  requestSignInLink,
  revokeSession,
  verifySignInToken,
} from '../../services/api/auth';
import { createHttpClient } from '../../services/api/httpClient';
import { readValue, writeValue } from '../../services/storage/deviceStorage';
import { saveSession } from '../../services/storage/sessionStorage';
import { countPendingRecords } from '../../services/sync/changeQueue';
import { getServices } from '../context';
import { selectIsOnline } from '../device/deviceSlice';
import { callWithFallback } from '../effects';
import { noticeRaised } from '../notices/noticesSlice';
import { getErrorMessage, OFFLINE_MESSAGE } from './errorMessages';
import { restoreUserState } from './sessionSaga';
import {
  selectAccount,
  selectSession,
  selectSessionStatus,
  sessionRestored,
  signedIn,
  signedOut,
} from './sessionSlice';
import {
  confirmationRequired,
  linkConfirmed,
  linkOpened,
  linkRequested,
  linkRequestFailed,
  linkSent,
  signInCancelled,
  verificationFailed,
  verificationStarted,
} from './signInSlice';

/** Matches the app's own URL and the mailed link. React Native's URL class parses only HTTP paths. */
const SIGN_IN_URL =
  /^(?:replydeck:\/\/sign-in|https?:\/\/[^?#]+\/auth\/open)\/?\?(?:[^#]*&)?token=([\w-]+)/;

function* requestLink(email: string): SagaGenerator<void> {
  const { platform } = yield* getServices();
  const isOnline = yield* select(selectIsOnline);
  const message = validateEmail(email) ?? (isOnline ? null : OFFLINE_MESSAGE);
  if (message) {
    yield* put(linkRequestFailed(message));
    return;
  }
  try {
    // Stored, because Android can end the process while the user reads the mail.
    yield* callWithFallback(
      () => writeValue(platform.keyValueStore, 'requestedEmail', email),
      undefined,
    );
    yield* call(
      requestSignInLink,
      createHttpClient(platform.apiBaseUrl),
      email,
    );
    yield* put(linkSent());
  } catch (error) {
    yield* put(linkRequestFailed(getErrorMessage(error)));
  }
}

function* discardSession(session: Session | null): SagaGenerator<void> {
  const { platform } = yield* getServices();
  if (session) {
    const http = createHttpClient(platform.apiBaseUrl, session.sessionToken);
    yield* spawn(revokeSession, http);
  }
}

/** Anyone can send a link, so one that this device did not ask for needs the user's confirmation. */
function* confirmAccount(account: Account): SagaGenerator<boolean> {
  const { platform, cache } = yield* getServices();
  const requestedEmail = yield* callWithFallback(
    () => readValue(platform.keyValueStore, 'requestedEmail'),
    null,
  );
  const currentAccount = yield* select(selectAccount);
  const lostChangeCount =
    currentAccount && currentAccount.userId !== account.userId
      ? yield* callWithFallback(() => countPendingRecords(cache), 0)
      : 0;
  const isRequested =
    requestedEmail?.toLowerCase() === account.email.toLowerCase();
  if (isRequested && lostChangeCount === 0) {
    return true;
  }
  yield* put(confirmationRequired({ account, lostChangeCount }));
  // A sign-out removes the question from the screen, so no answer would follow.
  const answer = yield* take([linkConfirmed, signInCancelled, signedOut]);
  return linkConfirmed.match(answer);
}

function* startSession(
  account: Account,
  session: Session,
): SagaGenerator<void> {
  const services = yield* getServices();
  const previousAccount = yield* select(selectAccount);
  const previousSession = yield* select(selectSession);
  if (previousAccount && previousAccount.userId !== account.userId) {
    yield* put(signedOut('user'));
  }
  yield* put(verificationStarted());
  yield* call(saveSession, services, account, session);
  yield* callWithFallback(
    () => writeValue(services.platform.keyValueStore, 'requestedEmail', null),
    undefined,
  );
  yield* call(restoreUserState);
  yield* put(signedIn({ account, session }));
  yield* call(discardSession, previousSession);
}

function* reportLinkError(error: unknown): SagaGenerator<void> {
  const message = getErrorMessage(error);
  if ((yield* select(selectSessionStatus)) === 'signedIn') {
    yield* put(verificationFailed(null));
    yield* put(
      noticeRaised({ kind: 'error', title: 'Couldn’t open the link', message }),
    );
  } else {
    yield* put(verificationFailed(message));
  }
}

/** Returns false if the token can be tried again. */
function* signInWithToken(token: string): SagaGenerator<boolean> {
  const { platform } = yield* getServices();
  yield* put(verificationStarted());
  try {
    const { account, ...session } = yield* call(
      verifySignInToken,
      createHttpClient(platform.apiBaseUrl),
      token,
    );
    if (yield* call(confirmAccount, account)) {
      yield* call(startSession, account, session);
    } else {
      yield* call(discardSession, session);
    }
    return true;
  } catch (error) {
    yield* call(reportLinkError, error);
    return false;
  }
}

export function* signInSaga(): SagaGenerator<void> {
  yield* takeLatest(linkRequested, function* ({ payload: email }) {
    yield* race([call(requestLink, email.trim()), take(signInCancelled)]);
  });

  // The link that starts the app arrives before the stored session is known.
  const links = yield* actionChannel(linkOpened, buffers.sliding(1));
  if ((yield* select(selectSessionStatus)) === 'restoring') {
    yield* take(sessionRestored);
  }
  let lastToken: string | undefined;
  while (true) {
    const { payload: url } = yield* take(links);
    const token = SIGN_IN_URL.exec(url)?.[1];
    // Android delivers the launch URL again when it recreates the Activity.
    const isRepeat =
      token === lastToken &&
      (yield* select(selectSessionStatus)) === 'signedIn';
    if (token && !isRepeat && (yield* call(signInWithToken, token))) {
      lastToken = token;
    }
  }
}
