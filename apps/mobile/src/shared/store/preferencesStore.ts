import { type Units, VOICE_LANGUAGES, type VoiceLanguage } from '@fernmile/contracts';

import type { AppDependencies } from '../ports';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export interface Preferences {
  units: Units;
  voiceLanguage: VoiceLanguage;
  /** `alerts` speaks warnings and no turns. */
  voiceMode: 'full' | 'alerts';
  vibratesAtTurns: boolean;
  keepsScreenOn: boolean;
  mapLayer: 'outdoor' | 'standard';
}

export type PreferencesStore = PersistedStore<Preferences>;

export function createPreferencesStore({
  keyValueStore,
  deviceLocale,
}: AppDependencies): PreferencesStore {
  return createPersistedStore<Preferences>({
    keyValueStore,
    storageKey: 'preferences',
    formatVersion: 1,
    initialState: {
      units: deviceLocale.usesMiles ? 'mi' : 'km',
      voiceLanguage:
        VOICE_LANGUAGES.find((language) => language === deviceLocale.languageCode) ?? 'en',
      voiceMode: 'full',
      vibratesAtTurns: true,
      keepsScreenOn: true,
      mapLayer: 'outdoor',
    },
  });
}
