import { pageQuerySchema, regionPageSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { listRegions } from './region.service';

export function registerRegionEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/regions',
    {
      schema: {
        summary: 'Lists the imported regions with their coverage',
        querystring: pageQuerySchema,
        response: { 200: regionPageSchema },
      },
    },
    (request) => listRegions(context, request.query),
  );
}
