import { useSyncExternalStore } from 'react';
import type { StateContainer } from './input/StateContainer';

/** `select` must return a primitive or a reference that the state holds. */
export function useContainerState<State extends object, Value>(
  container: StateContainer<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(container.subscribe, () =>
    select(container.get()),
  );
}
