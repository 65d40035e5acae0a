import {
  exportQuerySchema,
  importedDraftSchema,
  importQuerySchema,
  MAX_IMPORT_BYTES,
  routeParamsSchema,
} from '@fernmile/contracts';
import formatContentDisposition from 'content-disposition';

import { ApiError } from '../../shared/ApiError';
import type { HttpServer, ServerContext } from '../../shared/context';
import { consumeRateLimit, type RateLimit, requireUser, TOKEN_REQUIRED } from '../accounts';
import type { RoutingService } from '../planning';
import { getRouteViewer } from '../routes';
import { RouteFileParser } from './reading/RouteFileParser';
import { exportRoute, importRouteFile } from './routeFile.service';

const IMPORTS_PER_ACCOUNT: RateLimit = { name: 'imports', maxCount: 300, windowS: 60 };

function explainBodyLimit(error: Error & { statusCode?: number }): never {
  if (error.statusCode !== 413) throw error;
  const message = `The file is larger than ${MAX_IMPORT_BYTES / 1e6} MB. Split or simplify it.`;
  throw new ApiError('payload_too_large', message);
}

function registerImportEndpoint(
  server: HttpServer,
  context: ServerContext,
  routingService: RoutingService,
): void {
  const parser = new RouteFileParser();
  server.addHook('onClose', () => parser.close());

  // Clients label these files with many media types, so the content alone decides.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.post(
    '/routes/import',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      errorHandler: explainBodyLimit,
      schema: {
        summary: 'Matches a GPX, TCX or KML file to the map and returns a draft',
        description: 'The request body is the file, as `application/octet-stream`.',
        security: TOKEN_REQUIRED,
        querystring: importQuerySchema,
        response: { 200: importedDraftSchema },
      },
    },
    async (request) => {
      await consumeRateLimit(context, IMPORTS_PER_ACCOUNT, requireUser(request).id);
      const fileBytes = request.body instanceof Uint8Array ? request.body : new Uint8Array();
      return importRouteFile(parser, routingService, {
        fileBytes,
        activity: request.query.activity,
      });
    },
  );
}

export function registerRouteFileEndpoints(
  server: HttpServer,
  context: ServerContext,
  routingService: RoutingService,
): void {
  // In a scope of its own, so that its body parser applies to no other endpoint.
  server.register((scope: HttpServer, _options, done) => {
    registerImportEndpoint(scope, context, routingService);
    done();
  });

  server.get(
    '/routes/:id/export',
    {
      schema: {
        summary: 'Returns a route as a GPX track with POIs, or as a TCX course with turn points',
        params: routeParamsSchema,
        querystring: exportQuerySchema,
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const file = await exportRoute(context, params.id, getRouteViewer(request), query.format);
      return reply
        .type(`${file.mediaType}; charset=utf-8`)
        .header(
          'content-disposition',
          formatContentDisposition(file.fileName, {
            fallback: file.fileName.replace(/[^ -~]/gu, '_'),
          }),
        )
        .send(file.content);
    },
  );
}
