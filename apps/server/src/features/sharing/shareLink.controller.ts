import {
  activeShareLinkSchema,
  routeSchema,
  shareLinkParamsSchema,
  shareLinkRequestSchema,
  shareLinkSchema,
} from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { getMemberViewer, MEMBER_ROUTE_SCHEMA } from '../routes';
import {
  createShareLink,
  findShareLink,
  getSharedRoute,
  revokeShareLink,
} from './shareLink.service';

export function registerShareLinkEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/routes/:id/share',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: "Returns the route's active link, or null (owner only)",
        response: { 200: activeShareLinkSchema },
      },
    },
    async (request) => ({
      link: await findShareLink(context, request.params.id, getMemberViewer(request)),
    }),
  );

  server.post(
    '/routes/:id/share',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: 'Registers a share link, unless the route has one (owner only)',
        body: shareLinkRequestSchema,
        response: { 200: shareLinkSchema },
      },
    },
    (request) =>
      createShareLink(context, request.params.id, getMemberViewer(request), request.body.token),
  );

  server.delete(
    '/routes/:id/share',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: "Revokes the route's link (owner only)",
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await revokeShareLink(context, request.params.id, getMemberViewer(request));
      reply.status(204);
    },
  );

  server.get(
    '/shared/:token',
    {
      schema: {
        summary: 'Returns the route of a share link',
        params: shareLinkParamsSchema,
        response: { 200: routeSchema },
      },
    },
    (request) => getSharedRoute(context, request.params.token, request.user),
  );
}
