import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY = path.join(import.meta.dirname, '../../apps/server/src/main.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves at the next log line that matches. */
  waitForLog(pattern: RegExp): Promise<RegExpExecArray>;
  /** Resolves to the exit code, which is `null` when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point on a free loopback port. Benchmarks use it too. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = createInterface({ input: child.stdout });

  function waitForLog(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => {
        const match = pattern.exec(line);
        if (match) resolve(match);
      });
      logLines.on('close', () =>
        reject(new Error(`The server exited before it logged ${pattern}`)),
      );
    });
  }

  const [, url] = await waitForLog(/listening at (http:[^"]+)/);
  return {
    url,
    child,
    waitForLog,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
