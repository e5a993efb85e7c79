import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  DraftKind,
  DraftRequest,
  DraftResult,
} from '../../services/api/ai';

export interface DraftState {
  isLoading: boolean;
  /** The last success. It stays while a further request loads or fails. */
  result: DraftResult | null;
  errorMessage: string | null;
}

const IDLE_STATE: DraftState = {
  isLoading: false,
  result: null,
  errorMessage: null,
};

const initialState: Record<DraftKind, DraftState> = {
  reply: IDLE_STATE,
  template: IDLE_STATE,
  improve: IDLE_STATE,
  translate: IDLE_STATE,
};

type DraftAction<Fields = unknown> = PayloadAction<
  { kind: DraftKind } & Fields
>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Only the saga reads `request`: the user's text is not stored. */
    draftsRequested(
      state,
      { payload }: DraftAction<{ request: DraftRequest }>,
    ) {
      state[payload.kind].isLoading = true;
      state[payload.kind].errorMessage = null;
    },
    draftsReceived(state, { payload }: DraftAction<{ result: DraftResult }>) {
      state[payload.kind] = { ...IDLE_STATE, result: payload.result };
    },
    draftsFailed(state, { payload }: DraftAction<{ message: string }>) {
      state[payload.kind].isLoading = false;
      state[payload.kind].errorMessage = payload.message;
    },
    draftsCancelled(state, { payload }: DraftAction) {
      state[payload.kind].isLoading = false;
    },
    draftsCleared(state, { payload }: DraftAction) {
      state[payload.kind] = IDLE_STATE;
    },
  },
});

export const {
  draftsRequested,
  draftsReceived,
  draftsFailed,
  draftsCancelled,
  draftsCleared,
} = draftsSlice.actions;
