import {
  check,
  openSettings,
  PERMISSIONS,
  RESULTS,
} from 'react-native-permissions';
import type { MicrophonePermission } from '../types';
import type { Spec as NativeHost } from './NativeReplydeckHost';

async function checkPermission(): Promise<boolean> {
  return (await check(PERMISSIONS.ANDROID.RECORD_AUDIO)) === RESULTS.GRANTED;
}

export function createMicrophonePermission(
  host: NativeHost,
): MicrophonePermission {
  return {
    checkPermission,
    async requestPermission() {
      if (await checkPermission()) {
        return true;
      }
      // The library's `request` needs an Activity, which the keyboard lacks.
      await host.showMicrophonePrompt();
      return checkPermission();
    },
    openSettings: () => openSettings(),
  };
}
