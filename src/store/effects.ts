import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { call, delay, put, take, type SagaGenerator } from 'typed-redux-saga';

const RESTART_DELAY_MS = 1000;

export type Emit = (action: UnknownAction) => void;

type Subscribe = (emit: Emit) => () => void;

/** Dispatches the actions that a subscription emits, until the saga is cancelled. */
export function* forwardActions(subscribe: Subscribe): SagaGenerator<void> {
  // A subscription can emit its first value before anything takes from the channel.
  const channel = eventChannel(subscribe, buffers.expanding<UnknownAction>());
  try {
    while (true) {
      yield* put(yield* take(channel));
    }
  } finally {
    channel.close();
  }
}

/** For storage that the product can work without: a failure gives `fallback`. */
export function* callWithFallback<Value>(
  operation: () => Promise<Value>,
  fallback: Value,
): SagaGenerator<Value> {
  try {
    return (yield* call(operation)) as Value;
  } catch {
    return fallback;
  }
}

/** An uncaught error would otherwise cancel every saga, until the process ends. */
export function* restartOnError(
  saga: () => SagaGenerator<void>,
): SagaGenerator<void> {
  while (true) {
    try {
      return yield* call(saga);
    } catch (error) {
      // eslint-disable-next-line no-console -- The message is omitted because it can hold user text.
      console.error(`Restarting ${saga.name} after ${(error as Error).name}.`);
    }
    yield* delay(RESTART_DELAY_MS);
  }
}
