import type { HttpServer, ServerContext } from './shared/context';
import { exitWithError, OperatorError } from './shared/OperatorError';

async function startListening(server: HttpServer, host: string, port: number): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Stop the other process, or set PORT.`);
  }
}

/** A shutdown that takes longer, for example because of a stalled client, ends the process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay, because Ctrl+C under npm delivers the signal twice. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves until SIGINT or SIGTERM, then drains the requests in progress and closes the database. */
export async function runServer(server: HttpServer, context: ServerContext): Promise<void> {
  await startListening(server, context.config.host, context.config.port);
  const signal = await waitForShutdownSignal();
  context.logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    exitWithError(new OperatorError(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`));
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await context.database.sequelize.close();
}
