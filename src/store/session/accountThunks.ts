import type { AxiosInstance } from 'axios';
import { SUCCESS, type Result } from '../../domain/result';
import { requestDataDeletion, revokeSession } from '../../services/api/auth';
import { createHttpClient } from '../../services/api/httpClient';
import type { AppServices } from '../../services/appServices';
import { selectIsOnline } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { getSessionEndAction } from './callAuthenticated';
import { getErrorMessage, OFFLINE_MESSAGE } from './errorMessages';
import { selectSession, signedOut } from './sessionSlice';

function createSessionClient(
  state: RootState,
  { platform }: AppServices,
): AxiosInstance {
  return createHttpClient(
    platform.apiBaseUrl,
    selectSession(state)?.sessionToken,
  );
}

/** Signs out and wipes the device at once, then tells the server if it can be reached. */
export function signOut(): AppThunk<void> {
  return (dispatch, getState, services) => {
    const http = createSessionClient(getState(), services);
    dispatch(signedOut('user'));
    return revokeSession(http);
  };
}

export function requestDeletion(): AppThunk<Result> {
  return async (dispatch, getState, services) => {
    if (!selectIsOnline(getState())) {
      return { ok: false, message: OFFLINE_MESSAGE };
    }
    const session = selectSession(getState());
    // The deletion's own socket event can end the session before the response arrives.
    const isReplaced = (): boolean =>
      ![session, null].includes(selectSession(getState()));
    try {
      await requestDataDeletion(createSessionClient(getState(), services));
      if (!isReplaced()) {
        dispatch(signedOut('deletion'));
      }
      return SUCCESS;
    } catch (error) {
      const action = getSessionEndAction(error);
      if (action && selectSession(getState()) === session) {
        dispatch(action);
      }
      return { ok: false, message: getErrorMessage(error) };
    }
  };
}
