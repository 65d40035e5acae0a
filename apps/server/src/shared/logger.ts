import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import pino, { type DestinationStream, type Logger } from 'pino';

const FLUSH_INTERVAL_MS = 200;

/** Logs the route pattern, because a URL can hold a share token, search text or coordinates. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the other properties, because database and SMTP errors carry their input in them. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Logs one line for each request, in place of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      req: request,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) reply.log.error({ ...fields, err: error }, 'Sending the reply failed');
    else reply.log.info(fields, 'Request completed');
  }
}

/** Standard output, with one system call for many lines. pino flushes it when the process exits. */
function createBufferedOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: FLUSH_INTERVAL_MS });
}

export function createLogger(level: string, destination = createBufferedOutput()): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
