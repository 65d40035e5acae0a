import type { User } from '@fernmile/contracts';
import { useStore } from 'zustand';

import type { ApiClient } from '../api';
import { useAppContext } from '../appContext';
import type { Preferences } from '../store/preferencesStore';

export function useApiClient(): ApiClient {
  return useAppContext().apiClient;
}

/** `null` while signed out. */
export function useCurrentUser(): User | null {
  return useStore(useAppContext().sessionStore, (state) => state.session?.user ?? null);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAppContext().preferencesStore, (preferences) => preferences[name]);
}

export function useIsOffline(): boolean {
  return useStore(useAppContext().connectivityStore, (state) => state.isOffline);
}

export function useShowToast(): (message: string) => void {
  return useStore(useAppContext().toastStore, (state) => state.showToast);
}
