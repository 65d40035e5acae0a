import type { KeyValueStore, TokenStore } from '@fernmile/mobile/src/shared/ports';

const TOKEN_KEY = 'token';

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}

export class FakeTokenStore implements TokenStore {
  /** The keychain rejects reads while the device is locked. */
  isLocked = false;
  private readonly storage: KeyValueStore;

  constructor(storage: KeyValueStore) {
    this.storage = storage;
  }

  readToken(): Promise<string | null> {
    return this.isLocked
      ? Promise.reject(new Error('The keychain is locked'))
      : this.storage.getItem(TOKEN_KEY);
  }

  writeToken(token: string): Promise<void> {
    return this.storage.setItem(TOKEN_KEY, token);
  }

  deleteToken(): Promise<void> {
    return this.storage.removeItem(TOKEN_KEY);
  }
}
