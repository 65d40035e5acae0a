import type { KeyValueStore } from '../../../shared/ports';
import { createPersistedStore, type PersistedStore } from '../../../shared/store/persistedStore';

interface Toggles {
  isVoiceOn: boolean;
  isProfileOn: boolean;
}

export type TogglesStore = PersistedStore<Toggles>;

/** The Navigation screen's two toggles, which carry over to the next trip. */
export function createTogglesStore(keyValueStore: KeyValueStore): TogglesStore {
  return createPersistedStore<Toggles>({
    keyValueStore,
    storageKey: 'guidanceToggles',
    formatVersion: 1,
    initialState: { isVoiceOn: true, isProfileOn: false },
  });
}
