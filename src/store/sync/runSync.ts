import {
  call,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { ApiError } from '../../services/api/ApiError';
import { pullPage, pushChanges } from '../../services/api/sync';
import { writeValue } from '../../services/storage/deviceStorage';
import {
  applyPulledPage,
  loadCursor,
} from '../../services/sync/applyPulledPage';
import { applyPushResults } from '../../services/sync/applyPushResults';
import {
  countPendingRecords,
  takeNextBatch,
} from '../../services/sync/changeQueue';
import { getServices } from '../context';
import { networkChanged, selectIsOnline } from '../device/deviceSlice';
import { callWithFallback } from '../effects';
import { libraryChanged } from '../library/librarySlice';
import { noticeRaised } from '../notices/noticesSlice';
import {
  callAuthenticated,
  type ApiRequest,
} from '../session/callAuthenticated';
import { accountPulled } from '../session/sessionSlice';
import { restorePreferences } from '../settings/settingsSaga';
import { lastPullChanged, pendingCounted } from './syncSlice';

function* throwWhenOffline(): SagaGenerator<never> {
  while (yield* select(selectIsOnline)) {
    yield* take(networkChanged);
  }
  throw new ApiError('network');
}

/**
 * A request on a lost network would only end at its timeout. Only the request is
 * cancelled: a response that is being stored must still reach the screen.
 */
function* callWhileOnline<Value>(
  request: ApiRequest<Value>,
): SagaGenerator<Value> {
  const { response } = yield* race({
    offline: call(throwWhenOffline),
    response: call(callAuthenticated<Value>, request),
  });
  return response as Value;
}

export function* updatePendingCount(): SagaGenerator<void> {
  const { cache } = yield* getServices();
  const count = yield* callWithFallback(() => countPendingRecords(cache), null);
  if (count !== null) {
    yield* put(pendingCounted(count));
  }
}

function* pushQueue(): SagaGenerator<void> {
  const services = yield* getServices();
  while (true) {
    const changes = yield* call(takeNextBatch, services.cache);
    if (changes.length === 0) {
      return;
    }
    const results = yield* callWhileOnline((http, signal) =>
      pushChanges(http, changes, signal),
    );
    const notices = yield* call(applyPushResults, services, results);
    yield* put(libraryChanged());
    yield* call(updatePendingCount);
    for (const notice of notices) {
      yield* put(noticeRaised(notice));
    }
  }
}

/** Returns true after the last page. */
function* pullNextPage(): SagaGenerator<boolean> {
  const services = yield* getServices();
  const since = yield* call(loadCursor, services.cache);
  const page = yield* callWhileOnline((http, signal) =>
    pullPage(http, since, signal),
  );
  const progress = yield* call(applyPulledPage, services, since, page);
  yield* put(accountPulled(page.account));
  if (progress.hasChanges) {
    yield* put(libraryChanged());
  }
  return progress.isComplete;
}

/** Pushes before each page, so an edit does not wait for the end of a long first sync. */
export function* runSync(): SagaGenerator<void> {
  const { cache, platform } = yield* getServices();
  do {
    yield* call(pushQueue);
  } while (!(yield* call(pullNextPage)));
  yield* call(restorePreferences);

  const lastPulledAt = Date.now();
  yield* call(() =>
    cache.runExclusive(() =>
      writeValue(platform.keyValueStore, 'lastPulledAt', lastPulledAt),
    ),
  );
  yield* put(lastPullChanged(lastPulledAt));
}
