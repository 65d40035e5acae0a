import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore, TokenStore } from '../shared/ports';

const TOKEN_KEY = 'bearer-token';
/** The iOS keychain outlives an uninstall. The key-value store, which holds this key, does not. */
const INSTALLATION_MARKER_KEY = 'has-written-token';
/** The default, `WHEN_UNLOCKED`, would fail every read during guidance with a locked screen. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  const deleteToken = (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);

  return {
    async readToken() {
      if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) === null) await deleteToken();
      return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    },
    async writeToken(token) {
      await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
      await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    },
    deleteToken,
  };
}
