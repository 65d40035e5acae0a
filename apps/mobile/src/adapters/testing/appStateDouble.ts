import { AppState } from 'react-native';

const listeners = new Set();

export const appState = {
  /** `background` stands for a locked screen as well. */
  setState(state) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },
  isActive: () => AppState.currentState === 'active',
  getListenerCount: () => listeners.size,

  resetState() {
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
