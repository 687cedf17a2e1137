import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Api } from '../../../infrastructure/http/api';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import type { Domain } from '../../domains/domain';
import { getDomain } from '../../domains/read-domains';
import { formatPastMonth, VIEW_MONTH_COUNT } from './view-snapshots';

const monthlyViewsSchema = z.array(z.object({ month: z.string(), viewCount: z.number() }));

/** Returns the newest month first, and omits a month without a snapshot at either end. */
async function readMonthlyViews(
  transaction: Transaction,
  { id: domainId, userId }: Domain,
  now: Date,
): Promise<z.output<typeof monthlyViewsSchema>> {
  const listing = await transaction
    .selectFrom('listings')
    .select(['id', 'viewCount', 'createdAt'])
    .where((builder) => builder.and({ userId, domainId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('listing'));
  const snapshots = await transaction
    .selectFrom('listingViewSnapshots')
    .select(['month', 'viewCount'])
    .where((builder) => builder.and({ userId, listingId: listing.id }))
    .execute();
  const startCountByMonth = new Map(snapshots.map(({ month, viewCount }) => [month, viewCount]))
    .set(formatPastMonth(listing.createdAt, 0), 0)
    .set(formatPastMonth(now, -1), listing.viewCount);

  return range(VIEW_MONTH_COUNT).flatMap((monthCount) => {
    const month = formatPastMonth(now, monthCount);
    const startCount = startCountByMonth.get(month);
    const endCount = startCountByMonth.get(formatPastMonth(now, monthCount - 1));
    return startCount === undefined || endCount === undefined
      ? []
      : { month, viewCount: endCount - startCount };
  });
}

export function registerViewRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/domains/:name/listing/views',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: "List a landing page's views by month",
        tags: ['Insights'],
        params: nameParamsSchema,
        response: { 200: z.object({ items: monthlyViewsSchema }) },
      },
    },
    ({ userId, params }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const domain = await getDomain(transaction, userId, params.name);
        return { items: await readMonthlyViews(transaction, domain, context.clock.now()) };
      }),
  );
}
