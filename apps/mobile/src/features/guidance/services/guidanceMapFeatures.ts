import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  type Position,
  simplifyLine,
} from '@fernmile/geometry';
import { getLinePosition, type GuidanceRoute, sliceLine } from '@fernmile/guidance-engine';

import { HAZARD_ICONS, mapColors } from '../../../shared/design';
import { HAZARD_LABELS } from '../../../shared/format';
import type { MapLine, MapMarker } from '../../../shared/ports';
import { buildPoiMarker, buildRouteLine } from '../../routes';
import type { GuidancePlan } from '../types';

const DISPLAY_TOLERANCE_M = 1;
const MAX_MARKER_COUNT = 100;
const GUIDED_LINE_STYLE = {
  color: mapColors.guidedRoute,
  casingColor: mapColors.routeCasing,
  width: 8,
};
/** In dp on the screen. */
const TURN_ARROW = { armLength: 32, headLength: 15, headAngleDeg: 138 };
const MAX_ARROW_EXTENSION_STEPS = 8;
const MIN_STRAIGHTNESS_RATIO = 0.97;

/** The whole route, which shows as the traveled part where no other line covers it. */
export function buildTraveledLine({ geometry }: GuidancePlan): MapLine {
  return { ...buildRouteLine(geometry), color: mapColors.inactiveRoute, casingColor: undefined };
}

export function buildDistantLine({ line }: GuidanceRoute, fromM: number, toM: number): MapLine {
  const positions = simplifyLine(sliceLine(line, fromM, toM), DISPLAY_TOLERANCE_M);
  return { id: 'distant', positions, ...GUIDED_LINE_STYLE };
}

export function buildNearLine({ line }: GuidanceRoute, fromM: number, toM: number): MapLine {
  return { id: 'near', positions: sliceLine(line, fromM, toM), ...GUIDED_LINE_STYLE };
}

/** The first distance from `startM` on that ends a stretch straight enough for an arrowhead. */
function findStraightEndM({ line }: GuidanceRoute, startM: number, headM: number): number {
  const stretchM = 2 * headM;
  for (let step = 0; step < MAX_ARROW_EXTENSION_STEPS; step++) {
    const endM = startM + (step * headM) / 2;
    const chordM = getDistanceM(
      getLinePosition(line, endM - stretchM),
      getLinePosition(line, endM),
    );
    if (chordM >= stretchM * MIN_STRAIGHTNESS_RATIO) return endM;
  }
  return startM;
}

/** Shows which branch to take where the route meets itself. */
export function buildTurnArrow(route: GuidanceRoute, turnM: number, metersPerDp: number): MapLine {
  const armM = TURN_ARROW.armLength * metersPerDp;
  const headM = TURN_ARROW.headLength * metersPerDp;
  const tipM = findStraightEndM(route, turnM + armM, headM);
  const tip = getLinePosition(route.line, tipM);
  const bearingDeg = getBearingDeg(getLinePosition(route.line, tipM - headM), tip);
  const leftBarb = getDestination(tip, bearingDeg - TURN_ARROW.headAngleDeg, headM);
  const rightBarb = getDestination(tip, bearingDeg + TURN_ARROW.headAngleDeg, headM);
  return {
    id: 'turn',
    positions: [...sliceLine(route.line, turnM - armM, tipM), leftBarb, tip, rightBarb],
    color: mapColors.onMarker,
    casingColor: mapColors.routeCasing,
    width: 6,
  };
}

/** Dashed, because it is a bearing and not a path. Not red, which the map uses for footpaths. */
export function buildReturnLine(position: Position, target: Position): MapLine {
  return {
    id: 'return',
    positions: [position, target],
    color: mapColors.routeCasing,
    width: 5,
    isDashed: true,
  };
}

export function buildRouteMarkers(
  { route, guidanceRoute }: GuidancePlan,
  finishM: number,
): MapMarker[] {
  const { line, lengthM, hazards } = guidanceRoute;
  const hazardMarkers = hazards
    .filter(({ atDistanceM }) => atDistanceM <= lengthM)
    .map(({ type, atDistanceM }): MapMarker => ({
      id: `${type}-${atDistanceM}`,
      position: getLinePosition(line, atDistanceM),
      accessibilityLabel: HAZARD_LABELS[type],
      appearance: { kind: 'dot', icon: HAZARD_ICONS[type], color: mapColors.failure },
    }));
  const finishMarker: MapMarker = {
    id: 'finish',
    position: getLinePosition(line, finishM),
    accessibilityLabel: 'Finish',
    appearance: { kind: 'pin', icon: 'flag-checkered', color: mapColors.end },
  };
  return [...route.pois.map((poi) => buildPoiMarker(poi, 'dot')), ...hazardMarkers, finishMarker];
}

/** The markers nearest to `center`, as many as a native map draws smoothly, in their own order. */
export function selectNearbyMarkers(
  markers: readonly MapMarker[],
  center: Position,
): readonly MapMarker[] {
  if (markers.length <= MAX_MARKER_COUNT) return markers;
  const distancesM = Float64Array.from(markers, ({ position }) => getDistanceM(center, position));
  const limitM = distancesM.slice().sort()[MAX_MARKER_COUNT];
  return markers.filter((_, index) => distancesM[index] < limitM);
}
