import type {
  Activity,
  PlanRequest,
  RoundTripRequest,
  RouteDraft,
  RoutePoint,
} from '@fernmile/contracts';

import { ApiError } from '../../shared/ApiError';
import type { HttpServer, ServerContext } from '../../shared/context';

export interface RoutingService {
  planRoute(request: PlanRequest): Promise<RouteDraft>;
  matchLine(request: { activity: Activity; geometry: RoutePoint[] }): Promise<RouteDraft>;
  suggestRoundTrips(request: RoundTripRequest): Promise<RouteDraft[]>;
  close(): Promise<void>;
}

export function createRoutingService(_context: ServerContext): RoutingService {
  const rejectRequest = (): Promise<never> =>
    Promise.reject(new ApiError('outside_coverage', 'No region is loaded'));
  return {
    planRoute: rejectRequest,
    matchLine: rejectRequest,
    suggestRoundTrips: rejectRequest,
    close: () => Promise.resolve(),
  };
}

export function registerPlanningEndpoints(
  _server: HttpServer,
  _context: ServerContext,
  _routingService: RoutingService,
): void {}
