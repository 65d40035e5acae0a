import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';

import createPrettyStream from 'pino-pretty';

import { createServer } from '../../../apps/server/src/createServer';
import { connectDatabase, migrateDatabase } from '../../../apps/server/src/database';
import { loadWorldGazetteer } from '../../../apps/server/src/features/geocoder';
import { runServer } from '../../../apps/server/src/runServer';
import type { ServerConfig } from '../../../apps/server/src/shared/config';
import { type ServerContext, systemClock } from '../../../apps/server/src/shared/context';
import { createLogger } from '../../../apps/server/src/shared/logger';
import { createSmtpMailer } from '../../../apps/server/src/shared/mailer';
import { exitWithError } from '../../../apps/server/src/shared/OperatorError';
import { formatServerUrl, getLanAddress, readDevelopmentConfig } from './developmentConfig';
import { registerInboxEndpoint, startInbox } from './inbox';
import { type Metro, startMetro } from './metro';
import { allowPreviewOrigins } from './previewAccess';
import { SAMPLE_ACCOUNTS, SAMPLE_MODERATOR } from './seed/sampleAccounts';
import { seedDatabase } from './seed/seedDatabase';

const PHONE_METRO_PORT = 8081;
const PREVIEW_METRO_PORT = 8082;

interface Bundlers {
  phone: Metro;
  preview: Metro;
}

async function prepareContext(config: ServerConfig): Promise<ServerContext> {
  console.log('Preparing the database (about a minute on the first run)');
  await migrateDatabase(config.databaseUrl);
  const context: ServerContext = {
    config,
    database: await connectDatabase(config.databaseUrl),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    clock: systemClock,
    logger: createLogger(config.logLevel, createPrettyStream({ ignore: 'pid,hostname' })),
  };
  await loadWorldGazetteer(context.database);
  await seedDatabase(context);
  return context;
}

async function startBundlers(apiUrl: string, hasSimulatedGps: boolean): Promise<Bundlers> {
  return {
    phone: await startMetro({
      label: 'phone',
      projectPath: hasSimulatedGps ? 'dev/phone' : 'apps/mobile',
      targetFlag: '--dev-client',
      preferredPort: PHONE_METRO_PORT,
      environment: { PORT: new URL(apiUrl).port },
    }),
    preview: await startMetro({
      label: 'preview',
      projectPath: 'dev/preview',
      targetFlag: '--web',
      preferredPort: PREVIEW_METRO_PORT,
      environment: { EXPO_PUBLIC_API_URL: apiUrl },
    }),
  };
}

/** Waits for Metro, so that an address works as soon as it is printed. */
async function describeBundlers({ phone, preview }: Bundlers): Promise<string[]> {
  const failureText = 'not running: see the output above';
  const previewText = `http://localhost:${preview.port} (the first load takes a minute)`;
  const phoneText = `http://${getLanAddress()}:${phone.port} (enter it in a development build: docs/phone-app.md)`;
  return [
    `Browser preview  ${(await preview.waitUntilReady()) ? previewText : failureText}`,
    `Phone app        ${(await phone.waitUntilReady()) ? phoneText : failureText}`,
  ];
}

async function printInstructions(apiUrl: string, bundlers: Bundlers | null): Promise<void> {
  const lines = [
    `API              ${apiUrl} (reference: /openapi.json)`,
    ...(bundlers ? await describeBundlers(bundlers) : []),
    `Sample accounts  ${SAMPLE_ACCOUNTS.walker.email}, ${SAMPLE_MODERATOR.email}, or any new address`,
    `Sign-in codes    ${process.env.SMTP_URL ? 'sent through SMTP_URL' : 'printed here'}`,
  ];
  console.log(`\nFernmile is running. Press Ctrl+C to stop.\n\n  ${lines.join('\n  ')}\n`);
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      'api-only': { type: 'boolean', default: false },
      'simulated-gps': { type: 'boolean', default: false },
    },
  });
  const inbox = await startInbox();
  const context = await prepareContext(await readDevelopmentConfig(process.env, inbox.smtpUrl));
  const server = await createServer(context);
  allowPreviewOrigins(server);
  registerInboxEndpoint(server, inbox);

  const shutdown = runServer(server, context);
  await Promise.race([
    new Promise((resolve) => server.server.once('listening', resolve)),
    shutdown,
  ]);
  const { port } = server.server.address() as AddressInfo;
  const apiUrl = formatServerUrl(context.config.host, port, 'localhost');
  const bundlers = flags['api-only'] ? null : await startBundlers(apiUrl, flags['simulated-gps']);
  await Promise.race([printInstructions(apiUrl, bundlers), shutdown]);

  await shutdown;
  await Promise.all([bundlers?.phone.stop(), bundlers?.preview.stop(), inbox.close()]);
}

startDevelopment().catch(exitWithError);
