import { all, call, type SagaGenerator } from 'typed-redux-saga';
import { dictationSaga } from './dictationSaga';
import { draftsSaga } from './draftsSaga';

export function* aiSaga(): SagaGenerator<void> {
  yield* all([call(draftsSaga), call(dictationSaga)]);
}
