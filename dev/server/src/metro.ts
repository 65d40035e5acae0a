import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import getPort, { portNumbers } from 'get-port';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const PORT_RANGE_SIZE = 100;
const POLL_INTERVAL_MS = 250;
const STOP_TIMEOUT_MS = 5000;

/** Expo then needs no internet, and opens no browser. The caller's environment overrides these. */
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

interface MetroOptions {
  /** Prefix of its output lines. */
  label: string;
  /** Expo project, relative to the repository. */
  projectPath: string;
  targetFlag: '--dev-client' | '--web';
  preferredPort: number;
  environment: Record<string, string>;
}

export interface Metro {
  port: number;
  /** Resolves to `false` when Metro exits before it answers. */
  waitUntilReady(): Promise<boolean>;
  stop(): Promise<void>;
}

async function waitUntilReady(child: ChildProcess, port: number): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
    if (response?.ok) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

export async function startMetro(options: MetroOptions): Promise<Metro> {
  const { label, projectPath, targetFlag, preferredPort, environment } = options;
  const port = await getPort({ port: portNumbers(preferredPort, preferredPort + PORT_RANGE_SIZE) });
  const projectDirectory = path.join(REPOSITORY_DIRECTORY, projectPath);
  const expoPath = createRequire(path.join(projectDirectory, 'package.json')).resolve(
    'expo/bin/cli',
  );
  const child = spawn(process.execPath, [expoPath, 'start', targetFlag, '--port', String(port)], {
    cwd: projectDirectory,
    env: { ...EXPO_DEFAULTS, ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on(
      'line',
      (line) => line.trim() && console.log(`[${label}] ${line}`),
    );
  }
  const exit = once(child, 'exit').then(([exitCode]) => {
    if (exitCode && !child.killed) console.error(`[${label}] Metro exited with code ${exitCode}`);
  });
  // Also after a crash of this process, no bundler is left behind.
  process.once('exit', () => child.kill());
  return {
    port,
    waitUntilReady: () => waitUntilReady(child, port),
    async stop() {
      child.kill();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exit.finally(() => clearTimeout(timer));
    },
  };
}
