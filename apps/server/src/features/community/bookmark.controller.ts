import {
  bookmarkPageSchema,
  idSchema,
  pageQuerySchema,
  routeAccessQuerySchema,
} from '@fernmile/contracts';
import { z } from 'zod';

import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { requireUser, TOKEN_REQUIRED } from '../accounts';
import { getMemberViewer } from '../routes';
import { addBookmark, listBookmarks, removeBookmark } from './bookmark.service';

const bookmarkParamsSchema = z.object({ routeId: idSchema });

export function registerBookmarkEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/bookmarks',
    {
      schema: {
        summary: "Lists the caller's bookmarks, newest first",
        security: TOKEN_REQUIRED,
        querystring: pageQuerySchema,
        response: { 200: bookmarkPageSchema },
      },
    },
    (request) => listBookmarks(context, requireUser(request), request.query),
  );

  server.put(
    '/bookmarks/:routeId',
    {
      schema: {
        summary: 'Bookmarks a route',
        security: TOKEN_REQUIRED,
        params: bookmarkParamsSchema,
        querystring: routeAccessQuerySchema,
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await addBookmark(context, request.params.routeId, getMemberViewer(request));
      reply.status(204);
    },
  );

  server.delete(
    '/bookmarks/:routeId',
    {
      schema: {
        summary: 'Removes a bookmark',
        security: TOKEN_REQUIRED,
        params: bookmarkParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await removeBookmark(context, request.params.routeId, requireUser(request).id);
      reply.status(204);
    },
  );
}
