import { geocodeQuerySchema, placePageSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { TOKEN_IGNORED } from '../accounts';
import { findPlaces } from './geocoder.service';

export function registerGeocoderEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/geocode',
    {
      schema: {
        summary: 'Finds places by a whole or unfinished name, best first',
        security: TOKEN_IGNORED,
        querystring: geocodeQuerySchema,
        response: { 200: placePageSchema },
      },
    },
    async ({ query }) => ({ items: await findPlaces(context, query), nextCursor: null }),
  );
}
