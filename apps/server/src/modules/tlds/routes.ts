import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';

const tldSchema = z.object({
  code: z.string(),
  registerPriceMinor: z.number(),
  renewPriceMinor: z.number(),
  transferPriceMinor: z.number(),
  restoreFeeMinor: z.number(),
  currency: currencySchema,
  minYears: z.number(),
  maxYears: z.number(),
  supportsLock: z.boolean(),
  supportsPrivacy: z.boolean(),
  supportsDsRecords: z.boolean(),
  supportsRestore: z.boolean(),
});

export function registerTldRoutes(api: Api, { database, registry }: Context): void {
  api.get(
    '/v1/tlds',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the extensions on offer, popular ones first',
        tags: ['Search'],
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(tldSchema) },
      },
    },
    async ({ userId, query }) => {
      const codes = TLD_CODES.filter((code) => registry.getCapabilities(code).provider !== null);
      const rank = sql<number | null>`array_position(${codes}::text[], code)`;
      const page = await database.runAsUser(userId, (transaction) =>
        fetchPage(
          transaction,
          transaction.selectFrom('tlds').selectAll().where(rank, 'is not', null).orderBy(rank),
          query,
        ),
      );
      const items = page.items.map((tld) => {
        const capabilities = registry.getCapabilities(tld.code);
        const supportsLock = tld.supportsLock && capabilities.supportsLock;
        return { ...tld, ...capabilities, supportsLock };
      });
      return { ...page, items };
    },
  );
}
