import { isAnyOf, type Action } from '@reduxjs/toolkit';
import {
  call,
  put,
  race,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  MAX_AI_INPUT_LENGTH,
  MAX_INSTRUCTION_LENGTH,
} from '../../constants/limits';
import { generateDrafts, type DraftRequest } from '../../services/api/ai';
import { countCodePoints } from '../../utils/text';
import { callAiService, describeAiError } from './callAiService';
import {
  draftsCancelled,
  draftsCleared,
  draftsFailed,
  draftsReceived,
  draftsRequested,
  type DraftsRequestedPayload,
} from './draftsSlice';

const isInterruption = isAnyOf(draftsRequested, draftsCancelled, draftsCleared);

function validateRequest({
  text,
  instruction = '',
}: DraftRequest): string | null {
  if (countCodePoints(text) > MAX_AI_INPUT_LENGTH) {
    return `Too long. Use ${MAX_AI_INPUT_LENGTH} characters or fewer.`;
  }
  if (countCodePoints(instruction) > MAX_INSTRUCTION_LENGTH) {
    return `Shorten the instruction to ${MAX_INSTRUCTION_LENGTH} characters.`;
  }
  return null;
}

function* fetchDrafts({
  callerId,
  kind,
  request,
}: DraftsRequestedPayload): SagaGenerator<void> {
  const validationMessage = validateRequest(request);
  if (validationMessage !== null) {
    yield* put(draftsFailed({ callerId, message: validationMessage }));
    return;
  }
  try {
    const result = yield* callAiService((http, signal) =>
      generateDrafts(http, kind, request, signal),
    );
    yield* put(draftsReceived({ callerId, result }));
  } catch (error) {
    yield* put(
      draftsFailed({ callerId, message: describeAiError(error).message }),
    );
  }
}

/** Serves the four text features. A caller has at most one request in flight. */
export function* draftsSaga(): SagaGenerator<void> {
  yield* takeEvery(draftsRequested, function* ({ payload }) {
    yield* race([
      call(fetchDrafts, payload),
      take(
        (action: Action) =>
          isInterruption(action) &&
          action.payload.callerId === payload.callerId,
      ),
    ]);
  });
}
