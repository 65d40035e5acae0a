import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Forwards a loopback port to `target`, which is `{ host, port }` or `{ path }`. Stopping the proxy
 * is an outage for its clients only, so the target can be shared with other tests.
 */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isStopped = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isStopped) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    port: server.address().port,
    /** Resets the open connections, and each new one. The port stays reserved. */
    stopForwarding() {
      isStopped = true;
      for (const socket of sockets) socket.destroy();
    },
    resumeForwarding() {
      isStopped = false;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
