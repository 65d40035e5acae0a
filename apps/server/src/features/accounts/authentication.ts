import type { FastifyRequest } from 'fastify';

import { ApiError } from '../../shared/ApiError';
import type { HttpServer, ServerContext } from '../../shared/context';
import type { AuthenticatedUser } from './session.repository';
import { authenticateToken } from './session.service';

declare module 'fastify' {
  interface FastifyRequest {
    /** `null` when the caller is signed out. */
    user: AuthenticatedUser | null;
  }
}

/** `schema.security` of an endpoint that answers a signed-out caller with 401, before its body is read. */
export const TOKEN_REQUIRED = [{ bearerToken: [] }];

/** `schema.security` of an endpoint that ignores the `Authorization` header. */
export const TOKEN_IGNORED = [];

export function requireUser(request: Pick<FastifyRequest, 'user'>): AuthenticatedUser {
  if (!request.user) throw new ApiError('unauthorized', 'This endpoint needs a bearer token');
  return request.user;
}

export function getBearerToken(request: Pick<FastifyRequest, 'headers'>): string {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match)
    throw new ApiError('unauthorized', 'Expected the header "Authorization: Bearer TOKEN"');
  return match[1];
}

/** Sets `request.user`. An invalid token gives 401 even where a signed-out caller is allowed. */
export function registerAuthentication(server: HttpServer, context: ServerContext): void {
  server.decorateRequest('user', null);
  server.addHook('onRequest', async (request) => {
    const security = request.routeOptions.schema?.security;
    if (security === TOKEN_IGNORED) return;
    if (request.headers.authorization) {
      request.user = await authenticateToken(context, getBearerToken(request));
    }
    if (security === TOKEN_REQUIRED) requireUser(request);
  });
}
