import type { UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { hasErrorCode } from '../../services/api/ApiError';
import { createHttpClient } from '../../services/api/httpClient';
import { getServices } from '../context';
import { selectSession, sessionExpired, signedOut } from './sessionSlice';

export type ApiRequest<Value> = (
  http: AxiosInstance,
  signal: AbortSignal,
) => Promise<Value>;

/** Returns the action for an API error that ends the session. */
export function getSessionEndAction(error: unknown): UnknownAction | null {
  if (hasErrorCode(error, 'account_inactive')) {
    return signedOut('deactivation');
  }
  return hasErrorCode(error, 'unauthorized') ? sessionExpired() : null;
}

/**
 * Runs `request` with the session's client, and rethrows its error. `signal` aborts
 * when the saga is cancelled, which every change of the session does.
 */
export function* callAuthenticated<Value>(
  request: ApiRequest<Value>,
): SagaGenerator<Value> {
  const { platform } = yield* getServices();
  const session = yield* select(selectSession);
  const http = createHttpClient(platform.apiBaseUrl, session?.sessionToken);
  const controller = new AbortController();
  try {
    return (yield* call(request, http, controller.signal)) as Value;
  } catch (error) {
    const action = getSessionEndAction(error);
    if (action) {
      yield* put(action);
    }
    throw error;
  } finally {
    controller.abort();
  }
}
