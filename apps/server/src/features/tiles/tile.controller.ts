import { createHash } from 'node:crypto';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import type { Tile } from '@fernmile/geometry';
import { z } from 'zod';

import { ApiError } from '../../shared/ApiError';
import type { HttpServer } from '../../shared/context';
import { TOKEN_IGNORED } from '../accounts';
import type { TileService } from './tile.service';

/** Clients revalidate after this time, and then see a re-import. */
const CLIENT_CACHE_DURATION_S = 3600;

const tileIndexSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected a non-negative integer')
  .transform(Number);
const tileParamsSchema = z.object({ z: tileIndexSchema, x: tileIndexSchema, y: tileIndexSchema });

function assertTileExists({ zoom, x, y }: Tile): void {
  if (zoom < MIN_TILE_ZOOM || zoom > MAX_TILE_ZOOM) {
    throw new ApiError('not_found', `z is ${zoom}; expected ${MIN_TILE_ZOOM} to ${MAX_TILE_ZOOM}`);
  }
  if (Math.max(x, y) >= 2 ** zoom) {
    throw new ApiError('not_found', `x and y must be below ${2 ** zoom} when z is ${zoom}`);
  }
}

export function registerTileEndpoints(server: HttpServer, tileService: TileService): void {
  server.get(
    '/tiles/:z/:x/:y.png',
    {
      schema: {
        summary: 'An outdoor map tile, transparent outside the imported regions',
        security: TOKEN_IGNORED,
        params: tileParamsSchema,
      },
    },
    async (request, reply) => {
      const tile = { zoom: request.params.z, x: request.params.x, y: request.params.y };
      assertTileExists(tile);
      const pngBytes = await tileService.getTilePng(tile);
      const etag = `"${createHash('sha1').update(pngBytes).digest('base64url')}"`;
      reply.headers({
        etag,
        'cache-control': `public, max-age=${CLIENT_CACHE_DURATION_S}`,
        'cross-origin-resource-policy': 'cross-origin',
      });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      return reply.type('image/png').send(pngBytes);
    },
  );
}
