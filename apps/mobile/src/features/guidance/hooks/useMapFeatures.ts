import { getDirections, getLinePosition } from '@fernmile/guidance-engine';
import { useMemo } from 'react';

import type { MapLine, MapMarker } from '../../../shared/ports';
import {
  buildDistantLine,
  buildNearLine,
  buildReturnLine,
  buildRouteMarkers,
  buildTraveledLine,
  buildTurnArrow,
  selectNearbyMarkers,
} from '../services/guidanceMapFeatures';
import { useGuidanceSession, useGuidanceState } from './useGuidanceSession';

const NEAR_LINE_STEP_M = 10;
const DISTANT_LINE_STEP_M = 1000;

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/**
 * A native map converts every point of a line that changes. So only the next kilometer or two
 * follow the user closely, and the rest of the route is rebuilt once per kilometer.
 */
export function useMapFeatures(metersPerDp: number): {
  lines: MapLine[];
  markers: readonly MapMarker[];
} {
  const { plan } = useGuidanceSession();
  const route = plan.guidanceRoute;
  const state = useGuidanceState((current) => current);
  const { progressM, finishM } = state.trip;
  const directions = getDirections(route, state);
  const nearStartM = roundDown(progressM, NEAR_LINE_STEP_M);
  const stepStartM = roundDown(progressM, DISTANT_LINE_STEP_M);
  const nearEndM = Math.min(finishM, stepStartM + 2 * DISTANT_LINE_STEP_M);
  const hasTurn = directions.kind === 'instruction' && directions.instruction.type !== 'arrive';
  const turnM = hasTurn ? directions.instruction.atDistanceM : null;

  const traveledLine = useMemo(() => buildTraveledLine(plan), [plan]);
  const distantLine = useMemo(
    () => (nearEndM < finishM ? buildDistantLine(route, nearEndM, finishM) : null),
    [route, nearEndM, finishM],
  );
  const nearLine = useMemo(
    () => buildNearLine(route, nearStartM, nearEndM),
    [route, nearStartM, nearEndM],
  );
  const turnArrow = useMemo(
    () => (turnM === null ? null : buildTurnArrow(route, turnM, metersPerDp)),
    [route, turnM, metersPerDp],
  );
  const returnLine =
    state.location && 'target' in directions
      ? buildReturnLine(state.location.position, directions.target)
      : null;

  const routeMarkers = useMemo(() => buildRouteMarkers(plan, finishM), [plan, finishM]);
  const markers = useMemo(
    () =>
      selectNearbyMarkers(
        routeMarkers,
        getLinePosition(route.line, stepStartM + DISTANT_LINE_STEP_M / 2),
      ),
    [routeMarkers, route, stepStartM],
  );

  const lines = [traveledLine, distantLine, nearLine, turnArrow, returnLine];
  return { lines: lines.filter((line) => line !== null), markers };
}
