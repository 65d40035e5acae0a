import { getDistanceM, type Position, toLatLon } from '@fernmile/geometry';

import { getEdgePoint } from '../details/routeLine';
import { type EdgePath, getPathDistanceM, toDirectedEdge } from '../graph';
import { PlanningError } from '../planning/PlanningError';
import { findLegs } from '../planning/planRoute';
import { trimWaypointSpurs } from '../planning/spurs';
import { createCostModel } from '../profiles';
import { getActivityGraph } from '../profiles/activityGraph';
import {
  getComponentId,
  type Router,
  type SnappedPosition,
  snapPosition,
  snapToLargeComponent,
} from '../search';
import { searchCycle } from './cycleSearch';
import { listCycleWaypoints } from './cycleWaypoints';
import { type LoopMeasures, measureLoop } from './loopMeasures';

export interface Loop extends LoopMeasures {
  /** The waypoints between the start and the return to it. */
  viaPositions: Position[];
  legs: EdgePath[];
}

interface LoopSketch extends Loop {
  /** The waypoints that give the same loop with its spurs. */
  untrimmedPositions: Position[];
}

export interface LoopPlanner {
  /** A loop that passes near `positions`, without the out-and-back spurs that lead to them. */
  sketchLoop(positions: readonly Position[]): LoopSketch | null;
  /** Exactly the loop that the Planner gives for these waypoints. */
  planLoop(viaPositions: Position[]): Loop | null;
  /** The loop with the least repetition, from a search that only a sparse network can complete. */
  planBestCycle(): Loop | null;
}

const MIN_WAYPOINT_SPACING_M = 30;
/** A position in a lake or outside the region may move by this share of the loop's length. */
const MAX_SNAP_SHARE = 0.12;

/** Successive candidates share most of their legs. */
function memoizeLegs(router: Router): Router {
  const legsByKey = new Map<string, EdgePath | null>();
  return {
    ...router,
    findLeg(from, to, arrivalEdge) {
      const key = [from.edge, from.offsetM, to.edge, to.offsetM, arrivalEdge].join();
      if (!legsByKey.has(key)) legsByKey.set(key, router.findLeg(from, to, arrivalEdge));
      return legsByKey.get(key) ?? null;
    },
  };
}

function snapStart({ network, activity }: Router, start: Position): SnappedPosition {
  const snappedStart = snapToLargeComponent(network, activity, start);
  if (snappedStart) return snappedStart;
  throw new PlanningError(
    'no_way_nearby',
    `start is too far from a connected way that is open to activity "${activity}"`,
    { waypointIndex: 0 },
  );
}

function tryFindLegs(router: Router, positions: readonly Position[]): EdgePath[] | null {
  try {
    return findLegs(router, positions.map(toLatLon));
  } catch (error) {
    if (error instanceof PlanningError) return null;
    throw error;
  }
}

export function createLoopPlanner(
  baseRouter: Router,
  start: Position,
  targetM: number,
): LoopPlanner {
  const router = memoizeLegs(baseRouter);
  const { network, activity } = router;
  const { graph } = network;
  const activityGraph = getActivityGraph(graph, activity);
  const costModel = createCostModel(graph, activity, 'scenic');
  const snappedStart = snapStart(router, start);
  const componentId = getComponentId(network, activity, snappedStart.edge);
  const snapOptions = {
    maxDistanceM: MAX_SNAP_SHARE * targetM,
    acceptsEdge: (edge: number): boolean =>
      getComponentId(network, activity, edge) === componentId &&
      activityGraph.getRule(toDirectedEdge(edge, false)).safetyFactor === 1,
  };

  function snapViaPositions(positions: readonly Position[]): Position[] {
    const waypoints = [start];
    for (const position of positions) {
      const snapped = snapPosition(network, activity, position, snapOptions)?.position;
      if (!snapped) continue;
      const gapsM = waypoints.map((waypoint) => getDistanceM(waypoint, snapped));
      if (Math.min(...gapsM) >= MIN_WAYPOINT_SPACING_M) waypoints.push(snapped);
    }
    return waypoints.slice(1);
  }

  function planLoop(viaPositions: Position[]): Loop | null {
    const legs = tryFindLegs(router, [start, ...viaPositions, start]);
    return legs && { viaPositions, legs, ...measureLoop(graph, costModel, legs) };
  }

  function planLegM(from: Position, to: Position): number {
    const legs = tryFindLegs(router, [from, to]);
    return legs ? getPathDistanceM(graph, legs[0]) : Infinity;
  }

  return {
    planLoop,

    sketchLoop(positions) {
      const untrimmedPositions = snapViaPositions(positions);
      const untrimmedLegs = tryFindLegs(router, [start, ...untrimmedPositions, start]);
      if (!untrimmedLegs) return null;
      const legs = trimWaypointSpurs(router, untrimmedLegs, Infinity);
      const viaPositions = legs
        .slice(1)
        .map((leg) => getEdgePoint(graph, leg.directedEdges[0], leg.startOffsetM));
      return { viaPositions, untrimmedPositions, legs, ...measureLoop(graph, costModel, legs) };
    },

    planBestCycle() {
      const cycle = searchCycle({ graph, costModel, start: snappedStart, targetM });
      return cycle && planLoop(listCycleWaypoints(graph, start, cycle, planLegM));
    },
  };
}
