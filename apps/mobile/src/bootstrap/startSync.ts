import type { AppContext } from '../shared/appContext';
import type { Unsubscribe } from '../shared/ports';

/** Syncs now, and then on return to the foreground, on reconnection and after the Sign-in screen. */
export function startSync(context: AppContext, syncApp: () => Promise<void>): Unsubscribe {
  const { connectivityStore, sessionStore } = context;
  const { appLifecycle, networkMonitor } = context.dependencies;
  const subscriptions = [
    appLifecycle.subscribe((isForeground) => {
      if (isForeground) void syncApp();
    }),
    networkMonitor.subscribe((isConnected) => {
      const wasOffline = connectivityStore.getState().isOffline;
      connectivityStore.setState({ isOffline: !isConnected });
      if (wasOffline && isConnected) void syncApp();
    }),
    sessionStore.subscribe((state, previousState) => {
      if (previousState.signInReason !== null && state.signInReason === null) void syncApp();
    }),
  ];
  void syncApp();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
