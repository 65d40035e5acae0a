import { moderationRequestSchema, reportRequestSchema, routeSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { getMemberViewer, MEMBER_ROUTE_SCHEMA } from '../routes';
import { moderateRoute, reportRoute } from './moderation.service';

export function registerModerationEndpoints(server: HttpServer, context: ServerContext): void {
  server.post(
    '/routes/:id/reports',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: 'Reports a route to the moderators',
        body: reportRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await reportRoute(context, request.params.id, getMemberViewer(request), request.body);
      reply.status(204);
    },
  );

  server.patch(
    '/routes/:id/moderation',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: 'Verifies or unpublishes a route (moderators only)',
        body: moderationRequestSchema,
        response: { 200: routeSchema },
      },
    },
    (request) => moderateRoute(context, request.params.id, getMemberViewer(request), request.body),
  );
}
