import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialStore } from '../types';

const SERVICE = 'com.replydeck.session';
const USERNAME = 'session';

export function createCredentialStore(): CredentialStore {
  return {
    async readSecret() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        // The other Keystore ciphers show a biometric prompt, which needs an Activity.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async deleteSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
