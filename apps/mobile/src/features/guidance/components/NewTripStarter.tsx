import { type ReactNode, useState } from 'react';

import { EmptyState, QueryStatus } from '../../../shared/components';
import { formatDistance } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import type { RouteReference } from '../../../shared/navigator';
import { useRouteData } from '../../routes';
import { LocationAccessGate } from './LocationAccessGate';
import { TripStarter } from './TripStarter';

/** Loads the route, warns if reversing it goes against one-way traffic, and starts the trip. */
export function NewTripStarter({
  routeId,
  shareToken,
  isReversed,
}: RouteReference & { isReversed: boolean }): ReactNode {
  const units = usePreference('units');
  const { route, query } = useRouteData({ routeId, shareToken });
  const [isWarningAccepted, setIsWarningAccepted] = useState(false);
  if (!route) return <QueryStatus query={query} />;

  if (isReversed && route.oneWaySections.length > 0 && !isWarningAccepted) {
    const oneWayM = route.oneWaySections.reduce((sumM, { lengthM }) => sumM + lengthM, 0);
    return (
      <EmptyState
        icon="minus-circle"
        tone="caution"
        title="Parts of this route are one-way"
        hint={`In reverse, ${formatDistance(oneWayM, units)} of it runs against one-way traffic. Follow the signs there, even where the instructions differ.`}
        action={{ label: 'Start in reverse', onPress: () => setIsWarningAccepted(true) }}
      />
    );
  }
  return (
    <LocationAccessGate>
      <TripStarter request={{ route, shareToken, isReversed }} />
    </LocationAccessGate>
  );
}
