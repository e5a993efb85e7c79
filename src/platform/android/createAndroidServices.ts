import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PlatformServices } from '../types';
import { createAppLinks } from './createAppLinks';
import { createAudioRecorder } from './createAudioRecorder';
import { createClipboard } from './createClipboard';
import { createCredentialStore } from './createCredentialStore';
import { createInputMethod } from './createInputMethod';
import { createMicrophonePermission } from './createMicrophonePermission';
import { getNativeHost } from './NativeReplydeckHost';
import { Skeleton } from './Skeleton';
import { SqliteDatabase } from './SqliteDatabase';
import {
  createForegroundStatus,
  createNetworkStatus,
} from './statusObservables';

export function createAndroidServices(): PlatformServices {
  const host = getNativeHost();
  return {
    apiBaseUrl: host.getApiBaseUrl(),
    database: new SqliteDatabase(),
    keyValueStore: AsyncStorage,
    credentialStore: createCredentialStore(),
    clipboard: createClipboard(),
    audioRecorder: createAudioRecorder(host),
    microphonePermission: createMicrophonePermission(host),
    inputMethod: createInputMethod(host),
    appLinks: createAppLinks(),
    networkStatus: createNetworkStatus(),
    foregroundStatus: createForegroundStatus(host),
    Skeleton,
  };
}
