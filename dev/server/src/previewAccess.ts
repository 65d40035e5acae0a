import type { HttpServer } from '../../../apps/server/src/shared/context';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * Adds the CORS headers that the browser preview needs. They are set when a reply is sent, so that
 * a refusal by one of the server's earlier hooks has them too.
 */
export function allowPreviewOrigins(server: HttpServer): void {
  server.options('*', { schema: { hide: true } }, (_request, reply) => reply.status(204).send());
  server.addHook('onSend', (request, reply, _payload, done) => {
    const { origin = '', 'access-control-request-headers': requestedHeaders = '' } =
      request.headers;
    // Image requests for map tiles carry no origin.
    reply.header('cross-origin-resource-policy', 'cross-origin');
    reply.header('vary', 'origin');
    if (LOCAL_ORIGIN_PATTERN.test(origin)) {
      reply.headers({
        'access-control-allow-origin': origin,
        'access-control-allow-methods': '*',
        'access-control-allow-headers': requestedHeaders,
        'access-control-expose-headers': '*',
      });
    }
    done();
  });
}
