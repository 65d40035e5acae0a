import { ratingRequestSchema, scoreSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { getMemberViewer, MEMBER_ROUTE_SCHEMA } from '../routes';
import { rateRoute } from './rating.service';

export function registerRatingEndpoints(server: HttpServer, context: ServerContext): void {
  server.put(
    '/routes/:id/rating',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: "Sets or replaces the caller's rating",
        body: ratingRequestSchema,
        response: { 200: scoreSchema },
      },
    },
    (request) =>
      rateRoute(context, request.params.id, getMemberViewer(request), request.body.stars),
  );
}
