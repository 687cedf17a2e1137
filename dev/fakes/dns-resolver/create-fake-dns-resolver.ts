import { setImmediate } from 'node:timers/promises';
import type { DnsResolver } from '@domain-manager/server/interfaces/dns-resolver';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { FakeEnvironment } from '../fake-environment';

const answersSchema = z.object({
  mx: z.array(z.object({ exchange: z.string(), priority: z.int() })).optional(),
  addresses: z.array(z.string()).optional(),
  txt: z.array(z.string()).optional(),
  /** Makes every query for the name reject, as SERVFAIL does. */
  fails: z.boolean().optional(),
});

type Answers = z.infer<typeof answersSchema>;

export interface FakeDnsResolver extends DnsResolver {
  /** Replaces the public answers for `name`. A name without answers is NXDOMAIN. */
  setAnswers(name: string, answers: Answers): Promise<void>;
  registerRoutes(app: FastifyInstance): void;
}

export async function createFakeDnsResolver({ pool }: FakeEnvironment): Promise<FakeDnsResolver> {
  await pool.query(
    'CREATE TABLE IF NOT EXISTS fakes.dns_answers (name text PRIMARY KEY, answers jsonb NOT NULL)',
  );

  // The queries of one event loop turn share a statement, since a job makes hundreds at once.
  const queuedNames = new Set<string>();
  let queuedRead: Promise<Map<string, Answers>> | undefined;

  async function readQueuedAnswers(): Promise<Map<string, Answers>> {
    await setImmediate();
    const names = [...queuedNames];
    queuedNames.clear();
    queuedRead = undefined;
    const { rows } = await pool.query<{ name: string; answers: Answers }>(
      'SELECT name, answers FROM fakes.dns_answers WHERE name = ANY($1)',
      [names],
    );
    return new Map(rows.map(({ name, answers }) => [name, answers]));
  }

  async function getAnswers(name: string): Promise<Answers> {
    queuedNames.add(name);
    queuedRead ??= readQueuedAnswers();
    const answers = (await queuedRead).get(name) ?? {};
    if (answers.fails) throw new Error(`DNS query for ${name} failed with SERVFAIL`);
    return answers;
  }

  async function setAnswers(name: string, answers: Answers): Promise<void> {
    await pool.query(
      `INSERT INTO fakes.dns_answers (name, answers) VALUES ($1, $2)
       ON CONFLICT (name) DO UPDATE SET answers = excluded.answers`,
      [name, answers],
    );
  }

  return {
    resolveMx: async (name) => (await getAnswers(name)).mx ?? [],
    resolveAddresses: async (name) => (await getAnswers(name)).addresses ?? [],
    resolveTxt: async (name) => (await getAnswers(name)).txt ?? [],
    setAnswers,
    registerRoutes(app) {
      app.put<{ Params: { name: string } }>('/dev/public-dns/:name', async (request, reply) => {
        await setAnswers(request.params.name, answersSchema.parse(request.body));
        return reply.code(204).send();
      });
    },
  };
}
