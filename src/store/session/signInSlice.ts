import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Account } from '../../domain/records';
import {
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
  type SignOutReason,
} from './sessionSlice';

interface LinkConfirmation {
  account: Account;
  /** The pending changes of another user, which signing in would discard. */
  lostChangeCount: number;
}

export interface SignInState {
  step: 'email' | 'linkSent' | 'verifying' | 'confirming';
  email: string;
  isSending: boolean;
  errorMessage: string | null;
  /** Why the user has to sign in again. */
  infoMessage: string | null;
  confirmation: LinkConfirmation | null;
}

const EXPIRY_MESSAGE = 'Your session has expired. Sign in again to continue.';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string | null> = {
  user: null,
  deactivation:
    'Your account is no longer active, so its templates were removed from this phone.',
  deletion: 'Your data is being deleted, and you have been signed out.',
};

const initialState: SignInState = {
  step: 'email',
  email: '',
  isSending: false,
  errorMessage: null,
  infoMessage: null,
  confirmation: null,
};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    linkRequested(state, action: PayloadAction<string>) {
      state.email = action.payload.trim();
      state.isSending = true;
      state.errorMessage = null;
    },
    linkSent(state) {
      state.step = 'linkSent';
      state.isSending = false;
      state.infoMessage = null;
    },
    linkRequestFailed(state, action: PayloadAction<string>) {
      state.isSending = false;
      state.errorMessage = action.payload;
    },
    verificationStarted(state) {
      state.step = 'verifying';
      state.errorMessage = null;
      state.confirmation = null;
    },
    verificationFailed(state, action: PayloadAction<string | null>) {
      state.step = 'email';
      state.errorMessage = action.payload;
    },
    confirmationRequired(state, action: PayloadAction<LinkConfirmation>) {
      state.step = 'confirming';
      state.confirmation = action.payload;
    },
    signInCancelled: ({ email, infoMessage }) => ({
      ...initialState,
      email,
      infoMessage,
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, () => initialState)
      .addCase(signedOut, (state, action) => {
        state.infoMessage = SIGN_OUT_MESSAGES[action.payload];
      })
      .addCase(sessionExpired, state => {
        state.infoMessage = EXPIRY_MESSAGE;
      })
      .addCase(sessionRestored, (state, action) => {
        if (action.payload.status === 'expired') {
          state.infoMessage = EXPIRY_MESSAGE;
        }
      });
  },
});

export const {
  linkRequested,
  linkSent,
  linkRequestFailed,
  verificationStarted,
  verificationFailed,
  confirmationRequired,
  signInCancelled,
} = signInSlice.actions;

/** The payload is any URL that opened the app. */
export const linkOpened = createAction<string>('signIn/linkOpened');
export const linkConfirmed = createAction('signIn/linkConfirmed');
