import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 250;

/**
 * Keeps one connection open for session state such as LISTEN or an advisory lock.
 * `initializeSession` runs after every connect. Returns the function that closes the connection.
 */
export async function openPersistentConnection(
  databaseUrl: string,
  logger: Logger,
  initializeSession: (client: pg.Client) => Promise<unknown>,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logFailure(error: unknown): void {
    if (!isClosed) logger.warn({ err: error }, 'Persistent database connection lost');
  }

  async function connectClient(): Promise<void> {
    const newClient = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client = newClient;
    newClient.on('error', logFailure);
    newClient.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await initializeSession(newClient);
    } catch (error) {
      logFailure(error);
      await newClient.end();
    }
  }

  await connectClient();
  return async () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
