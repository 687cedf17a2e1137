import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Starts a TCP proxy to the server of `databaseUrl`. Faults affect only connections made to `url`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const clientSockets = new Set();
  const pendingReplyLosses = [];

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect(target);
    clientSockets.add(clientSocket);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    clientSocket.on('data', (request) => {
      const index = pendingReplyLosses.findIndex(({ pattern }) => pattern.test(request.toString()));
      if (index < 0) return;
      const [{ resolve }] = pendingReplyLosses.splice(index, 1);
      clientSocket.once('close', () => resolve());
      databaseSocket
        .unpipe()
        .once('data', () => clientSocket.destroy())
        .resume();
    });
    for (const socket of [clientSocket, databaseSocket]) {
      socket
        .on('error', () => undefined)
        .on('close', () => {
          clientSockets.delete(clientSocket);
          clientSocket.destroy();
          databaseSocket.destroy();
        });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections(isSelected = () => true) {
    for (const socket of clientSockets) if (isSelected()) socket.destroy();
  }

  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${server.address().port}/${database}`,
    cutConnections,
    /** Lets the next request that matches `pattern` execute, and cuts its connection before the reply. */
    dropReply: (pattern) => new Promise((resolve) => pendingReplyLosses.push({ pattern, resolve })),
    async stop() {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
