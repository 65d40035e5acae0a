import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import packageJson from '../package.json';
import { registerFeatures } from './registerFeatures';
import type { HttpServer, ServerContext } from './shared/context';
import { handleError, handleUnknownEndpoint } from './shared/errorHandler';
import { registerHttpHooks } from './shared/httpHooks';
import { RequestLogController } from './shared/logger';

/** The endpoints that take a file or a geometry set a higher limit. */
const DEFAULT_BODY_LIMIT_BYTES = 65_536;
/** Time for a client to send one request: 10 MB at about 35 kB/s. */
const REQUEST_TIMEOUT_MS = 300_000;
/** Up to this size, a stream through the thread pool costs more CPU time than the compression. */
const MAX_SYNC_COMPRESSION_BYTES = 131_072;

/** Builds the HTTP server without listening. The caller owns and closes `context.database`. */
export async function createServer(context: ServerContext): Promise<HttpServer> {
  const server = Fastify({
    loggerInstance: context.logger,
    logController: new RequestLogController(),
    trustProxy: (_address, hopIndex) => hopIndex < context.config.trustedProxyCount,
    frameworkErrors: handleError,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is served like any other.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and feed OpenAPI. Serializers list their fields explicitly,
  // so replies are not parsed again, which for a long geometry would cost more than planning it.
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownEndpoint);

  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    globalDecompression: false,
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fernmile API', version: packageJson.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{}, { bearerToken: [] }],
    },
    transform: jsonSchemaTransform,
  });

  registerHttpHooks(server);
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  registerFeatures(server, context);
  return server;
}
