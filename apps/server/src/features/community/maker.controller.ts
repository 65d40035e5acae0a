import { idSchema, makerPageSchema, makerSchema, pageQuerySchema } from '@fernmile/contracts';
import { z } from 'zod';

import type { MakerRelationName } from '../../database/models/makerRelation.model';
import type { HttpServer, ServerContext } from '../../shared/context';
import { EMPTY_RESPONSE } from '../../shared/emptyResponse';
import { requireUser, TOKEN_REQUIRED } from '../accounts';
import {
  addMakerRelation,
  getMaker,
  listRelatedMakers,
  removeMakerRelation,
} from './maker.service';

const RELATION_CHANGE_SCHEMA = {
  security: TOKEN_REQUIRED,
  params: z.object({ makerId: idSchema }),
  response: EMPTY_RESPONSE,
};

/** Registers the three endpoints of `/follows` or `/blocks`. */
function registerRelationEndpoints(
  server: HttpServer,
  context: ServerContext,
  path: string,
  relationName: MakerRelationName,
): void {
  const noun = relationName.toLowerCase();

  server.get(
    path,
    {
      schema: {
        summary: `Lists the makers that the caller ${noun}s, newest first`,
        security: TOKEN_REQUIRED,
        querystring: pageQuerySchema,
        response: { 200: makerPageSchema },
      },
    },
    (request) => listRelatedMakers(context, relationName, requireUser(request).id, request.query),
  );

  server.post(
    `${path}/:makerId`,
    { schema: { ...RELATION_CHANGE_SCHEMA, summary: `${relationName}s a maker` } },
    async (request, reply) => {
      await addMakerRelation(
        context,
        relationName,
        requireUser(request).id,
        request.params.makerId,
      );
      reply.status(204);
    },
  );

  server.delete(
    `${path}/:makerId`,
    { schema: { ...RELATION_CHANGE_SCHEMA, summary: `Ends a ${noun}` } },
    async (request, reply) => {
      await removeMakerRelation(
        context,
        relationName,
        requireUser(request).id,
        request.params.makerId,
      );
      reply.status(204);
    },
  );
}

export function registerMakerEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/makers/:id',
    {
      schema: {
        summary: "Returns a maker's profile",
        params: z.object({ id: idSchema }),
        response: { 200: makerSchema },
      },
    },
    (request) => getMaker(context, request.params.id, request.user?.id ?? null),
  );
  registerRelationEndpoints(server, context, '/follows', 'Follow');
  registerRelationEndpoints(server, context, '/blocks', 'Block');
}
