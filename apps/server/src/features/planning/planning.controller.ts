import {
  planRequestSchema,
  roundTripRequestSchema,
  roundTripsSchema,
  routeDraftSchema,
} from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { consumeRateLimit, type RateLimit, requireUser, TOKEN_REQUIRED } from '../accounts';
import type { RoutingService } from './routing.service';

const PLAN_LIMIT: RateLimit = { name: 'plans', maxCount: 1200, windowS: 60 };

export function registerPlanningEndpoints(
  server: HttpServer,
  context: ServerContext,
  routingService: RoutingService,
): void {
  server.addHook('onListen', () => routingService.preloadRegions());

  server.post(
    '/routes/plan',
    {
      schema: {
        summary: 'Plans a route through waypoints, without saving it',
        security: TOKEN_REQUIRED,
        body: planRequestSchema,
        response: { 200: routeDraftSchema },
      },
    },
    async (request) => {
      await consumeRateLimit(context, PLAN_LIMIT, requireUser(request).id);
      return routingService.planRoute(request.body);
    },
  );

  server.post(
    '/routes/round-trips',
    {
      schema: {
        summary: 'Suggests up to three scenic loops of a given length',
        security: TOKEN_REQUIRED,
        body: roundTripRequestSchema,
        response: { 200: roundTripsSchema },
      },
    },
    async (request) => {
      await consumeRateLimit(context, PLAN_LIMIT, requireUser(request).id);
      return { items: await routingService.suggestRoundTrips(request.body) };
    },
  );
}
