import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { aiReducer } from './ai/aiSlice';
import { deviceSlice } from './device/deviceSlice';
import { librarySlice } from './library/librarySlice';
import { noticesSlice } from './notices/noticesSlice';
import { sessionSlice, signedOut } from './session/sessionSlice';
import { signInSlice } from './session/signInSlice';
import { settingsSlice } from './settings/settingsSlice';
import { syncSlice } from './sync/syncSlice';

const combinedReducer = combineReducers({
  ai: aiReducer,
  device: deviceSlice.reducer,
  library: librarySlice.reducer,
  notices: noticesSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  signIn: signInSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Sign-out resets every slice that is not named here, so a new slice cannot leak to the next user. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && signedOut.match(action)) {
    const { device, settings } = state;
    return combinedReducer({ device, settings }, action);
  }
  return combinedReducer(state, action);
}
