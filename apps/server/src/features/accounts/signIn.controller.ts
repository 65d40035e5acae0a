import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { getBearerToken, TOKEN_IGNORED, TOKEN_REQUIRED } from './authentication';
import { getClientNetwork } from './clientNetwork';
import { deleteSession } from './session.service';
import { sendSignInCode, verifySignInCode } from './signIn.service';

export function registerSignInEndpoints(server: HttpServer, context: ServerContext): void {
  server.post(
    '/auth/code',
    {
      schema: {
        summary: 'Mails a sign-in code',
        security: TOKEN_IGNORED,
        body: codeRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await sendSignInCode(context, {
        ...request.body,
        clientNetwork: getClientNetwork(request.ip),
      });
      reply.status(204);
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchanges a sign-in code for a bearer token',
        security: TOKEN_IGNORED,
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) =>
      verifySignInCode(context, { ...request.body, clientNetwork: getClientNetwork(request.ip) }),
  );

  server.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revokes the bearer token of the request',
        security: TOKEN_REQUIRED,
        response: EMPTY_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteSession(context, getBearerToken(request));
      reply.status(204);
    },
  );
}
