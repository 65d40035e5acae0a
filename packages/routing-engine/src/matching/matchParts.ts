import type { Activity, RoutePoint } from '@fernmile/contracts';
import { getLineLengthM } from '@fernmile/geometry';

import type { RouteStretch } from '../details';
import { traceRoute } from '../details/routeTrace';
import { getActivityGraph } from '../profiles/activityGraph';
import type { RoutingNetwork } from '../search';
import { createLineDecoder } from './lineDecoder';
import { collectMatchedSections } from './sections';
import { buildStretches } from './stretches';

/** The part of a line between two gaps. */
export interface Part {
  stretches: RouteStretch[];
  /** The geometry of the stretches. */
  points: RoutePoint[];
  lengthM: number;
  isFullyMatched: boolean;
}

const MAX_PASS_COUNT = 4;
const STABLE_LENGTH_CHANGE = 0.001;

export function createUnmatchedPart(points: RoutePoint[]): Part {
  return {
    stretches: [{ points }],
    points,
    lengthM: getLineLengthM(points),
    isFullyMatched: false,
  };
}

function sumLengthsM(parts: Part[]): number {
  return parts.reduce((sum, { lengthM }) => sum + lengthM, 0);
}

function runMatchingPass(network: RoutingNetwork, activity: Activity, parts: Part[]): Part[] {
  const { graph } = network;
  const allPoints = parts.flatMap(({ points }) => points);
  const decodePoints = createLineDecoder(network, activity, allPoints);
  return parts.map(({ points }) => {
    const lastStep = decodePoints(points);
    const stretches = buildStretches(graph, points, collectMatchedSections(graph, lastStep));
    const { line, offNetworkRanges } = traceRoute(getActivityGraph(graph, activity), stretches);
    return {
      stretches,
      points: line.points,
      lengthM: line.lengthM,
      isFullyMatched: offNetworkRanges.length === 0,
    };
  });
}

/**
 * Saving an imported line matches it again, and the borders of an unmatched stretch can then move.
 * Matching is therefore repeated here until another pass no longer changes the length.
 */
export function matchParts(network: RoutingNetwork, activity: Activity, ownParts: Part[]): Part[] {
  let parts = ownParts;
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount++) {
    const previousLengthM = sumLengthsM(parts);
    parts = runMatchingPass(network, activity, parts);
    const isStable =
      Math.abs(sumLengthsM(parts) - previousLengthM) <= STABLE_LENGTH_CHANGE * previousLengthM;
    if (isStable || parts.every(({ isFullyMatched }) => isFullyMatched)) break;
  }
  return parts;
}
