import type { RdapClient } from '@domain-manager/server/interfaces/rdap-client';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeEnvironment } from '../fake-environment';

const dateSchema = z.coerce.date().nullable().default(null);
const listSchema = z.array(z.string()).nullable().default(null);

const replySchema = z.object({
  outcome: z.enum(['found', 'not_found', 'unsupported', 'rate_limited', 'failed']).default('found'),
  registrar: z.string().nullable().default(null),
  nameservers: listSchema,
  statuses: listSchema,
  registeredAt: dateSchema,
  transferredAt: dateSchema,
  expiresAt: dateSchema,
});

export interface FakeRdapClient extends RdapClient {
  /** Replaces the reply for `name`. A name without one is `unsupported` and keeps its values. */
  setReply(name: string, reply: z.input<typeof replySchema>): Promise<void>;
  registerRoutes(app: FastifyInstance): void;
}

export async function createFakeRdapClient({ pool }: FakeEnvironment): Promise<FakeRdapClient> {
  await pool.query(
    'CREATE TABLE IF NOT EXISTS fakes.rdap_replies (name text PRIMARY KEY, reply jsonb NOT NULL)',
  );

  // Concurrent look-ups share one statement, since a refresh makes hundreds at once.
  let pendingRead: Promise<Map<string, unknown>> | undefined;

  async function readReplies(): Promise<Map<string, unknown>> {
    const { rows } = await pool.query<{ name: string; reply: unknown }>('TABLE fakes.rdap_replies');
    return new Map(rows.map(({ name, reply }) => [name, reply]));
  }

  async function setReply(name: string, reply: unknown): Promise<void> {
    await pool.query(
      `INSERT INTO fakes.rdap_replies VALUES ($1, $2)
       ON CONFLICT (name) DO UPDATE SET reply = excluded.reply`,
      [name, replySchema.parse(reply)],
    );
  }

  return {
    async lookUpDomain(name) {
      pendingRead ??= readReplies().finally(() => (pendingRead = undefined));
      const reply = (await pendingRead).get(name);
      if (!reply) return { outcome: 'unsupported' };
      const { outcome, ...registration } = replySchema.parse(reply);
      if (outcome === 'found') return { outcome, registration };
      if (outcome === 'rate_limited') return { outcome, retryAfterSeconds: 600 };
      if (outcome === 'failed') return { outcome, reason: 'The RDAP server returned status 500' };
      return { outcome };
    },
    setReply,
    registerRoutes(app) {
      app.put<{ Params: { name: string } }>('/dev/rdap/:name', async (request, reply) => {
        await setReply(request.params.name, request.body);
        return reply.code(204).send();
      });
    },
  };
}
