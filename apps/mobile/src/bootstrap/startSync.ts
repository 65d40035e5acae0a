import type { AppContext } from '../shared/appContext';
import type { Unsubscribe } from '../shared/ports';

/** Syncs now, and then on return to the foreground, on reconnection and at sign-in. */
export function startSync(context: AppContext, syncApp: () => Promise<void>): Unsubscribe {
  const { connectivityStore, queryClient, sessionStore } = context;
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
      // A query that is still loading was sent without the new token.
      if (state.session && !previousState.session) void queryClient.cancelQueries().then(syncApp);
    }),
  ];
  void syncApp();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
