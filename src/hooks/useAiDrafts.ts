import { useEffect, useId, useMemo } from 'react';
import type { DraftKind, DraftRequest } from '../services/api/ai';
import {
  draftsCancelled,
  draftsCleared,
  draftsRequested,
  IDLE_DRAFT_STATE,
  type DraftState,
} from '../store/ai/draftsSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useIsOnline } from './useIsOnline';

const NO_DRAFTS: string[] = [];

export interface AiDrafts extends DraftState {
  drafts: string[];
  isOffline: boolean;
  requestDrafts: (request: DraftRequest) => void;
  /** Aborts the request in flight and keeps the previous result. */
  cancelRequest: () => void;
  clearResult: () => void;
}

/** Unmounting aborts the request and removes its result from the store. */
export function useAiDrafts(kind: DraftKind): AiDrafts {
  const dispatch = useAppDispatch();
  const callerId = useId();
  const state = useAppSelector(
    root => root.ai.drafts[callerId] ?? IDLE_DRAFT_STATE,
  );
  const isOffline = !useIsOnline();
  const actions = useMemo(
    () => ({
      requestDrafts(request: DraftRequest): void {
        dispatch(draftsRequested({ callerId, kind, request }));
      },
      cancelRequest(): void {
        dispatch(draftsCancelled({ callerId }));
      },
      clearResult(): void {
        dispatch(draftsCleared({ callerId }));
      },
    }),
    [dispatch, callerId, kind],
  );

  useEffect(() => actions.clearResult, [actions]);

  const drafts = state.result?.drafts ?? NO_DRAFTS;
  return { ...state, ...actions, drafts, isOffline };
}
