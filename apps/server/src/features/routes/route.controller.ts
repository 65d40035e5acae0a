import { routeAccessQuerySchema, routeParamsSchema, routeSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { getRouteDetail } from './route.service';
import { getRouteViewer } from './routeViewer';

export function registerRouteEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/routes/:id',
    {
      schema: {
        summary: 'Returns a route with its line, instructions and points of interest',
        params: routeParamsSchema,
        querystring: routeAccessQuerySchema,
        response: { 200: routeSchema },
      },
    },
    (request) => getRouteDetail(context, request.params.id, getRouteViewer(request)),
  );
}
