import { BackHandler, type NativeEventSubscription } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Makes Escape act as Android's Back button, which react-native-web lacks. */
export function emulateBackButton(): void {
  let listeners: BackListener[] = [];

  BackHandler.addEventListener = (_, listener): NativeEventSubscription => {
    // As on Android, the newest listener runs first and can consume the event.
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };

  addEventListener(
    'keydown',
    event => event.key === 'Escape' && listeners.some(listener => listener()),
    { capture: true },
  );
}
