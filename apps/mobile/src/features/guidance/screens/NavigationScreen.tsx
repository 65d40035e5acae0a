import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../shared/components';
import type { RootScreenProps } from '../../../shared/navigator';
import { ActiveGuidance } from '../components/ActiveGuidance';
import { LocationAccessGate } from '../components/LocationAccessGate';
import { NewTripStarter } from '../components/NewTripStarter';
import { StartPage } from '../components/StartPage';
import { TripStarter } from '../components/TripStarter';
import { useGuidanceService } from '../hooks/useGuidanceService';
import { GuidanceSessionContext } from '../hooks/useGuidanceSession';

type NavigationScreenProps = RootScreenProps<'Navigation'>;

/** Takes one trip from its start to its summary. */
function TripFlow({ navigation, route: { params } }: NavigationScreenProps): ReactNode {
  const { routeId, shareToken, isReversed = false, isResumed } = params;
  const { session, summary, interruptedTrip } = useStore(useGuidanceService().store);
  const [previousSummary] = useState(summary);
  const hasEnded = summary !== null && summary !== previousSummary;

  useEffect(() => {
    if (hasEnded) navigation.replace('TripSummary', { routeId, shareToken });
  }, [hasEnded, navigation, routeId, shareToken]);

  if (hasEnded) return null;
  if (session) {
    return (
      <GuidanceSessionContext value={session}>
        <ActiveGuidance />
      </GuidanceSessionContext>
    );
  }
  return (
    <StartPage>
      {isResumed && interruptedTrip ? (
        <LocationAccessGate>
          <TripStarter {...interruptedTrip} />
        </LocationAccessGate>
      ) : (
        <NewTripStarter routeId={routeId} shareToken={shareToken} isReversed={isReversed} />
      )}
    </StartPage>
  );
}

export function NavigationScreen(props: NavigationScreenProps): ReactNode {
  const { navigation } = props;
  // A link or a file can open another route above a running trip.
  const [screensAboveTrip] = useState(() => {
    const { routes } = navigation.getState();
    const tripIndex = routes.findIndex(
      ({ name, key }) => name === 'Navigation' && key !== props.route.key,
    );
    return tripIndex < 0 ? 0 : routes.length - 1 - tripIndex;
  });
  if (screensAboveTrip === 0) return <TripFlow {...props} />;
  return (
    <StartPage>
      <EmptyState
        icon="navigation-variant-outline"
        tone="selection"
        title="You are already navigating"
        hint="End that trip before you start another."
        action={{ label: 'Back to navigation', onPress: () => navigation.pop(screensAboveTrip) }}
      />
    </StartPage>
  );
}
