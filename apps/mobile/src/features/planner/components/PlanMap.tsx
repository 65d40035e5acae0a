import { getCumulativeDistancesM, getPositionAtDistance, type Position } from '@fernmile/geometry';
import { type ReactNode, useMemo, useState } from 'react';

import { AppMap } from '../../../shared/components';
import { mapColors } from '../../../shared/design';
import { useShowToast } from '../../../shared/hooks';
import type { MapMarker, MapViewProps } from '../../../shared/ports';
import { buildRouteLine } from '../../routes';
import type { CalculatedLine } from '../hooks/useCalculatedLine';
import type { PlanSelection } from '../hooks/usePlanSelection';
import type { WaypointDrag } from '../hooks/useWaypointDrag';
import { addWaypoint } from '../services/plan';
import {
  buildHazardMarkers,
  buildSnapConnectorLines,
  buildUncalculatedLegLines,
  buildWaypointMarkers,
} from '../services/planMapFeatures';
import { usePlan, usePlannerService } from '../services/plannerService';
import { locateOnLine } from '../services/waypointDistances';

const INSERTION_MARKER: Omit<MapMarker, 'position'> = {
  id: 'insertion',
  accessibilityLabel: 'New waypoint',
  appearance: { kind: 'pin', icon: 'plus', color: mapColors.insertion },
};
const PROFILE_MARKER: Omit<MapMarker, 'position'> = {
  id: 'profile-position',
  accessibilityLabel: 'Position on the elevation profile',
  appearance: { kind: 'dot', color: mapColors.insertion },
};

interface PlanMapProps extends Pick<
  MapViewProps,
  'ref' | 'initialView' | 'padding' | 'userPosition' | 'onViewportChange'
> {
  line: CalculatedLine;
  drag: WaypointDrag;
  selection: PlanSelection | null;
  onSelect: (selection: PlanSelection | null) => void;
}

export function PlanMap({
  line: { draft, isCurrent, failure },
  drag,
  selection,
  onSelect,
  ...mapProps
}: PlanMapProps): ReactNode {
  const plan = usePlan();
  const { editPlan } = usePlannerService();
  const showToast = useShowToast();
  const routeLine = useMemo(() => draft && buildRouteLine(draft.geometry), [draft]);
  const hazardMarkers = useMemo(
    () => (draft ? buildHazardMarkers(draft, plan.activity) : []),
    [draft, plan.activity],
  );
  const distancesM = useMemo(() => getCumulativeDistancesM(draft?.geometry ?? []), [draft]);
  const connectorLines = useMemo(
    () => (draft && isCurrent ? buildSnapConnectorLines(draft) : []),
    [draft, isCurrent],
  );

  const lines = drag.draggedPlan
    ? []
    : [...connectorLines, ...buildUncalculatedLegLines(plan, draft, failure?.legIndex)];
  // The legs of an outdated line do not correspond to the plan's waypoints.
  if (routeLine) lines.unshift({ ...routeLine, isPressable: isCurrent });

  // Constant during a drag: a native marker remounts when its appearance changes, which ends it.
  const [highlightedIndex, setHighlightedIndex] = useState<number>();
  const notableIndex = selection?.kind === 'waypoint' ? selection.index : failure?.waypointIndex;
  if (!drag.draggedPlan && highlightedIndex !== notableIndex) setHighlightedIndex(notableIndex);

  // After a failure, the line and its hazards may be those of another activity.
  const markers = [
    ...(failure ? [] : hazardMarkers),
    ...buildWaypointMarkers(plan, highlightedIndex),
  ];
  if (selection?.kind === 'line') {
    markers.push({ ...INSERTION_MARKER, position: selection.position });
  }
  if (draft && selection?.kind === 'profile') {
    const position = getPositionAtDistance(draft.geometry, distancesM, selection.distanceM);
    markers.push({ ...PROFILE_MARKER, position });
  }

  function handlePress(position: Position): void {
    if (selection && selection.kind !== 'profile') onSelect(null);
    else editPlan((currentPlan) => addWaypoint(currentPlan, position));
  }

  function handleLinePress(_lineId: string, position: Position): void {
    if (draft) onSelect({ kind: 'line', ...locateOnLine(draft, position) });
  }

  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker?.isDraggable) onSelect({ kind: 'waypoint', index: Number(markerId) });
    else if (marker && hazardMarkers.includes(marker)) showToast(marker.accessibilityLabel);
  }

  return (
    <AppMap
      {...mapProps}
      {...drag.mapHandlers}
      accessibilityLabel="Planner map"
      lines={lines}
      markers={markers}
      onPress={handlePress}
      onLinePress={handleLinePress}
      onMarkerPress={handleMarkerPress}
    />
  );
}
