import { once } from 'node:events';

import type { HttpServer, ServerContext } from './shared/context';
import { OperatorError } from './shared/OperatorError';

async function startListening(server: HttpServer, host: string, port: number): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Stop the other process, or set PORT.`);
  }
}

/** Serves until SIGINT or SIGTERM, then drains the requests in progress and closes the database. */
export async function runServer(server: HttpServer, context: ServerContext): Promise<void> {
  await startListening(server, context.config.host, context.config.port);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info('Shutting down');
  await server.close();
  await context.database.sequelize.close();
}
