import { createServer } from './createServer';
import { openMigratedDatabase } from './database';
import { runServer } from './runServer';
import { readServerConfig } from './shared/config';
import { type ServerContext, systemClock } from './shared/context';
import { createLogger } from './shared/logger';
import { createSmtpMailer } from './shared/mailer';
import { exitWithError } from './shared/OperatorError';

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  const context: ServerContext = {
    config,
    database: await openMigratedDatabase(config.databaseUrl),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    clock: systemClock,
    logger: createLogger(config.logLevel),
  };
  await runServer(await createServer(context), context);
}

main().catch(exitWithError);
