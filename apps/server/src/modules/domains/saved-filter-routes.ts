import {
  domainFilterSchema,
  domainSortSchema,
} from '@domain-manager/core/domains/domain-filter-schema';
import { savedFilterSchema } from '@domain-manager/core/domains/domain-schemas';
import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { applyExpiryWindow } from '@domain-manager/core/domains/expiry-window';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { registerDeleteRoute, writeNamedItem, type NamedItemKind } from './named-items';

const kind: NamedItemKind = {
  table: 'savedFilters',
  noun: 'saved filter',
  path: '/v1/saved-filters',
  eventType: 'saved-filters',
  tags: ['Domains'],
};

/** The output of `domainFilterSchema`, whose conversions cannot run in a response. */
const parsedFilterSchema = domainFilterSchema
  .extend({
    tld: z.array(z.string()),
    status: z.array(z.enum(DOMAIN_STATUSES)),
    autoRenew: z.boolean(),
    forSale: z.boolean(),
    locked: z.boolean(),
  })
  .partial() satisfies z.ZodType<DomainFilter>;

const responseSchema = z.object({
  id: z.string(),
  name: z.string(),
  filter: parsedFilterSchema,
  sort: domainSortSchema,
  expiresWithinDays: savedFilterSchema.shape.expiresWithinDays,
});
type SavedFilter = z.output<typeof responseSchema>;
type SavedFilterRow = Omit<SavedFilter, 'expiresWithinDays'> & {
  expiresWithinDays?: number | null;
};

/** Resolves the window, so that `filter` is current for a client that ignores `expiresWithinDays`. */
function toSavedFilter(row: SavedFilterRow, now: Date): SavedFilter {
  const expiresWithinDays = row.expiresWithinDays ?? undefined;
  return {
    ...row,
    expiresWithinDays,
    filter: applyExpiryWindow(row.filter, expiresWithinDays, now),
  };
}

export function registerSavedFilterRoutes(api: Api, context: Context): void {
  const { path, tags } = kind;

  api.get(
    path,
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List saved filters',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(responseSchema) },
      },
    },
    ({ userId, query }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const savedFilters = transaction
          .selectFrom('savedFilters')
          .selectAll()
          .where('userId', '=', userId)
          .orderBy(sql`lower(name)`);
        const page = await fetchPage(transaction, savedFilters.$castTo<SavedFilterRow>(), query);
        const now = context.clock.now();
        return { ...page, items: page.items.map((row) => toSavedFilter(row, now)) };
      }),
  );

  api.post(
    path,
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: 'Save a filter',
        tags,
        body: savedFilterSchema,
        response: { 201: responseSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const { id } = await writeNamedItem(context, kind, userId, (transaction) =>
        transaction
          .insertInto('savedFilters')
          .values({ userId, ...body, filter: JSON.stringify(body.filter) })
          .returning('id')
          .executeTakeFirst(),
      );
      return reply.status(201).send(toSavedFilter({ id, ...body }, context.clock.now()));
    },
  );

  registerDeleteRoute(api, context, kind);
}
