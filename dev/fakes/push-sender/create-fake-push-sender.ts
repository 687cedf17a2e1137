import type {
  PushMessage,
  PushReceipt,
  PushSender,
} from '@domain-manager/server/interfaces/push-sender';
import type { FastifyInstance } from 'fastify';

import type { FakeEnvironment } from '../fake-environment';

export interface FakePushSender extends PushSender {
  listMessages(): Promise<PushMessage[]>;
  registerRoutes(app: FastifyInstance): void;
}

function createReceipt({ token }: PushMessage): PushReceipt {
  return token.includes('unregistered')
    ? { status: 'token_invalid', reason: 'DeviceNotRegistered' }
    : { status: 'delivered' };
}

/** Records every message. The receipt for a token that contains `unregistered` is a failure. */
export async function createFakePushSender({ pool }: FakeEnvironment): Promise<FakePushSender> {
  await pool.query(`
    CREATE TABLE IF NOT EXISTS fakes.push_messages (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      message jsonb NOT NULL
    )`);

  async function listMessages(): Promise<PushMessage[]> {
    const { rows } = await pool.query<{ message: PushMessage }>(
      'SELECT message FROM fakes.push_messages ORDER BY id',
    );
    return rows.map((row) => row.message);
  }

  return {
    listMessages,

    async sendMessages(messages) {
      const { rows } = await pool.query<{ id: string }>(
        `INSERT INTO fakes.push_messages (message)
         SELECT jsonb_array_elements($1::jsonb) RETURNING id::text`,
        [JSON.stringify(messages)],
      );
      return rows.map(({ id }) => ({ status: 'accepted', receiptId: id }));
    },

    async getReceipts(receiptIds) {
      const { rows } = await pool.query<{ id: string; message: PushMessage }>(
        'SELECT id::text, message FROM fakes.push_messages WHERE id = ANY($1::bigint[])',
        [receiptIds],
      );
      return new Map(rows.map(({ id, message }) => [id, createReceipt(message)]));
    },

    registerRoutes(app) {
      app.get('/dev/push-messages', listMessages);
    },
  };
}
