import { createServer } from './createServer';
import { openMigratedDatabase } from './database';
import { runServer } from './runServer';
import { readServerConfig } from './shared/config';
import { type ServerContext, systemClock } from './shared/context';
import { createLogger } from './shared/logger';
import { createSmtpMailer } from './shared/mailer';
import { exitWithError } from './shared/OperatorError';

/** Frees the connections to a database host that vanished without closing them. */
const QUERY_TIMEOUT_MS = 60_000;

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  const context: ServerContext = {
    config,
    database: await openMigratedDatabase(config.databaseUrl, QUERY_TIMEOUT_MS),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    clock: systemClock,
    logger: createLogger(config.logLevel),
  };
  await runServer(await createServer(context), context);
}

main().catch(exitWithError);
