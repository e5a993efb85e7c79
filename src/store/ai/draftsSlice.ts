import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type {
  DraftKind,
  DraftRequest,
  DraftResult,
} from '../../services/api/ai';
import { sessionExpired, signedIn } from '../session/sessionSlice';

export interface DraftState {
  isLoading: boolean;
  /** The last success. It stays while a further request loads or fails. */
  result: DraftResult | null;
  errorMessage: string | null;
}

export const IDLE_DRAFT_STATE: DraftState = {
  isLoading: false,
  result: null,
  errorMessage: null,
};

interface Caller {
  /** Identifies a mounted component, so that no other one sees its drafts. */
  callerId: string;
}

export interface DraftsRequestedPayload extends Caller {
  kind: DraftKind;
  /** Only the saga reads it: the user's text is not stored. */
  request: DraftRequest;
}

type DraftsState = Record<Caller['callerId'], DraftState>;

const initialState: DraftsState = {};

function updateCaller(
  state: DraftsState,
  { callerId }: Caller,
  changes: Partial<DraftState>,
): void {
  const result = state[callerId]?.result ?? null;
  state[callerId] = { ...IDLE_DRAFT_STATE, result, ...changes };
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRequested(state, { payload }: PayloadAction<DraftsRequestedPayload>) {
      updateCaller(state, payload, { isLoading: true });
    },
    draftsReceived(
      state,
      { payload }: PayloadAction<Caller & { result: DraftResult }>,
    ) {
      updateCaller(state, payload, { result: payload.result });
    },
    draftsFailed(
      state,
      { payload }: PayloadAction<Caller & { message: string }>,
    ) {
      updateCaller(state, payload, { errorMessage: payload.message });
    },
    draftsCancelled(state, { payload }: PayloadAction<Caller>) {
      updateCaller(state, payload, { isLoading: false });
    },
    draftsCleared(state, { payload }: PayloadAction<Caller>) {
      delete state[payload.callerId];
    },
  },
  extraReducers: builder => {
    // A change of the session aborts the requests in flight.
    builder.addMatcher(isAnyOf(sessionExpired, signedIn), state => {
      for (const draftState of Object.values(state)) {
        draftState.isLoading = false;
      }
    });
  },
});

export const {
  draftsRequested,
  draftsReceived,
  draftsFailed,
  draftsCancelled,
  draftsCleared,
} = draftsSlice.actions;
