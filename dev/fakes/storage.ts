import type { CredentialStore, KeyValueStore } from '../../src/platform/types';

export class MemoryStorage implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

const SECRET_KEY = 'keychain';

export class FakeCredentialStore implements CredentialStore {
  constructor(private readonly storage: KeyValueStore = new MemoryStorage()) {}

  readSecret(): Promise<string | null> {
    return this.storage.getItem(SECRET_KEY);
  }

  writeSecret(secret: string): Promise<void> {
    return this.storage.setItem(SECRET_KEY, secret);
  }

  deleteSecret(): Promise<void> {
    return this.storage.removeItem(SECRET_KEY);
  }
}
