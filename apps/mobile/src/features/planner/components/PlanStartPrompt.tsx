import { isWaterActivity } from '@fernmile/contracts';
import type { BoundingBox } from '@fernmile/geometry';
import type { ReactNode } from 'react';

import type { AppButtonProps } from '../../../shared/components';
import { useRootNavigation } from '../../../shared/navigator';
import type { MapViewport } from '../../../shared/ports';
import { findNearestRegion, isPositionCovered, toRegionPlace, useRegions } from '../../discovery';
import { createWaypoint } from '../services/plan';
import { usePlan } from '../services/plannerService';
import { PanelPrompt } from './PanelPrompt';

interface PlanStartPromptProps {
  viewport: MapViewport | null;
  onSearch: () => void;
  onShowArea: (bbox: BoundingBox) => void;
}

/** Takes the summary's position until the plan has a line. */
export function PlanStartPrompt({
  viewport,
  onSearch,
  onShowArea,
}: PlanStartPromptProps): ReactNode {
  const navigation = useRootNavigation();
  const regions = useRegions() ?? [];
  const { activity, waypoints } = usePlan();
  const hasStart = waypoints.length > 0;
  const searchButton: AppButtonProps = {
    label: 'Find a place',
    icon: 'magnify',
    variant: 'outlined',
    onPress: onSearch,
  };

  const isOutsideCoverage = viewport && !hasStart && !isPositionCovered(regions, viewport.center);
  const nearestRegion = isOutsideCoverage && findNearestRegion(regions, viewport.center);
  if (nearestRegion) {
    const { name, bbox } = toRegionPlace(nearestRegion);
    return (
      <PanelPrompt
        title="No planning here yet"
        message={`The nearest mapped region is ${name}.`}
        buttons={[searchButton, { label: 'Go there', onPress: () => onShowArea(bbox) }]}
      />
    );
  }

  function openRoundTrip(): void {
    const viewCenter = viewport ? createWaypoint(viewport.center) : undefined;
    navigation.navigate('RoundTrip', { start: waypoints.at(0) ?? viewCenter, activity });
  }

  const roundTripButton: AppButtonProps = {
    label: 'Round trip',
    icon: 'auto-fix',
    variant: 'outlined',
    onPress: openRoundTrip,
  };
  return (
    <PanelPrompt
      title={hasStart ? 'Where to next?' : 'Plan a route'}
      message={hasStart ? 'Tap the map to add a waypoint.' : 'Tap the map to set your start.'}
      buttons={isWaterActivity(activity) ? [searchButton] : [searchButton, roundTripButton]}
    />
  );
}
