import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Value> = ThunkAction<
  Promise<Value>,
  RootState,
  AppServices,
  UnknownAction
>;
