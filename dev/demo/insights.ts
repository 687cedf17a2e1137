import { subHours } from 'date-fns';
import { selectListings } from '@domain-manager/server/modules/inquiries/listing-rows';
import { CompiledQuery, sql } from 'kysely';
import type { Context } from '@domain-manager/server/infrastructure/context';
import {
  getPaymentProfile,
  getSavedCard,
} from '@domain-manager/server/modules/payments/read-profiles';
import { requestCharge } from '@domain-manager/server/modules/payments/request-payment';
import { syncPayment } from '@domain-manager/server/modules/payments/sync-payment';
import { INSERT_PAST_RENEWALS_SQL } from '../seed/past-renewals';
import { seedConversation } from './inquiries';
import { getContextAt, runWithoutNotifications } from './past-events';

/** An eighth of the names had their last renewal here, and the others at a previous registrar. */
async function seedPastRenewals(context: Context, userId: string): Promise<void> {
  const orders = await context.database.runAsSystem(async (transaction) => {
    await sql`
      UPDATE domains SET external_renewals_minor = renew_price_minor FROM tlds
      WHERE code = tld AND user_id = ${userId} AND dns_zone_id % 8 > 0 AND acquisition_currency = 'USD'
        AND acquired_at < ${subHours(context.clock.now(), 365 * 24)}
    `.execute(transaction);
    await transaction.executeQuery(
      CompiledQuery.raw(INSERT_PAST_RENEWALS_SQL, [userId, context.clock.now()]),
    );
    return transaction
      .selectFrom('orders')
      .selectAll()
      .where('userId', '=', userId)
      .where('paymentId', 'is', null)
      .execute();
  });
  for (const order of orders) {
    const orderContext = getContextAt(context, order.createdAt);
    const paymentId = await context.database.runAsSystem(async (transaction) => {
      const id = await requestCharge(orderContext, transaction, {
        purpose: 'demo',
        referenceId: order.id,
        description: `Domain Manager order ${order.number}`,
        amountMinor: order.totalMinor,
        currency: order.currency,
        card: getSavedCard(await getPaymentProfile(transaction, userId, order.paymentProfileId)),
        userId,
        returnUrl: null,
      });
      await transaction
        .updateTable('orders')
        .set({ paymentId: id })
        .where('id', '=', order.id)
        .execute();
      return id;
    });
    await syncPayment(orderContext, paymentId);
  }
}

/** Gives listings an age and views, and declined offers to some of those that expire next. */
function seedDemand(context: Context, userId: string): Promise<void> {
  return runWithoutNotifications(context, async (transaction) => {
    await sql`
      UPDATE listings SET created_at = created_at - interval '25 months',
        view_count = exp(abs(hashtext(name) % 640) / 100.0)
      WHERE user_id = ${userId} AND active
    `.execute(transaction);
    await sql`
      INSERT INTO listing_view_snapshots (user_id, listing_id, view_count, month)
      SELECT user_id, id, view_count * (1 - age / 25.0 - (1 + abs(hashtext(name || age) % 30)) / 1000.0) ^ 2,
        to_char(${context.clock.now()}::timestamptz AT TIME ZONE 'UTC' - age * interval '1 month', 'YYYY-MM')
      FROM listings, generate_series(0, 12) AS age
      WHERE user_id = ${userId} AND active
    `.execute(transaction);
    const listings = await selectListings(transaction)
      .innerJoin('domains', 'domains.id', 'listings.domainId')
      .where('listings.userId', '=', userId)
      .where(sql<boolean>`active AND NOT auto_renew AND listings.price_minor >= 90000`)
      .orderBy('expiresAt')
      .limit(3)
      .execute();
    for (const [index, listing] of listings.entries()) {
      await seedConversation(context, transaction, listing, {
        email: `founder${index + 1}@example.org`,
        steps: [
          ['offer', 'Would you consider this?', 40],
          ['decline', 'Thank you, but that is too low.'],
        ],
        endsAt: subHours(context.clock.now(), 900 * (index + 1)),
      });
    }
  });
}

export async function seedDemoInsights(context: Context, userId: string): Promise<void> {
  await seedPastRenewals(context, userId);
  await seedDemand(context, userId);
}
