import type { Session, User } from '@fernmile/contracts';

import type { AppDependencies } from '../../../shared/ports';
import { createPersistedStore } from '../../../shared/store/persistedStore';

export interface SessionStorage {
  /** The member whose data is on this phone. It outlives an expired token. */
  getStoredUser(): User | null;
  /** Rejects while the secure store is locked. */
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  writeUser(user: User): void;
  deleteSession(): Promise<void>;
}

/** Keeps the token in the secure store, and the user in the key-value store. */
export function createSessionStorage({
  keyValueStore,
  tokenStore,
}: AppDependencies): SessionStorage {
  const userStore = createPersistedStore<{ user: User | null }>({
    keyValueStore,
    storageKey: 'account',
    formatVersion: 1,
    initialState: { user: null },
  });

  return {
    getStoredUser: () => userStore.getState().user,

    async readSession() {
      await userStore.persist.rehydrate();
      // Without a stored user, a token is one that the iOS keychain kept from an earlier install.
      const { user } = userStore.getState();
      const token = user && (await tokenStore.readToken());
      return user && token ? { token, user } : null;
    },

    async writeSession({ token, user }) {
      await tokenStore.writeToken(token);
      userStore.setState({ user });
    },

    writeUser(user) {
      userStore.setState({ user });
    },

    async deleteSession() {
      userStore.setState({ user: null });
      await tokenStore.deleteToken();
    },
  };
}
