import type { Activity, RouteDraft } from '@fernmile/contracts';
import {
  getCumulativeDistancesM,
  getDistanceM,
  getPositionAtDistance,
  type LatLon,
  toPosition,
} from '@fernmile/geometry';

import { HAZARD_ICONS, lightPalette, mapColors } from '../../../shared/design';
import { HAZARD_LABELS } from '../../../shared/format';
import type { MapLine, MapMarker, MarkerAppearance } from '../../../shared/ports';
import { listVisitedWaypoints, type Plan } from './plan';
import { getWaypointDistancesM } from './waypointDistances';

/** More pins would hide the line, so above this count the intermediate waypoints are dots. */
const MAX_PIN_COUNT = 12;
/** A waypoint that is nearer to the line looks as if it were on it. */
const MIN_CONNECTOR_LENGTH_M = 30;

type WaypointRole = 'start' | 'via' | 'end';

function getWaypointRole(plan: Plan, index: number): WaypointRole {
  if (index === 0) return 'start';
  return index === plan.waypoints.length - 1 && !plan.isLoop ? 'end' : 'via';
}

export function getWaypointColor(plan: Plan, index: number): string {
  return mapColors[getWaypointRole(plan, index)];
}

export function getWaypointName(plan: Plan, index: number): string {
  const names = {
    start: plan.isLoop ? 'Start and finish' : 'Start',
    via: `Waypoint ${index + 1}`,
    end: 'Finish',
  };
  return names[getWaypointRole(plan, index)];
}

/** A marker's id is its waypoint's index. */
export function buildWaypointMarkers(
  plan: Plan,
  highlightedIndex: number | undefined,
): MapMarker[] {
  function getAppearance(index: number): MarkerAppearance {
    const label = String(index + 1);
    if (index === highlightedIndex) return { kind: 'waypoint', label, color: mapColors.insertion };
    const color = getWaypointColor(plan, index);
    const isDot = plan.waypoints.length > MAX_PIN_COUNT && getWaypointRole(plan, index) === 'via';
    return isDot ? { kind: 'dot', color } : { kind: 'waypoint', label, color };
  }

  return plan.waypoints.map((waypoint, index) => ({
    id: String(index),
    position: toPosition(waypoint),
    accessibilityLabel: getWaypointName(plan, index),
    isDraggable: true,
    appearance: getAppearance(index),
  }));
}

/** Steps are no obstacle on foot, and a town walk has dozens. */
export function buildHazardMarkers(
  { geometry, hazards }: RouteDraft,
  activity: Activity,
): MapMarker[] {
  const distancesM = getCumulativeDistancesM(geometry);
  const shownHazards = hazards.filter(({ type }) => activity !== 'walk' || type !== 'steps');
  return shownHazards.map(({ type, atDistanceM, lengthM }, index) => ({
    id: `hazard-${index}`,
    position: getPositionAtDistance(geometry, distancesM, atDistanceM + lengthM / 2),
    accessibilityLabel: HAZARD_LABELS[type],
    appearance: { kind: 'dot', icon: HAZARD_ICONS[type], color: lightPalette.caution },
  }));
}

/** A waypoint can be 1 km from the nearest usable way, so a dashed line shows where it snapped. */
export function buildSnapConnectorLines(draft: RouteDraft): MapLine[] {
  const distancesM = getCumulativeDistancesM(draft.geometry);
  const waypointDistancesM = getWaypointDistancesM(draft);
  return draft.waypoints.map(toPosition).flatMap((position, index) => {
    const snappedPosition = getPositionAtDistance(
      draft.geometry,
      distancesM,
      waypointDistancesM[index],
    );
    if (getDistanceM(position, snappedPosition) < MIN_CONNECTOR_LENGTH_M) return [];
    return {
      id: `snap-connector-${index}`,
      positions: [position, snappedPosition],
      color: mapColors.inactiveRoute,
      width: 2,
      isDashed: true,
    };
  });
}

function listLegKeys(waypoints: readonly LatLon[]): string[] {
  return waypoints.slice(1).map((end, index) => [waypoints[index], end].map(toPosition).join());
}

/** Straight dashed lines for the legs of `plan` that `draft` does not cover yet. */
export function buildUncalculatedLegLines(
  plan: Plan,
  draft: RouteDraft | null,
  failedLegIndex: number | undefined,
): MapLine[] {
  const waypoints = listVisitedWaypoints(plan);
  const calculatedLegKeys = new Set(listLegKeys(draft?.waypoints ?? []));
  return listLegKeys(waypoints).flatMap((legKey, legIndex) => {
    const hasFailed = legIndex === failedLegIndex;
    if (calculatedLegKeys.has(legKey) && !hasFailed) return [];
    return {
      id: hasFailed ? 'failed-leg' : `pending-leg-${legIndex}`,
      positions: waypoints.slice(legIndex, legIndex + 2).map(toPosition),
      color: hasFailed ? mapColors.failure : mapColors.inactiveRoute,
      width: hasFailed ? 4 : 3,
      isDashed: true,
    };
  });
}
