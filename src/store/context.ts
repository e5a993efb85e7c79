import { getContext, type SagaGenerator } from 'typed-redux-saga';
import type { AppServices } from '../services/appServices';

export function* getServices(): SagaGenerator<AppServices> {
  return yield* getContext<AppServices>('services');
}
