import {
  linkConfirmed,
  linkOpened,
  linkRequested,
  signInCancelled,
  type SignInState,
} from '../store/session/signInSlice';
import { useAppSelector } from './storeHooks';
import { useBoundActions, type BoundActions } from './useBoundActions';

// The wrappers keep a press event out of the actions that have no payload.
const SIGN_IN_ACTIONS = {
  requestLink: linkRequested,
  openLink: linkOpened,
  confirmLink: () => linkConfirmed(),
  cancel: () => signInCancelled(),
};

export function useSignIn(): SignInState &
  BoundActions<typeof SIGN_IN_ACTIONS> {
  return {
    ...useAppSelector(state => state.signIn),
    ...useBoundActions(SIGN_IN_ACTIONS),
  };
}
