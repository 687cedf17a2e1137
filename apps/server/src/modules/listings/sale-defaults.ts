import {
  INITIAL_SALE_DEFAULTS,
  saleDefaultsSchema,
  type SaleDefaults,
} from '@domain-manager/core/listings/listing-schemas';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import type { Api } from '../../infrastructure/http/api';

export async function getSaleDefaults(
  transaction: Transaction,
  userId: string,
): Promise<SaleDefaults> {
  const defaults = await transaction
    .selectFrom('saleDefaults')
    .select(['method', 'currency', 'minOfferMinor', 'theme', 'headline'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return defaults ?? INITIAL_SALE_DEFAULTS;
}

export function registerSaleDefaultsRoutes(api: Api, context: Context): void {
  const schema = { tags: ['Listings'], response: { 200: saleDefaultsSchema } };

  api.get(
    '/v1/sale-defaults',
    {
      config: { apiScopes: ['read'] },
      schema: { ...schema, summary: 'Get sale defaults' },
    },
    ({ userId }) =>
      context.database.runAsUser(userId, (transaction) => getSaleDefaults(transaction, userId)),
  );

  api.put(
    '/v1/sale-defaults',
    {
      config: { apiScopes: ['listings'] },
      schema: { ...schema, summary: 'Set sale defaults', body: saleDefaultsSchema },
    },
    ({ userId, body }) =>
      context.database.runAsUser(userId, async (transaction) => {
        await transaction
          .insertInto('saleDefaults')
          .values({ userId, ...body })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(body))
          .execute();
        await publishUserEvent(transaction, userId, { type: 'sale-defaults' });
        return body;
      }),
  );
}
