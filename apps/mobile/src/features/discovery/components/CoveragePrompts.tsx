import { isWaterActivity, type Region } from '@fernmile/contracts';
import { intersectsBoundingBox, type Position, toLatLon } from '@fernmile/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useRootNavigation } from '../../../shared/navigator';
import { useMemberAction } from '../../account';
import { useRegions, useRouteCount } from '../hooks/useDiscoveryQueries';
import { useDiscoverViewport, useRouteFilters } from '../hooks/useDiscoveryState';
import { findNearestRegion, isPositionCovered, toRegionPlace } from '../services/coverage';
import { useDiscoveryService } from '../services/discoveryService';
import { countActiveFilters } from '../services/routeFilters';
import { ClearFiltersPrompt, ListPrompt } from './ListPrompt';

function RoundTripPrompt({ center }: { center: Position }): ReactNode {
  const navigation = useRootNavigation();
  const runAsMember = useMemberAction();
  const activity = useRouteFilters().activities.find((candidate) => !isWaterActivity(candidate));
  return (
    <ListPrompt
      icon="autorenew"
      title="No routes here yet"
      hint="Pick a distance, and Fernmile plans a scenic loop from here."
      action={{
        label: 'Plan a round trip',
        onPress: () =>
          runAsMember('Sign in to plan a round trip', () =>
            navigation.navigate('RoundTrip', { start: toLatLon(center), activity }),
          ),
      }}
    />
  );
}

function useNearestRegionAction(
  regions: Region[] | undefined,
  center: Position | undefined,
): { label: string; onPress: () => void } | undefined {
  const { showPlace } = useDiscoveryService();
  const nearestRegion = regions && center && findNearestRegion(regions, center);
  if (!nearestRegion) return undefined;
  const place = toRegionPlace(nearestRegion);
  return { label: `Go to ${place.name}`, onPress: () => showPlace(place) };
}

/** Says why the view has no routes, and offers the way on. */
export function EmptyViewPrompt(): ReactNode {
  const viewport = useDiscoverViewport();
  const regions = useRegions();
  const nearestRegionAction = useNearestRegionAction(regions, viewport?.center);
  const hasFilters = countActiveFilters(useRouteFilters()) > 0;
  const unfilteredCount = useRouteCount(viewport && hasFilters ? { bbox: viewport.bbox } : null);

  if (hasFilters && unfilteredCount !== 0) {
    return <ClearFiltersPrompt hint="Loosen them, or zoom out to search a wider area." />;
  }
  if (!viewport || !regions) {
    return (
      <ListPrompt
        icon="map-search-outline"
        title="No routes here yet"
        hint="Move the map or zoom out."
      />
    );
  }
  if (isPositionCovered(regions, viewport.center))
    return <RoundTripPrompt center={viewport.center} />;
  return (
    <ListPrompt
      icon="map-marker-off-outline"
      title="Fernmile doesn’t cover this area yet"
      hint={
        nearestRegionAction
          ? 'The nearest covered region has routes and maps.'
          : 'You can still import a GPX file in your Library.'
      }
      action={nearestRegionAction}
    />
  );
}

/** Members can publish imported routes anywhere, so an uncovered view can have routes too. */
export function UncoveredViewNotice(): ReactNode {
  const viewport = useDiscoverViewport();
  const regions = useRegions();
  const action = useNearestRegionAction(regions, viewport?.center);
  if (
    !viewport ||
    !regions ||
    regions.some(({ bbox }) => intersectsBoundingBox(bbox, viewport.bbox))
  )
    return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="neutral"
        message="Fernmile doesn’t cover this area yet, so it has only members’ own routes."
        action={action && { ...action, label: 'Nearest region' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
