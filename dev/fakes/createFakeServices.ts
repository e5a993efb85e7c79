import type { PlatformServices } from '../../src/platform/types';
import { FakeAppLinks } from './FakeAppLinks';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeClipboard } from './FakeClipboard';
import { FakeInputMethod } from './FakeInputMethod';
import { FakeMicrophonePermission } from './FakeMicrophonePermission';
import { FakeObservable } from './FakeObservable';
import { SqlJsDatabase } from './SqlJsDatabase';
import { FakeCredentialStore, MemoryStorage } from './storage';

export interface FakeServices extends PlatformServices {
  clipboard: FakeClipboard;
  audioRecorder: FakeAudioRecorder;
  microphonePermission: FakeMicrophonePermission;
  inputMethod: FakeInputMethod;
  appLinks: FakeAppLinks;
  networkStatus: FakeObservable<boolean>;
  foregroundStatus: FakeObservable<boolean>;
}

/** A phone that is online, with the app in the background and nothing stored. */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {
    // axios refuses this scheme, so no request leaves a test that has no server.
    apiBaseUrl: 'none://api.invalid',
    database: new SqlJsDatabase(),
    keyValueStore: new MemoryStorage(),
    credentialStore: new FakeCredentialStore(),
    clipboard: new FakeClipboard(),
    audioRecorder: new FakeAudioRecorder(),
    microphonePermission: new FakeMicrophonePermission(),
    inputMethod: new FakeInputMethod(),
    appLinks: new FakeAppLinks(),
    networkStatus: new FakeObservable(true),
    foregroundStatus: new FakeObservable(false),
    Skeleton: ({ children }) => children,
    ...overrides,
  };
}
