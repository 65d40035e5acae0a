import { createStore, type StoreApi } from 'zustand';

interface ToastState {
  message: string | null;
  showToast: (message: string) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (message) => set({ message }),
  }));
}
