import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import getPort from 'get-port';

const EXPO_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_OPTIONS = {
  cwd: 'dev/preview',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
};
const POLL_INTERVAL_MS = 250;

/** Starts a Node process, waits until `readyUrl` answers, and returns the function that stops it. */
async function startServerProcess(commandArguments, options, readyUrl) {
  const child = spawn(process.execPath, commandArguments, {
    ...options,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());
  while (!(await fetch(readyUrl).catch(() => null))?.ok) {
    if (child.exitCode !== null)
      throw new Error(`"${commandArguments.join(' ')}" exited with code ${child.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return async () => {
    child.kill();
    await exit;
  };
}

/** The development server, with its sample regions, seed and inbox. */
export async function startApi(environment) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    ...environment,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: '',
  };
  const commandArguments = ['--import', 'tsx', 'dev/server/src/startDevelopment.ts', '--api-only'];
  return { url, stop: await startServerProcess(commandArguments, { env }, `${url}/health`) };
}

/** A production build of the browser preview. */
export async function startPreview() {
  await promisify(execFile)(
    process.execPath,
    [EXPO_PATH, 'export', '--platform', 'web', '--no-minify'],
    EXPO_OPTIONS,
  );
  const port = await getPort();
  const url = `http://localhost:${port}`;
  return {
    url,
    stop: await startServerProcess([EXPO_PATH, 'serve', '--port', String(port)], EXPO_OPTIONS, url),
  };
}
