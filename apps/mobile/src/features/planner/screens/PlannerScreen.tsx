import type { ReactNode } from 'react';

import { useCurrentUser } from '../../../shared/hooks';
import type { MainTabScreenProps } from '../../../shared/navigator';
import { SignInPrompt } from '../../account';
import { PlanEditor } from '../components/PlanEditor';
import { RouteLoader } from '../components/RouteLoader';

export function PlannerScreen({ navigation, route }: MainTabScreenProps<'Plan'>): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  const routeId = route.params?.routeId;
  if (!isSignedIn) {
    return (
      <SignInPrompt
        icon="map-marker-path"
        title="Sign in to plan routes"
        hint="Tap a few points on the map, and Fernmile finds the best way between them."
      />
    );
  }
  return (
    <>
      <PlanEditor />
      {routeId !== undefined && (
        <RouteLoader
          key={routeId}
          routeId={routeId}
          onSettled={() => navigation.setParams({ routeId: undefined })}
        />
      )}
    </>
  );
}
