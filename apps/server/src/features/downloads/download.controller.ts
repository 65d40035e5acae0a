import send from '@fastify/send';
import {
  downloadEstimateSchema,
  downloadPageSchema,
  downloadRequestSchema,
  downloadSchema,
  idSchema,
  routeAccessQuerySchema,
  routeParamsSchema,
  routeVersionSchema,
} from '@fernmile/contracts';
import { z } from 'zod';

import { ApiError } from '../../shared/ApiError';
import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { requireUser, TOKEN_REQUIRED } from '../accounts';
import { getMemberViewer, getRouteViewer, getVisibleRoute } from '../routes';
import { ARCHIVE_FILE_NAME, getArchiveDirectory } from './archiveFiles';
import { getArchiveUrl } from './download.serializer';
import {
  deleteDownload,
  estimateDownloadSize,
  getDownload,
  listDownloads,
} from './download.service';
import { requestDownload } from './downloadRequest.service';

const ROUTE_SCHEMA = { params: routeParamsSchema, querystring: routeAccessQuerySchema };
const DOWNLOAD_SCHEMA = {
  security: TOKEN_REQUIRED,
  params: z.object({ routeId: idSchema }),
  querystring: routeAccessQuerySchema,
};

function registerRouteQueryEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/routes/:id/download-estimate',
    {
      schema: {
        ...ROUTE_SCHEMA,
        summary: 'Estimates the size of a download in each coverage mode',
        response: { 200: downloadEstimateSchema },
      },
    },
    (request) => estimateDownloadSize(context, request.params.id, getRouteViewer(request)),
  );

  server.get(
    '/routes/:id/version',
    {
      schema: {
        ...ROUTE_SCHEMA,
        summary: 'Tells whether a stored copy of a route is current',
        response: { 200: routeVersionSchema },
      },
    },
    async (request) => {
      const route = await getVisibleRoute(context, request.params.id, getRouteViewer(request));
      return { routeVersion: route.updatedAt.toISOString(), visibility: route.visibility };
    },
  );
}

function createArchiveNotFoundError(): ApiError {
  return new ApiError('not_found', 'The archive is not available. Request the download again.');
}

function registerArchiveEndpoint(server: HttpServer, context: ServerContext): void {
  server.get(
    getArchiveUrl(':routeId', ':archiveId'),
    {
      schema: {
        ...DOWNLOAD_SCHEMA,
        summary: "Streams a ready download's zip archive, with support for range requests",
        params: DOWNLOAD_SCHEMA.params.extend({ archiveId: idSchema }),
      },
    },
    async (request, reply) => {
      const { routeId, archiveId } = request.params;
      const { archiveUrl, bytes } = await getDownload(context, routeId, getMemberViewer(request));
      if (archiveUrl !== getArchiveUrl(routeId, archiveId)) throw createArchiveNotFoundError();
      const { statusCode, headers, stream } = await send(request.raw, ARCHIVE_FILE_NAME, {
        root: getArchiveDirectory(context.config, archiveId),
        cacheControl: false,
      });
      if (statusCode === 404) throw createArchiveNotFoundError();
      if (statusCode === 416) {
        const error = new ApiError('invalid_request', `Range must start below byte ${bytes}`);
        return reply.status(416).header('content-range', `bytes */${bytes}`).send(error.toBody());
      }
      return reply.status(statusCode).headers(headers).send(stream);
    },
  );
}

export function registerDownloadEndpoints(server: HttpServer, context: ServerContext): void {
  registerRouteQueryEndpoints(server, context);
  registerArchiveEndpoint(server, context);

  server.get(
    '/downloads',
    {
      schema: {
        summary: "Lists all of the caller's downloads, oldest first",
        security: TOKEN_REQUIRED,
        response: { 200: downloadPageSchema },
      },
    },
    async (request) => ({
      items: await listDownloads(context, requireUser(request)),
      nextCursor: null,
    }),
  );

  server.put(
    '/downloads/:routeId',
    {
      schema: {
        ...DOWNLOAD_SCHEMA,
        summary: 'Requests an archive of the current version of a route',
        body: downloadRequestSchema.nullish(),
        response: { 200: downloadSchema },
      },
    },
    (request) => {
      const coverageMode = request.body?.coverageMode ?? 'bbox';
      return requestDownload(
        context,
        request.params.routeId,
        getMemberViewer(request),
        coverageMode,
      );
    },
  );

  server.get(
    '/downloads/:routeId',
    {
      schema: {
        ...DOWNLOAD_SCHEMA,
        summary: 'Returns the state and progress of a download',
        response: { 200: downloadSchema },
      },
    },
    (request) => getDownload(context, request.params.routeId, getMemberViewer(request)),
  );

  server.delete(
    '/downloads/:routeId',
    {
      schema: {
        ...DOWNLOAD_SCHEMA,
        summary: 'Cancels or deletes a download',
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteDownload(context, request.params.routeId, requireUser(request));
      reply.status(204);
    },
  );
}
