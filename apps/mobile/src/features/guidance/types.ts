import type { Route, RoutePoint } from '@fernmile/contracts';
import type { GuidanceRoute, Trip } from '@fernmile/guidance-engine';

/** What the user chose to navigate. */
export interface TripRequest {
  route: Route;
  shareToken?: string;
  isReversed: boolean;
}

export interface GuidancePlan extends TripRequest {
  /** In the direction of travel. */
  geometry: readonly RoutePoint[];
  guidanceRoute: GuidanceRoute;
}

export interface TripProgress {
  trip: Trip;
  /** Time under guidance, without pauses. */
  elapsedMs: number;
}

/** A trip whose process ended before the user ended it. */
export interface InterruptedTrip {
  request: TripRequest;
  progress: TripProgress;
}

export interface TripSummary extends TripProgress {
  plan: GuidancePlan;
  hasArrived: boolean;
}
