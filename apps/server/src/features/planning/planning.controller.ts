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
/** Up to this size, gzip takes at most about 3 ms, which a stream through the thread pool would double. */
const MAX_SYNC_COMPRESSION_BYTES = 262_144;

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
      compress: { syncThreshold: MAX_SYNC_COMPRESSION_BYTES },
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
