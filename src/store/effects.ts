import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { call, put, take, type SagaGenerator } from 'typed-redux-saga';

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
