import { useCallback, useEffect, useState } from 'react';
import type { AppServices } from '../services/appServices';
import { selectLibraryRevision } from '../store/library/librarySlice';
import { readLibrary } from '../store/library/readLibrary';
import type { RootState } from '../store/rootReducer';
import {
  selectAccount,
  selectSessionStatus,
} from '../store/session/sessionSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';

export interface Query<Value> {
  /** Undefined until the first load, and while nobody is signed in. */
  data: Value | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  retry(): void;
}

/** `revision` changes whenever the cached library does. */
export type CacheRead<Value> = (
  services: AppServices,
  revision: number,
) => Promise<Value>;

interface Outcome<Value> {
  /** The user and the subject that the outcome belongs to. */
  owner: string;
  data?: Value;
  hasFailed: boolean;
}

function selectSignedInUserId(state: RootState): string | undefined {
  return selectSessionStatus(state) === 'signedIn'
    ? selectAccount(state)?.userId
    : undefined;
}

/**
 * Runs `read` when it or the library changes; null reads nothing. The previous data
 * stays during a reload, unless `subject` or the user is a different one.
 */
export function useCacheQuery<Value>(
  subject: string,
  read: CacheRead<Value> | null,
  selectRevision: (state: RootState) => number = selectLibraryRevision,
): Query<Value> {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectSignedInUserId);
  const owner = read && userId ? `${userId}/${subject}` : null;
  const revision = useAppSelector(state => (owner ? selectRevision(state) : 0));
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);

  useEffect(() => {
    if (!read || !owner) {
      setOutcome(null);
      return;
    }
    let isCurrent = true;
    dispatch(readLibrary(services => read(services, revision))).then(
      data => isCurrent && setOutcome({ owner, data, hasFailed: false }),
      () => isCurrent && setOutcome({ owner, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, dispatch, owner, read, revision]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  const current = outcome?.owner === owner ? outcome : null;
  return {
    data: current?.data,
    isLoading: owner !== null && current === null,
    hasFailed: current?.hasFailed ?? false,
    retry,
  };
}
