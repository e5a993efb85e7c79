import { Linking } from 'react-native';
import type { AppLinks } from '../types';

export function createAppLinks(): AppLinks {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
