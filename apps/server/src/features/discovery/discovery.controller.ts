import {
  listedRoutePageSchema,
  routeClusterPageSchema,
  routeClusterQuerySchema,
  routeCountSchema,
  routeFilterSchema,
  routeListQuerySchema,
} from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { countRoutes, listClusters } from './routeCluster.service';
import { listRoutes } from './routeList.service';

export function registerDiscoveryEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/routes',
    {
      schema: {
        summary: 'Lists the public routes that match the filters',
        querystring: routeListQuerySchema,
        response: { 200: listedRoutePageSchema },
      },
    },
    ({ query, user }) => listRoutes(context, query, user),
  );

  server.get(
    '/routes/count',
    {
      schema: {
        summary: 'Counts the public routes that match the filters',
        querystring: routeFilterSchema,
        response: { 200: routeCountSchema },
      },
    },
    async ({ query, user }) => ({ routeCount: await countRoutes(context, query, user) }),
  );

  server.get(
    '/routes/clusters',
    {
      schema: {
        summary: 'Groups the starts of the matching routes for a map view',
        querystring: routeClusterQuerySchema,
        response: { 200: routeClusterPageSchema },
      },
    },
    async ({ query, user }) => ({
      items: await listClusters(context, query, user),
      nextCursor: null,
    }),
  );
}
