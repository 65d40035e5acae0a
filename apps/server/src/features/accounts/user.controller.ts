import { updateUserRequestSchema, userSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { requireUser, TOKEN_REQUIRED } from './authentication';
import { deleteUser, getUser, updateUser } from './user.service';

export function registerUserEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/me',
    {
      schema: {
        summary: "Returns the caller's account",
        security: TOKEN_REQUIRED,
        response: { 200: userSchema },
      },
    },
    (request) => getUser(context, requireUser(request).id),
  );

  server.patch(
    '/me',
    {
      schema: {
        summary: "Changes the caller's display name or units",
        security: TOKEN_REQUIRED,
        body: updateUserRequestSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(context, requireUser(request).id, request.body),
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: "Deletes the caller's account and all its content",
        security: TOKEN_REQUIRED,
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteUser(context, requireUser(request).id);
      reply.status(204);
    },
  );
}
