import { nameserverSetSchema } from '@domain-manager/core/domains/domain-schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { registerDeleteRoute, writeNamedItem, type NamedItemKind } from './named-items';
import { getDefaultNameservers } from './our-nameservers';

const kind: NamedItemKind = {
  table: 'nameserverSets',
  noun: 'nameserver set',
  path: '/v1/nameserver-sets',
  eventType: 'nameserver-sets',
  tags: ['Domains'],
};

const responseSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameservers: z.array(z.string()),
});
const listSchema = createPageSchema(responseSchema).extend({
  defaultNameservers: z.array(z.string()),
});

export function registerNameserverSetRoutes(api: Api, context: Context): void {
  const { path, tags } = kind;

  api.get(
    path,
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List saved nameserver sets',
        tags,
        querystring: pageQuerySchema,
        response: { 200: listSchema },
      },
    },
    ({ userId, query }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const sets = transaction
          .selectFrom('nameserverSets')
          .selectAll()
          .where('userId', '=', userId)
          .orderBy(sql`lower(name)`);
        return {
          ...(await fetchPage(transaction, sets, query)),
          defaultNameservers: getDefaultNameservers(context),
        };
      }),
  );

  api.post(
    path,
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: 'Save a nameserver set',
        tags,
        body: nameserverSetSchema,
        response: { 201: responseSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const nameserverSet = await writeNamedItem(context, kind, userId, (transaction) =>
        transaction
          .insertInto('nameserverSets')
          .values({ userId, ...body })
          .returningAll()
          .executeTakeFirst(),
      );
      return reply.status(201).send(nameserverSet);
    },
  );

  registerDeleteRoute(api, context, kind);
}
