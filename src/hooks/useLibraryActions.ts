import * as categoryThunks from '../store/library/categoryThunks';
import * as templateThunks from '../store/library/templateThunks';
import { useBoundActions, type BoundActions } from './useBoundActions';

const LIBRARY_ACTIONS = { ...templateThunks, ...categoryThunks };

/** The actions never reject. A failure resolves to a `Result` with a message to show. */
export function useLibraryActions(): BoundActions<typeof LIBRARY_ACTIONS> {
  return useBoundActions(LIBRARY_ACTIONS);
}
