import type { Activity, RouteDraft } from '@fernmile/contracts';

import type { RoadGraph } from '../graph';
import { ACTIVITY_PROFILES } from '../profiles/activities';
import { getActivityGraph, getPathDurationS } from '../profiles/activityGraph';
import { getPaceFactor } from '../profiles/paceCurves';
import { KPH_PER_MPS } from '../profiles/wayRule';
import { fillElevationVoids, measureElevationChange } from './elevationProfile';
import { buildInstructions } from './instructions/buildInstructions';
import type { RouteLine } from './routeLine';
import { listHazards, listOneWaySections } from './routeSections';
import {
  isEdgePath,
  type PointRange,
  type RouteStretch,
  type RouteTrace,
  traceRoute,
} from './routeTrace';
import { listSurfaceShares, suggestTags } from './surfaceShares';

interface RouteDetailsInput {
  /** May be omitted when every stretch is off the network. */
  graph?: RoadGraph;
  activity: Activity;
  /** Edge paths may use ways, and directions, that are closed to the activity. */
  stretches: readonly RouteStretch[];
}

function getOffNetworkDurationS(activity: Activity, line: RouteLine, range: PointRange): number {
  const { baseKph, paceCurve } = ACTIVITY_PROFILES[activity].speed;
  const lengthM = line.distancesM[range.lastIndex] - line.distancesM[range.firstIndex];
  const { ascentM = 0, descentM = 0 } = measureElevationChange(line, range) ?? {};
  return (lengthM * getPaceFactor(paceCurve, lengthM, ascentM, descentM) * KPH_PER_MPS) / baseKph;
}

function getDurationS(
  { graph, activity, stretches }: RouteDetailsInput,
  trace: RouteTrace,
): number {
  let durationS = 0;
  for (const stretch of stretches) {
    if (graph && isEdgePath(stretch)) durationS += getPathDurationS(graph, activity, stretch);
  }
  for (const range of trace.offNetworkRanges) {
    durationS += getOffNetworkDurationS(activity, trace.line, range);
  }
  return durationS;
}

/** Derives everything that a route shows from its path. Plans, the catalog and imports share it. */
export function buildRouteDetails(input: RouteDetailsInput): Omit<RouteDraft, 'waypoints'> {
  const activityGraph = input.graph && getActivityGraph(input.graph, input.activity);
  const trace = traceRoute(activityGraph, input.stretches);
  const { line, spans } = trace;
  fillElevationVoids(line);
  const elevationChange = measureElevationChange(line);
  return {
    geometry: line.points.length > 1 ? line.points : [line.points[0], line.points[0]],
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(getDurationS(input, trace)),
    ascentM: elevationChange && Math.round(elevationChange.ascentM),
    descentM: elevationChange && Math.round(elevationChange.descentM),
    instructions: buildInstructions(activityGraph, trace),
    hazards: activityGraph ? listHazards(activityGraph, spans) : [],
    surfaces: listSurfaceShares(spans, line.lengthM),
    oneWaySections: listOneWaySections(spans),
    suggestedTags: suggestTags(spans, line.lengthM),
  };
}
