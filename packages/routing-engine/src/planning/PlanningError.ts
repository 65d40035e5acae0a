import type { ErrorCode, ErrorDetails } from '@fernmile/contracts';

/** The request is well formed, but the network has no route for it. */
export class PlanningError extends Error {
  override readonly name = 'PlanningError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Error details for a faulty waypoint: itself, and the first leg that it is part of. */
export function getWaypointErrorDetails(waypointIndex: number): ErrorDetails {
  return { waypointIndex, legIndex: Math.max(0, waypointIndex - 1) };
}
