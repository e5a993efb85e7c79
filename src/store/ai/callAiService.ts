import { select, type SagaGenerator } from 'typed-redux-saga';
import { ApiError } from '../../services/api/ApiError';
import { selectIsOnline } from '../device/deviceSlice';
import {
  callAuthenticated,
  type ApiRequest,
} from '../session/callAuthenticated';
import { OFFLINE_MESSAGE } from '../session/errorMessages';

export interface AiFailure {
  message: string;
  /** False when sending the same input again cannot succeed. */
  canRetry: boolean;
}

/** Sends nothing while offline. Cancelling the calling saga aborts the request. */
export function* callAiService<Value>(
  request: ApiRequest<Value>,
): SagaGenerator<Value> {
  if (!(yield* select(selectIsOnline))) {
    throw new ApiError('network');
  }
  return yield* callAuthenticated(request);
}

export function describeAiError(error: unknown): AiFailure {
  const apiError = error instanceof ApiError ? error : null;
  if (apiError?.kind === 'network') {
    return { message: OFFLINE_MESSAGE, canRetry: true };
  }
  if (apiError?.status === 422) {
    return { message: 'Request not allowed', canRetry: false };
  }
  if (apiError?.status === 429) {
    return { message: 'Too many requests. Wait a moment.', canRetry: true };
  }
  if (apiError?.code === 'ai_not_configured') {
    return {
      message: "AI isn't set up for your company. Ask your administrator.",
      canRetry: false,
    };
  }
  return { message: "Couldn't generate, try again", canRetry: true };
}
