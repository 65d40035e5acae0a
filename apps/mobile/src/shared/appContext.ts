import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient, createHttpTransport, createQueryClient } from './api';
import { createServiceContext } from './hooks/createServiceContext';
import type { AppDependencies } from './ports';
import { type ConnectivityStore, createConnectivityStore } from './store/connectivityStore';
import { createPreferencesStore, type PreferencesStore } from './store/preferencesStore';
import { createSessionStore, type SessionStore } from './store/sessionStore';
import { createToastStore, type ToastStore } from './store/toastStore';

/** What all features share. Each `createApp` call has its own. */
export interface AppContext {
  dependencies: AppDependencies;
  apiClient: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  connectivityStore: ConnectivityStore;
  toastStore: ToastStore;
}

/** The lifecycle of a feature that has state outside React. */
export interface FeatureService {
  /** Reads stored state before the first screen renders. Must not wait for the network. */
  restoreState(): Promise<void>;
  /** Runs at launch, on return to the foreground, on reconnection and on pull to refresh. */
  syncState?(): Promise<void>;
  /** `deleted` when the account no longer exists; `signed_out` also covers a change of account. */
  clearAccountData?(cause: 'signed_out' | 'deleted'): Promise<void>;
}

export function createAppContext(dependencies: AppDependencies): AppContext {
  const sessionStore = createSessionStore();
  const connectivityStore = createConnectivityStore();
  return {
    dependencies,
    apiClient: createApiClient(createHttpTransport(dependencies), sessionStore, connectivityStore),
    queryClient: createQueryClient(),
    sessionStore,
    preferencesStore: createPreferencesStore(dependencies),
    connectivityStore,
    toastStore: createToastStore(),
  };
}

export const [AppReactContext, useAppContext] = createServiceContext<AppContext>('AppReactContext');

/** Provides the function that syncs every feature and refreshes what is on screen. It never rejects. */
export const [SyncContext, useSync] = createServiceContext<() => Promise<void>>('SyncContext');
