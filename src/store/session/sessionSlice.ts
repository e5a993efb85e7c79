import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type { Account, Session } from '../../domain/records';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn' | 'expired';

export type SignOutReason = 'user' | 'deactivation' | 'deletion';

interface SessionState {
  status: SessionStatus;
  account: Account | null;
  /** Kept after expiry, because the server still answers whether the user is active. */
  session: Session | null;
}

const initialState: SessionState = {
  status: 'restoring',
  account: null,
  session: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, action: PayloadAction<SessionState>) =>
      action.payload,
    signedIn: (
      _state,
      action: PayloadAction<{ account: Account; session: Session }>,
    ): SessionState => ({ status: 'signedIn', ...action.payload }),
    sessionExpired(state) {
      state.status = 'expired';
    },
    signedOut: (
      _state,
      _action: PayloadAction<SignOutReason>,
    ): SessionState => ({ ...initialState, status: 'signedOut' }),
    accountPulled(state, action: PayloadAction<Account>) {
      if (!isEqual(state.account, action.payload)) {
        state.account = action.payload;
      }
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectAccount: state => state.account,
    selectSession: state => state.session,
  },
});

export const {
  sessionRestored,
  signedIn,
  sessionExpired,
  signedOut,
  accountPulled,
} = sessionSlice.actions;

export const { selectSessionStatus, selectAccount, selectSession } =
  sessionSlice.selectors;
