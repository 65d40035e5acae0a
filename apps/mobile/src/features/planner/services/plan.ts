import {
  type Activity,
  MAX_WAYPOINT_COUNT,
  MIN_WAYPOINT_COUNT,
  type PlanRequest,
  type Preference,
} from '@fernmile/contracts';
import { getDistanceM, type LatLon, type Position, toPosition } from '@fernmile/geometry';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

/** What the user has chosen. The line is calculated from it. */
export interface Plan {
  activity: Activity;
  preference: Preference;
  waypoints: LatLon[];
  /** The line returns to the first waypoint, which `waypoints` holds only once. */
  isLoop: boolean;
  /** The own route whose line this plan replaces. */
  editedRouteId: string | null;
}

export type PlanEdit = (plan: Plan) => Plan;

export const EMPTY_PLAN: Plan = {
  activity: 'walk',
  preference: 'scenic',
  waypoints: [],
  isLoop: false,
  editedRouteId: null,
};

export function createWaypoint([lon, lat]: Position): LatLon {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}

export function hasLine(plan: Plan): boolean {
  return plan.waypoints.length >= MIN_WAYPOINT_COUNT;
}

/** The waypoints as the server takes them: a loop's start is repeated at the end. */
export function listVisitedWaypoints({ waypoints, isLoop }: Plan): LatLon[] {
  return isLoop ? [...waypoints, waypoints[0]] : waypoints;
}

export function exceedsWaypointLimit(plan: Plan): boolean {
  return listVisitedWaypoints(plan).length > MAX_WAYPOINT_COUNT;
}

export function getPlanRequest(plan: Plan): PlanRequest {
  const { activity, preference } = plan;
  return { activity, preference, waypoints: listVisitedWaypoints(plan) };
}

/** The inverse of `listVisitedWaypoints`. */
export function splitVisitedWaypoints(
  visitedWaypoints: readonly LatLon[],
): Pick<Plan, 'waypoints' | 'isLoop'> {
  const waypoints = visitedWaypoints.map(({ lat, lon }) => ({ lat, lon }));
  const [first, last] = [waypoints[0], waypoints[waypoints.length - 1]];
  const isLoop = first.lat === last.lat && first.lon === last.lon;
  return { waypoints: isLoop ? waypoints.slice(0, -1) : waypoints, isLoop };
}

export function insertWaypoint(plan: Plan, index: number, position: Position): Plan {
  return { ...plan, waypoints: plan.waypoints.toSpliced(index, 0, createWaypoint(position)) };
}

function findLeastDetourLegIndex(plan: Plan, position: Position): number {
  const positions = listVisitedWaypoints(plan).map(toPosition);
  const detoursM = positions.slice(1).map((end, legIndex) => {
    const start = positions[legIndex];
    return getDistanceM(start, position) + getDistanceM(position, end) - getDistanceM(start, end);
  });
  return detoursM.lastIndexOf(Math.min(...detoursM));
}

/** Extends a line at its finish. A loop has no finish, so it takes the shortest detour. */
export function addWaypoint(plan: Plan, position: Position): Plan {
  const index = plan.isLoop ? findLeastDetourLegIndex(plan, position) + 1 : plan.waypoints.length;
  return insertWaypoint(plan, index, position);
}

export function moveWaypoint(plan: Plan, index: number, position: Position): Plan {
  return { ...plan, waypoints: plan.waypoints.with(index, createWaypoint(position)) };
}

export function removeWaypoint(plan: Plan, index: number): Plan {
  const waypoints = plan.waypoints.toSpliced(index, 1);
  return { ...plan, waypoints, isLoop: plan.isLoop && waypoints.length >= MIN_WAYPOINT_COUNT };
}

export function swapWithNextWaypoint(plan: Plan, index: number): Plan {
  const [waypoint, nextWaypoint] = plan.waypoints.slice(index);
  return { ...plan, waypoints: plan.waypoints.toSpliced(index, 2, nextWaypoint, waypoint) };
}

/** A loop keeps its start. */
export function reversePlan(plan: Plan): Plan {
  const waypoints = listVisitedWaypoints(plan).toReversed().slice(0, plan.waypoints.length);
  return { ...plan, waypoints };
}

export function toggleLoop(plan: Plan): Plan {
  return { ...plan, isLoop: !plan.isLoop };
}

/** Keeps the activity and preference for the next plan. */
export function clearPlan({ activity, preference }: Plan): Plan {
  return { ...EMPTY_PLAN, activity, preference };
}
