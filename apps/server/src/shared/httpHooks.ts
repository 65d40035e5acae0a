import type { IncomingHttpHeaders } from 'node:http';

import type { HttpServer } from './context';

const CLIENT_DEFAULT_CONTENT_TYPE = /^application\/(json|x-www-form-urlencoded)/;

/** Many HTTP clients label a request that has no body, which Fastify would then fail to parse. */
function removeUnusedContentType(headers: IncomingHttpHeaders): void {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody && CLIENT_DEFAULT_CONTENT_TYPE.test(headers['content-type'] ?? '')) {
    delete headers['content-type'];
  }
}

/** The header handling that every endpoint shares. */
export function registerHttpHooks(server: HttpServer): void {
  server.addHook('onRequest', (request, reply, done) => {
    removeUnusedContentType(request.raw.headers);
    // A native HTTP cache could otherwise serve a revoked route. Cacheable replies override this.
    reply.header('cache-control', 'no-store');
    done();
  });

  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  // Shutdown would otherwise wait for each busy connection to reach its keep-alive timeout.
  server.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) server.server.closeIdleConnections();
    done();
  });
}
