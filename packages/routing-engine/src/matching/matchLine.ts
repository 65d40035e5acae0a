import type { Activity, RouteDraft, RoutePoint, RouteSection } from '@fernmile/contracts';
import { getDistanceM } from '@fernmile/geometry';

import { buildRouteDetails, type RouteStretch } from '../details';
import { traceRoute } from '../details/routeTrace';
import type { RoadGraph } from '../graph';
import { PlanningError } from '../planning';
import { isSamePosition } from '../planning/waypoints';
import { getActivityGraph } from '../profiles/activityGraph';
import type { RoutingNetwork } from '../search';
import { createCandidateFinder } from './candidates';
import { copyElevations } from './elevations';
import { estimateLineModel } from './lineModel';
import { selectObservations } from './observations';
import { collectMatchedSections } from './sections';
import { buildStretches } from './stretches';
import { createViterbiDecoder } from './viterbi';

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

function splitAtGaps({ geometry, gapIndexes = [] }: MatchRequest): RoutePoint[][] {
  const startIndexes = [0, ...gapIndexes.map((gapIndex) => gapIndex + 1)];
  return startIndexes.map((startIndex, index) =>
    geometry.slice(startIndex, startIndexes[index + 1]),
  );
}

/** The stretches of each part of the line between two gaps. */
function matchParts(network: RoutingNetwork | null, request: MatchRequest): RouteStretch[][] {
  const parts = splitAtGaps(request);
  if (!network) return parts.map((points) => [{ points }]);

  const lineModel = estimateLineModel(
    request.geometry,
    createCandidateFinder(network, request.activity),
  );
  const decodeObservations = createViterbiDecoder(network, request.activity, lineModel.noiseM);
  return parts.map((points) => {
    const lastStep = decodeObservations(selectObservations(points, lineModel));
    return buildStretches(network.graph, points, collectMatchedSections(network.graph, lastStep));
  });
}

function measureGaps(
  graph: RoadGraph | undefined,
  activity: Activity,
  parts: RouteStretch[][],
): RouteSection[] {
  if (parts.length === 1) return [];
  const activityGraph = graph && getActivityGraph(graph, activity);
  const lines = parts.map((stretches) => traceRoute(activityGraph, stretches).line);
  let partStartM = 0;
  return lines.slice(0, -1).map(({ points, lengthM }, index) => {
    const gapStartM = partStartM + lengthM;
    const gapLengthM = getDistanceM(points[points.length - 1], lines[index + 1].points[0]);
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
  if (geometry.every((point) => isSamePosition(point, geometry[0]))) {
    throw new PlanningError('invalid_request', 'Expected a line with at least 2 different points');
  }
  const graph = network?.graph;
  const parts = matchParts(network, request);
  const draft = {
    waypoints: [],
    ...buildRouteDetails({ graph, activity, stretches: parts.flat() }),
    gaps: measureGaps(graph, activity, parts),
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
