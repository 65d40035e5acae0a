import { createStore, type StoreApi } from 'zustand';

interface ConnectivityState {
  /** The last request got no reply, or the system has reported a lost connection since. */
  isOffline: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ isOffline: false }));
}
