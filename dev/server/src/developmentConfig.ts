import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';

import getPort, { portNumbers } from 'get-port';

import { DEVELOPMENT_DATABASE_NAME } from '../../../apps/server/src/cli/commandContext';
import { getLocalDatabaseUrl } from '../../../apps/server/src/database';
import { readServerConfig, type ServerConfig } from '../../../apps/server/src/shared/config';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const FIRST_API_PORT = 3000;
const LAST_API_PORT = 3100;

/** The address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

/** URL of a server that listens on `host`; `wildcardName` stands in for "every interface". */
export function formatServerUrl(host: string, port: number, wildcardName: string): string {
  const hostName = WILDCARD_HOSTS.includes(host) ? wildcardName : host;
  return `http://${hostName.includes(':') ? `[${hostName}]` : hostName}:${port}`;
}

/** The server's configuration, with a development default for each variable that is not set. */
export async function readDevelopmentConfig(
  environment: NodeJS.ProcessEnv,
  inboxUrl: string,
): Promise<ServerConfig> {
  const config = readServerConfig({
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || getLocalDatabaseUrl(DEVELOPMENT_DATABASE_NAME),
    PORT:
      environment.PORT ||
      String(await getPort({ port: portNumbers(FIRST_API_PORT, LAST_API_PORT) })),
    SMTP_URL: environment.SMTP_URL || inboxUrl,
    // Bearer tokens do not depend on the secret, so sessions outlast a restart.
    AUTH_SECRET: environment.AUTH_SECRET || randomBytes(32).toString('hex'),
    // Request logs would bury the sign-in codes.
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
  if (environment.PUBLIC_URL) return config;
  return { ...config, publicUrl: formatServerUrl(config.host, config.port, getLanAddress()) };
}
