import { addEventListener, configure } from '@react-native-community/netinfo';
import { DeviceEventEmitter } from 'react-native';
import type { Observable } from '../types';
import type { Spec as NativeHost } from './NativeReplydeckHost';

/** Creates an observable of `subscribeToSource` that omits repeated values. */
function createDistinctObservable(
  subscribeToSource: Observable<boolean>['subscribe'],
): Observable<boolean> {
  return {
    subscribe(listener) {
      let lastValue: boolean | undefined;
      let isSubscribed = true;
      const unsubscribe = subscribeToSource(value => {
        // A source's initial value can resolve after `unsubscribe`.
        if (isSubscribed && value !== lastValue) {
          lastValue = value;
          listener(value);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}

export function createNetworkStatus(): Observable<boolean> {
  // The reachability probe would contact a third party, and it fails on closed
  // company networks from which the API is reachable.
  configure({ reachabilityShouldRun: () => false });
  return createDistinctObservable(listener =>
    addEventListener(state => listener(state.isConnected === true)),
  );
}

/** `AppState` cannot serve here: it is also `active` while only the keyboard is shown. */
export function createForegroundStatus(host: NativeHost): Observable<boolean> {
  return createDistinctObservable(listener => {
    const subscription = DeviceEventEmitter.addListener(
      'replydeckForegroundStatus',
      (event: { isForeground: boolean }) => listener(event.isForeground),
    );
    void host.getForegroundStatus().then(listener);
    return () => subscription.remove();
  });
}
