import { all, call, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../context';
import { forwardActions, type Emit } from '../effects';
import {
  foregroundChanged,
  keyboardShown,
  networkChanged,
} from './deviceSlice';

export function* deviceSaga(): SagaGenerator<void> {
  const { platform } = yield* getServices();
  yield* all([
    call(forwardActions, (emit: Emit) =>
      platform.networkStatus.subscribe(isOnline =>
        emit(networkChanged(isOnline)),
      ),
    ),
    call(forwardActions, (emit: Emit) =>
      platform.foregroundStatus.subscribe(isForeground =>
        emit(foregroundChanged(isForeground)),
      ),
    ),
    call(forwardActions, (emit: Emit) =>
      platform.inputMethod.subscribe(event => {
        if (event.type === 'started') {
          emit(keyboardShown());
        }
      }),
    ),
  ]);
}
