import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../ports';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

interface PersistedStoreOptions<State> {
  keyValueStore: KeyValueStore;
  storageKey: string;
  /** Stored with the state. A released format that changes needs a new version and a migration. */
  formatVersion: number;
  initialState: State;
}

/** A store of JSON data that saves each change. Await `store.persist.rehydrate()` before using it. */
export function createPersistedStore<State extends object>({
  keyValueStore,
  storageKey,
  formatVersion,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: formatVersion,
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
}
