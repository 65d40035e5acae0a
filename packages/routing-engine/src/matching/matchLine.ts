import {
  type Activity,
  MAX_IMPORT_DISTANCE_M,
  type RouteDraft,
  type RoutePoint,
  type RouteSection,
} from '@fernmile/contracts';
import { getDistanceM, getLineLengthM } from '@fernmile/geometry';

import { buildRouteDetails } from '../details';
import { PlanningError } from '../planning';
import { isSamePosition } from '../planning/waypoints';
import type { RoutingNetwork } from '../search';
import { copyElevations } from './elevations';
import { createUnmatchedPart, matchParts, type Part } from './matchParts';

export interface MatchRequest {
  activity: Activity;
  geometry: RoutePoint[];
  /** Ascending. The segment that starts at each of these points is a gap, and stays straight. */
  gapIndexes?: number[];
}

export interface MatchedDraft extends RouteDraft {
  /** Where the gaps lie along the matched geometry. */
  gaps: RouteSection[];
}

function validateLine(geometry: RoutePoint[]): void {
  if (geometry.every((point) => isSamePosition(point, geometry[0]))) {
    throw new PlanningError('invalid_request', 'The line needs at least 2 different points.');
  }
  const lengthM = getLineLengthM(geometry);
  if (lengthM > MAX_IMPORT_DISTANCE_M) {
    throw new PlanningError(
      'invalid_request',
      `The line is ${Math.round(lengthM / 1000)} km long; the limit is ${MAX_IMPORT_DISTANCE_M / 1000} km. Check it for stray points.`,
    );
  }
}

function splitAtGaps({ geometry, gapIndexes = [] }: MatchRequest): RoutePoint[][] {
  const startIndexes = [0, ...gapIndexes.map((gapIndex) => gapIndex + 1)];
  return startIndexes.map((startIndex, index) =>
    geometry.slice(startIndex, startIndexes[index + 1]),
  );
}

function measureGaps(parts: Part[]): RouteSection[] {
  let partStartM = 0;
  return parts.slice(0, -1).map(({ points, lengthM }, index) => {
    const gapStartM = partStartM + lengthM;
    const gapLengthM = getDistanceM(points[points.length - 1], parts[index + 1].points[0]);
    partStartM = gapStartM + gapLengthM;
    return { atDistanceM: Math.round(gapStartM), lengthM: Math.round(gapLengthM) };
  });
}

/**
 * Matches a recorded or drawn line to the ways of `network`. A stretch without a match keeps its
 * own shape, as does the whole line when there is no network. See docs/map-matching.md.
 */
export function matchLine(network: RoutingNetwork | null, request: MatchRequest): MatchedDraft {
  const { activity, geometry } = request;
  validateLine(geometry);
  const graph = network?.graph;
  const ownParts = splitAtGaps(request).map(createUnmatchedPart);
  const parts = network ? matchParts(network, activity, ownParts) : ownParts;
  const draft = {
    waypoints: [],
    ...buildRouteDetails({
      graph,
      activity,
      stretches: parts.flatMap(({ stretches }) => stretches),
    }),
    gaps: measureGaps(parts),
  };
  if (
    draft.ascentM !== null ||
    !graph ||
    geometry.every(([, , elevationM]) => elevationM === null)
  ) {
    return draft;
  }

  // The region has no elevation data, but the line has.
  const points = copyElevations(geometry, draft.geometry);
  const { ascentM, descentM } = buildRouteDetails({ activity, stretches: [{ points }] });
  return { ...draft, geometry: points, ascentM, descentM };
}
