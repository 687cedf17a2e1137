import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Transaction } from './database/database';
import { openPersistentConnection } from './database/persistent-connection';

const CHANNEL = 'messages';

/** Says what changed and carries no data. The app refetches the queries whose key starts with `type`. */
export interface UserEvent {
  type: string;
  id?: string;
}

/** Delivers each committed NOTIFY payload, `[topic, message]` in JSON, to every API process. */
export interface MessageBus {
  /**
   * The listener receives null after a reconnect, when messages may have been lost.
   * Returns the function that unsubscribes.
   */
  subscribe<Message>(topic: string, listener: (message: Message | null) => void): () => void;
  /** Returns the function that stops listening. */
  startListening(): Promise<() => Promise<void>>;
}

export function createMessageBus(databaseUrl: string, logger: Logger): MessageBus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    startListening: () =>
      openPersistentConnection(databaseUrl, logger, async (client) => {
        client.on('notification', ({ payload = '[]' }) => {
          const [topic, message] = JSON.parse(payload) as [string, unknown];
          emitter.emit(topic, message);
        });
        await client.query(`LISTEN ${CHANNEL}`);
        for (const topic of emitter.eventNames()) emitter.emit(topic, null);
      }),
  };
}

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

/** Sends `event` to the users' WebSockets when the transaction commits. */
export async function publishUserEvent(
  transaction: Transaction,
  userIds: string | string[],
  event: UserEvent,
): Promise<void> {
  const payloads = [...new Set([userIds].flat())].map((userId) =>
    JSON.stringify([getUserTopic(userId), event]),
  );
  await sql`SELECT pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(transaction);
}
