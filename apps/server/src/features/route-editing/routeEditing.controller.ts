import {
  copyRouteRequestSchema,
  createRouteRequestSchema,
  MAX_IMPORT_BYTES,
  pageQuerySchema,
  routeSchema,
  routeSummaryPageSchema,
  updateRouteRequestSchema,
} from '@fernmile/contracts';
import type { FastifyRequest } from 'fastify';

import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { consumeRateLimit, type RateLimit, requireUser, TOKEN_REQUIRED } from '../accounts';
import type { RoutingService } from '../planning';
import { getMemberViewer, MEMBER_ROUTE_SCHEMA } from '../routes';
import { rejectOversizedLists } from './listLimit';
import { deleteRoute, listOwnRoutes } from './ownRoutes.service';
import { copyRoute, createRoute } from './routeCreation.service';
import { updateRoute } from './routeUpdate.service';

const SAVES_PER_ACCOUNT: RateLimit = { name: 'route saves', maxCount: 1200, windowS: 60 };

/** 200 answers a retry. */
const CREATION_RESPONSE = { 200: routeSchema, 201: routeSchema };

export function registerRouteEditingEndpoints(
  server: HttpServer,
  context: ServerContext,
  routingService: RoutingService,
): void {
  const countSave = (request: Pick<FastifyRequest, 'user'>): Promise<void> =>
    consumeRateLimit(context, SAVES_PER_ACCOUNT, requireUser(request).id);
  const saveOptions = {
    bodyLimit: MAX_IMPORT_BYTES,
    onRequest: countSave,
    preValidation: rejectOversizedLists,
  };

  server.post(
    '/routes',
    {
      ...saveOptions,
      schema: {
        summary: 'Saves a new route from waypoints or a geometry',
        security: TOKEN_REQUIRED,
        body: createRouteRequestSchema,
        response: CREATION_RESPONSE,
      },
    },
    async (request, reply) => {
      const { route, isCreated } = await createRoute(
        context,
        routingService,
        requireUser(request),
        request.body,
      );
      reply.status(isCreated ? 201 : 200);
      return route;
    },
  );

  server.post(
    '/routes/:id/copy',
    {
      onRequest: countSave,
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: "Saves a private copy of a public route or of the caller's own route",
        body: copyRouteRequestSchema,
        response: CREATION_RESPONSE,
      },
    },
    async (request, reply) => {
      const { route, isCreated } = await copyRoute(
        context,
        request.params.id,
        getMemberViewer(request),
        request.body.id,
      );
      reply.status(isCreated ? 201 : 200);
      return route;
    },
  );

  server.put(
    '/routes/:id',
    {
      ...saveOptions,
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: 'Changes a route (owner only)',
        body: updateRouteRequestSchema,
        response: { 200: routeSchema },
      },
    },
    (request) =>
      updateRoute(
        context,
        routingService,
        request.params.id,
        getMemberViewer(request),
        request.body,
      ),
  );

  server.delete(
    '/routes/:id',
    {
      schema: {
        ...MEMBER_ROUTE_SCHEMA,
        summary: 'Deletes a route (owner only)',
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteRoute(context, request.params.id, getMemberViewer(request));
      reply.status(204);
    },
  );

  server.get(
    '/me/routes',
    {
      schema: {
        summary: "Lists the caller's routes, newest first",
        security: TOKEN_REQUIRED,
        querystring: pageQuerySchema,
        response: { 200: routeSummaryPageSchema },
      },
    },
    (request) => listOwnRoutes(context, requireUser(request).id, request.query),
  );
}
