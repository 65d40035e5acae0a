import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';

import { parse as parseConnectionString } from 'pg-connection-string';

import { parseDatabaseUrl } from '../../../database';
import type { StorageConfig } from '../../../shared/config';
import type { Metatile } from '../metatile';

const NICENESS_INCREMENT = 10;
/** A render takes about a second. One that hangs would hold its queue slot indefinitely. */
const RENDER_TIMEOUT_MS = 120_000;

export interface RenderRequest {
  requestId: number;
  dataDirectory: string;
  metatile: Metatile;
}

export type RenderReply = { requestId: number } & (
  { zipBytes: Uint8Array } | { errorMessage: string }
);

/** Mapnik connects through libpq, and cannot quote or pass these settings itself. */
function getLibpqEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const { host, port, database, user, password } = parseDatabaseUrl(databaseUrl);
  const { sslmode, sslrootcert, sslcert, sslkey } = parseConnectionString(databaseUrl);
  const variables = {
    PGHOST: host,
    PGPORT: port?.toString(),
    PGDATABASE: database,
    PGUSER: user,
    PGPASSWORD: password,
    PGSSLMODE: sslmode === 'no-verify' ? 'require' : sslmode,
    PGSSLROOTCERT: sslrootcert,
    PGSSLCERT: sslcert,
    PGSSLKEY: sslkey,
    // Compiling or parallelizing these short queries costs more than it saves.
    PGOPTIONS: '-c jit=off -c max_parallel_workers_per_gather=0',
  };
  const entries = Object.entries(variables).filter(([, value]) => value);
  return Object.fromEntries(entries) as NodeJS.ProcessEnv;
}

/**
 * Runs Mapnik in a child process with a low priority, so that rendering yields the CPU to requests
 * and a native crash does not end the server.
 */
export class RenderProcess {
  isRunning = true;
  private readonly child: ChildProcess;
  private readonly replyHandlers = new Map<number, (reply: RenderReply) => void>();
  private nextRequestId = 0;

  constructor(private readonly config: StorageConfig) {
    this.child = fork(path.join(import.meta.dirname, 'renderProcessMain.ts'), {
      execArgv: ['--import', import.meta.resolve('tsx')],
      env: { ...process.env, ...getLibpqEnvironment(config.databaseUrl) },
      serialization: 'advanced',
    });
    if (this.child.pid !== undefined) {
      const niceness = getPriority() + NICENESS_INCREMENT;
      setPriority(this.child.pid, Math.min(niceness, constants.priority.PRIORITY_LOW));
    }
    this.child.on('message', (reply: RenderReply) => this.handleReply(reply));
    this.child.on('error', (error) => this.stop(error.message));
    this.child.on('exit', (code, signal) => this.stop(`it exited with ${signal ?? code}`));
  }

  renderMetatile(metatile: Metatile): Promise<Uint8Array> {
    const requestId = this.nextRequestId++;
    const timer = setTimeout(
      () => this.stop(`a render took over ${RENDER_TIMEOUT_MS} ms`),
      RENDER_TIMEOUT_MS,
    );
    return new Promise((resolve, reject) => {
      this.replyHandlers.set(requestId, (reply) => {
        clearTimeout(timer);
        if ('zipBytes' in reply) resolve(reply.zipBytes);
        // The further lines quote the SQL, whose coordinates must stay out of the log.
        else reject(new Error(reply.errorMessage.split('\n')[0]));
      });
      const { dataDirectory } = this.config;
      this.child.send({ requestId, dataDirectory, metatile } satisfies RenderRequest);
    });
  }

  /** Ends the process, and rejects the renders in progress. */
  stop(reason: string): void {
    this.isRunning = false;
    this.child.kill('SIGKILL');
    for (const requestId of this.replyHandlers.keys()) {
      this.handleReply({ requestId, errorMessage: `The render process stopped: ${reason}` });
    }
  }

  private handleReply(reply: RenderReply): void {
    this.replyHandlers.get(reply.requestId)?.(reply);
    this.replyHandlers.delete(reply.requestId);
  }
}
