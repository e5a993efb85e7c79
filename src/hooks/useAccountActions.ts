import { requestDeletion, signOut } from '../store/session/accountThunks';
import { useBoundActions, type BoundActions } from './useBoundActions';

const ACCOUNT_ACTIONS = { signOut, requestDeletion };

export function useAccountActions(): BoundActions<typeof ACCOUNT_ACTIONS> {
  return useBoundActions(ACCOUNT_ACTIONS);
}
