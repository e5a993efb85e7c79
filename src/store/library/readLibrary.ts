import type { AppServices } from '../../services/appServices';
import type { AppThunk } from '../types';

export type LibraryRead<Value> = (services: AppServices) => Promise<Value>;

/** A thunk is no action, so a typed search or shortcut never passes through the store. */
export function readLibrary<Value>(read: LibraryRead<Value>): AppThunk<Value> {
  return (_dispatch, _getState, services) => read(services);
}
