import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from '../database';
import type { ServerConfig } from './config';
import type { Mailer } from './mailer';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** The server's injected dependencies. Services take it as their first parameter. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  mailer: Mailer;
  clock: Clock;
  logger: FastifyBaseLogger;
}

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
