import { type ReactNode, useEffect, useState } from 'react';

import { EmptyState, LoadingState } from '../../../shared/components';
import { useGuidanceService } from '../hooks/useGuidanceService';
import type { TripProgress, TripRequest } from '../types';

interface TripStarterProps {
  request: TripRequest;
  progress?: TripProgress;
}

/** Starts guidance when it mounts, and aborts the start if the user leaves before it completes. */
export function TripStarter(props: TripStarterProps): ReactNode {
  const service = useGuidanceService();
  // A route that is refetched meanwhile must not start a second trip.
  const [{ request, progress }] = useState(props);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;
    const controller = new AbortController();
    service
      .startGuidance(request, { savedProgress: progress, signal: controller.signal })
      .catch(() => setHasFailed(true));
    return () => controller.abort();
  }, [service, request, progress, hasFailed]);

  if (!hasFailed) return <LoadingState caption="Starting navigation" />;
  return (
    <EmptyState
      icon="crosshairs-off"
      tone="error"
      title="Navigation could not start"
      hint="Check that location is on, then try again."
      action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
    />
  );
}
