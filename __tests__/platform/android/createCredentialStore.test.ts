import { NativeModules } from 'react-native';

// The results are those of the library's KeychainModule.kt.
const entries = new Map();
const keychain = {
  setGenericPasswordForOptions: async (options, username, password) => {
    const result = { service: options.service, storage: options.storage };
    entries.set(options.service, { ...result, username, password });
    return result;
  },
  getGenericPasswordForOptions: jest.fn(
    async ({ service }) => entries.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({ service }) => {
    entries.delete(service);
    return true;
  },
};
NativeModules.RNKeychainManager = keychain;

const {
  createCredentialStore,
} = require('../../../src/platform/android/createCredentialStore');

const store = createCredentialStore();

beforeEach(() => entries.clear());

test('a missing secret reads as null', async () => {
  expect(await store.readSecret()).toBeNull();
});

test('a written secret reads back', async () => {
  await store.writeSecret('token');

  expect(await store.readSecret()).toBe('token');
});

test('a deleted secret reads as null', async () => {
  await store.writeSecret('token');
  await store.deleteSecret();

  expect(await store.readSecret()).toBeNull();
});

test('the secret uses the Keystore cipher that shows no prompt', async () => {
  await store.writeSecret('token');

  expect([...entries.values()]).toMatchObject([
    { storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});

test('an entry that cannot be decrypted rejects', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Decryption failed'),
  );

  await expect(store.readSecret()).rejects.toThrow('Decryption failed');
});
