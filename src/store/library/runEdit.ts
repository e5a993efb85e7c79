import { canEditScope, type Scope } from '../../domain/records';
import type { Result } from '../../domain/result';
import type { Cache } from '../../services/cache/Cache';
import { selectAccount } from '../session/sessionSlice';
import { changeQueued } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { libraryChanged } from './librarySlice';

export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save on this phone. Check its free storage and try again.';

/** Runs `edit` if the user may change `scope`, then reloads the reads and starts a push. */
export function runEdit<Value>(
  scope: Scope,
  edit: (cache: Cache) => Promise<Result<Value>>,
): AppThunk<Result<Value>> {
  return async (dispatch, getState, { cache }) => {
    const account = selectAccount(getState());
    if (!canEditScope(account, scope)) {
      const message = account
        ? 'Only managers can change the company library'
        : 'Sign in to make changes';
      return { ok: false, message };
    }
    let result: Result<Value>;
    try {
      result = await edit(cache);
    } catch {
      return { ok: false, message: SAVE_FAILURE_MESSAGE };
    }
    if (result.ok) {
      dispatch(libraryChanged());
      dispatch(changeQueued());
    }
    return result;
  };
}
