import { configureStore, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type { PlatformServices } from '../platform/types';
import { createAppServices } from '../services/appServices';
import { cacheCorrupted } from './library/librarySlice';
import { rootReducer, type RootState } from './rootReducer';
import { rootSaga } from './rootSaga';
import type { AppDispatch } from './types';

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Cancels the sagas, with their requests, timers and socket. */
  stop(): void;
};

/** Creates the store that the app and the keyboard share, and starts its sagas. */
export function createAppStore(platform: PlatformServices): AppStore {
  const services = createAppServices(platform);
  const sagaMiddleware = createSagaMiddleware({ context: { services } });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Immer freezes the state, so a mutation throws without this check.
        immutableCheck: false,
        serializableCheck: { warnAfter: 1000 },
      }).concat(sagaMiddleware),
    // The state holds the session token and the customer text of AI requests.
    devTools: false,
  });
  services.cache.onCorruption = () => store.dispatch(cacheCorrupted());
  const rootTask = sagaMiddleware.run(rootSaga);
  return { ...store, stop: () => rootTask.cancel() };
}
