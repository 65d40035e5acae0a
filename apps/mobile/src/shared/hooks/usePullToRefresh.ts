import { useState } from 'react';

import { useSync } from '../appContext';

/** Props for a list or a `RefreshControl` that sync the whole app. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const syncApp = useSync();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void syncApp().then(() => setIsRefreshing(false));
    },
  };
}
