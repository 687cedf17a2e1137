import type { WebSocket } from '@fastify/websocket';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';
import { getUserTopic, type UserEvent } from '../events';
import type { Api } from './api';
import { ProblemError } from './problem';

/** Throws a ProblemError when the token is refused. */
type AuthenticateToken = (context: Context, accessToken: string) => Promise<{ userId: string }>;

const REFUSED_CLOSE_CODE = 4401;
const RETRY_CLOSE_CODE = 1013;
const HEARTBEAT_INTERVAL_MS = 30_000;
const clientMessageSchema = z.object({ accessToken: z.string() });

function serveSocket(
  context: Context,
  socket: WebSocket,
  authenticateToken: AuthenticateToken,
): void {
  let accessToken = '';
  let subscription: { userId: string; unsubscribe: () => void } | undefined;
  let hasAnsweredPing = true;

  function forwardEvent(event: UserEvent | null): void {
    // After a gap the client must reconnect, which makes it refetch.
    if (!event) return socket.close(RETRY_CLOSE_CODE);
    if (event.type === 'sessions') void verifyToken();
    socket.send(JSON.stringify(event));
  }

  async function verifyToken(): Promise<void> {
    try {
      const { userId } = await authenticateToken(context, accessToken);
      if (subscription && subscription.userId !== userId) socket.close(REFUSED_CLOSE_CODE);
      if (subscription || socket.readyState !== socket.OPEN) return;
      subscription = {
        userId,
        unsubscribe: context.messageBus.subscribe(getUserTopic(userId), forwardEvent),
      };
      socket.send(JSON.stringify({ type: 'ready' }));
    } catch (error) {
      socket.close(error instanceof ProblemError ? REFUSED_CLOSE_CODE : RETRY_CLOSE_CODE);
    }
  }

  const heartbeat = setInterval(() => {
    if (!hasAnsweredPing) return socket.terminate();
    hasAnsweredPing = false;
    socket.ping();
    void verifyToken();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    hasAnsweredPing = true;
  });
  socket.on('message', (data: Buffer) => {
    const [, message] = attempt(() => clientMessageSchema.parse(JSON.parse(data.toString())));
    if (!message) return socket.close(REFUSED_CLOSE_CODE);
    accessToken = message.accessToken;
    void verifyToken();
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    subscription?.unsubscribe();
  });
}

/**
 * The client authenticates with a message, since a browser cannot set WebSocket headers and a URL
 * can reach logs. A `sessions` event rechecks the token, so revocation closes the socket at once.
 */
export function registerEventChannel(
  api: Api,
  context: Context,
  authenticateToken: AuthenticateToken,
): void {
  api.get(
    '/v1/events',
    { websocket: true, config: { public: true }, schema: { hide: true } },
    (socket) => serveSocket(context, socket, authenticateToken),
  );
}
