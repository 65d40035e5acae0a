import { isWaterActivity } from '@fernmile/contracts';

import { ApiError, getErrorMessage } from '../../../shared/api';
import { ACTIVITY_LABELS } from '../../../shared/format';
import type { Plan } from './plan';

export interface PlanFailure {
  reason: string;
  /** Both are undefined when the failure is not about the plan, such as a lost connection. */
  legIndex?: number;
  /** Index into `plan.waypoints`. */
  waypointIndex?: number;
}

export function describePlanFailure(error: unknown, plan: Plan): PlanFailure {
  const details = error instanceof ApiError ? error.details : {};
  const { legIndex } = details;
  if (legIndex === undefined) return { reason: getErrorMessage(error) };

  // The last waypoint that a loop visits is its first.
  const waypointCount = plan.waypoints.length;
  const legEndIndex = (legIndex + 1) % waypointCount;
  const waypointIndex = (details.waypointIndex ?? Math.max(legIndex, legEndIndex)) % waypointCount;
  const waypointName = `Waypoint ${waypointIndex + 1}`;
  const legEnds = `${legIndex + 1} and ${legEndIndex + 1}`;
  const usableWay = isWaterActivity(plan.activity)
    ? 'navigable waterway'
    : `path or road for ${ACTIVITY_LABELS[plan.activity].toLowerCase()}`;
  const reason = getErrorMessage(error, {
    outside_coverage: `${waypointName} is outside the areas that Fernmile has mapped.`,
    no_way_nearby: `${waypointName} is more than 1 km from a ${usableWay}.`,
    no_connection: `No ${usableWay} connects waypoints ${legEnds}.`,
    different_regions: `Waypoints ${legEnds} are in different map regions. A route has to stay in one.`,
    repeated_waypoint: `Waypoints ${legEnds} are in the same place.`,
  });
  return { reason, legIndex, waypointIndex };
}
