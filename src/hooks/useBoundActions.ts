import {
  bindActionCreators,
  type ActionCreatorsMapObject,
} from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './storeHooks';

/** A bound thunk creator returns its thunk's promise; a bound action creator, nothing. */
export type BoundActions<Creators extends ActionCreatorsMapObject> = {
  [Name in keyof Creators]: (
    ...parameters: Parameters<Creators[Name]>
  ) => ReturnType<Creators[Name]> extends AppThunk<infer Value>
    ? Promise<Value>
    : void;
};

/** The functions keep their identity as long as `creators` does. */
export function useBoundActions<Creators extends ActionCreatorsMapObject>(
  creators: Creators,
): BoundActions<Creators> {
  const dispatch = useAppDispatch();
  return useMemo(
    () => bindActionCreators(creators, dispatch),
    [creators, dispatch],
  );
}
