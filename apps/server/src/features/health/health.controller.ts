import { z } from 'zod';

import type { HttpServer, ServerContext } from '../../shared/context';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerHealthEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/health',
    { schema: { summary: 'Succeeds when the database answers', response: { 200: healthSchema } } },
    async () => {
      await context.database.sequelize.authenticate();
      return { status: 'ok' as const };
    },
  );
}
