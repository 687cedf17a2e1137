import { collectionSchema } from '@domain-manager/core/domains/domain-schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import { GROUPS, PORTFOLIOS, type CollectionKind } from './collection-kinds';
import { registerDeleteRoute, writeNamedItem } from './named-items';
import { selectMatchingDomains } from './select-matching-domains';

const tags = ['Groups and portfolios'];
const responseSchema = z.object({ id: z.string(), name: z.string(), domainCount: z.number() });

function registerRoutesOfKind(
  api: Api,
  context: Context,
  { table, field, noun }: CollectionKind,
): void {
  const kind = { table, noun, tags, path: `/v1/${table}`, eventType: 'domains' };

  async function countDomains(
    transaction: Transaction,
    userId: string,
  ): Promise<Map<string | null, number>> {
    const rows = await selectMatchingDomains(transaction, userId, {})
      .select((builder) => [
        builder.ref(field).as('id'),
        builder.fn.countAll<number>().as('domainCount'),
      ])
      .where(field, 'is not', null)
      .groupBy(field)
      .execute();
    return new Map(rows.map(({ id, domainCount }) => [id, domainCount]));
  }

  api.get(
    kind.path,
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: `List ${table}`,
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(responseSchema) },
      },
    },
    ({ userId, query }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const collections = transaction
          .selectFrom(table)
          .select(['id', 'name'])
          .where('userId', '=', userId)
          .orderBy(sql`lower(name)`);
        const page = await fetchPage(transaction, collections, query);
        const countById =
          page.items.length > 0 ? await countDomains(transaction, userId) : undefined;
        const items = page.items.map((item) => ({
          ...item,
          domainCount: countById?.get(item.id) ?? 0,
        }));
        return { ...page, items };
      }),
  );

  api.post(
    kind.path,
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: `Create a ${noun}`,
        tags,
        body: collectionSchema,
        response: { 201: responseSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const collection = await writeNamedItem(context, kind, userId, (transaction) =>
        transaction
          .insertInto(table)
          .values({ userId, ...body })
          .returning(['id', 'name'])
          .executeTakeFirst(),
      );
      return reply.status(201).send({ ...collection, domainCount: 0 });
    },
  );

  api.patch(
    `${kind.path}/:id`,
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: `Rename a ${noun}`,
        tags,
        params: idParamsSchema,
        body: collectionSchema,
        response: { 200: responseSchema },
      },
    },
    ({ userId, params, body }) =>
      writeNamedItem(context, kind, userId, async (transaction) => {
        const collection = await transaction
          .updateTable(table)
          .set(body)
          .where('userId', '=', userId)
          .where('id', '=', params.id)
          .returning(['id', 'name'])
          .executeTakeFirst();
        const countById = await countDomains(transaction, userId);
        return collection && { ...collection, domainCount: countById.get(collection.id) ?? 0 };
      }),
  );

  registerDeleteRoute(api, context, kind);
}

export function registerCollectionRoutes(api: Api, context: Context): void {
  for (const kind of [GROUPS, PORTFOLIOS]) registerRoutesOfKind(api, context, kind);
}
