import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { createNotifications } from '../../notifications/create-notifications';
import { postLedgerEntries } from '../../payments/ledger';
import { getSavedCard, listPaymentProfiles } from '../../payments/read-profiles';
import { getPayment } from '../../payments/payment-rows';
import { requestCharge } from '../../payments/request-payment';
import { hasFailed, listPayments } from '../payment-attempts';
import { CUSTODY_RENEWAL_PURPOSE, type PaymentPayload } from '../tasks';

const CHARGE_INTERVAL_DAYS = 7;

interface Bill {
  userId: string;
  name: string;
  amountMinor: number;
}

function notifyHolder(
  context: Context,
  transaction: Transaction,
  { userId, name, amountMinor }: Bill,
  isPaid: boolean,
): Promise<void> {
  const amount = formatMoney(amountMinor, DEFAULT_CURRENCY);
  const outcome = isPaid
    ? `We charged ${amount} to your default card.`
    : `Add a working card so that we can charge ${amount}.`;
  return createNotifications(context, transaction, [
    {
      userId,
      category: 'renewals',
      title: `We renewed ${toDisplayName(name)} for you`,
      body: `It would have expired while its sale was being completed. ${outcome}`,
      link: isPaid ? `/domains/${name}` : '/payment-profiles',
      domainName: name,
    },
  ]);
}

/** Charges each renewal once it is known who keeps the name: the buyer, or the seller after a return. */
export function billCustodyRenewals(context: Context): Promise<void> {
  const now = context.clock.now();
  const holderId = sql<string>`CASE WHEN sales.status IN ('completed', 'leasing', 'terminated') THEN buyer_user_id ELSE sales.user_id END`;
  return context.database.runAsSystem(async (transaction) => {
    const bills = await transaction
      .selectFrom('custodyRenewals as renewal')
      .innerJoin('sales', 'sales.id', 'saleId')
      .select(['renewal.id', 'amountMinor', 'name', holderId.as('userId')])
      .where('renewal.status', '=', 'unbilled')
      .where('nextChargeAt', '<=', now)
      .where('disputed', '=', false)
      .where(holderId, 'is not', null)
      .forNoKeyUpdate('renewal')
      .execute();
    for (const bill of bills) {
      const [profile] = await listPaymentProfiles(transaction, bill.userId);
      await transaction
        .updateTable('custodyRenewals')
        .set({
          status: profile ? 'charging' : 'unbilled',
          nextChargeAt: addUtcDays(now, CHARGE_INTERVAL_DAYS),
        })
        .where('id', '=', bill.id)
        .execute();
      if (!profile) {
        await notifyHolder(context, transaction, bill, false);
        continue;
      }
      await requestCharge(context, transaction, {
        purpose: CUSTODY_RENEWAL_PURPOSE,
        referenceId: bill.id,
        userId: bill.userId,
        card: getSavedCard(profile),
        amountMinor: bill.amountMinor,
        currency: DEFAULT_CURRENCY,
        description: `Renewal of ${bill.name}`,
        returnUrl: null,
      });
    }
  });
}

export async function waiveCustodyRenewals(
  transaction: Transaction,
  saleId: string,
): Promise<void> {
  await transaction
    .deleteFrom('custodyRenewals')
    .where('saleId', '=', saleId)
    .where('status', '=', 'unbilled')
    .execute();
}

export function settleCustodyCharge(
  context: Context,
  { paymentId }: PaymentPayload,
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const { referenceId } = await getPayment(transaction, paymentId);
    const [payment] = await listPayments(transaction, CUSTODY_RENEWAL_PURPOSE, referenceId);
    const isPaid = payment?.status === 'succeeded';
    // Only the latest charge decides, so a repeated task for an earlier decline changes nothing.
    if (payment?.id !== paymentId || !(isPaid || hasFailed(payment))) return;
    const renewal = await transaction
      .updateTable('custodyRenewals')
      .from('sales')
      .set({ status: isPaid ? 'billed' : 'unbilled' })
      .whereRef('sales.id', '=', 'saleId')
      .where('custodyRenewals.id', '=', referenceId)
      .where('custodyRenewals.status', '=', 'charging')
      .returning([
        'saleId',
        'sales.name',
        'sales.userId as sellerId',
        'sales.domainId',
        'deliveredDomainId',
      ])
      .executeTakeFirst();
    const { userId, amountMinor, currency } = payment;
    if (isPaid) {
      await postLedgerEntries(context, transaction, [
        {
          key: `custody-renewal:${paymentId}`,
          debitAccount: 'customer_prepayments',
          creditAccount: 'domain_revenue',
          amountMinor,
          currency,
          paymentId,
          userId,
        },
      ]);
    }
    if (!renewal || !userId) return;
    const { saleId, name, sellerId, domainId, deliveredDomainId } = renewal;
    const bill = { userId, name, amountMinor };
    await notifyHolder(context, transaction, bill, isPaid);
    if (!isPaid) return;
    await transaction
      .insertInto('saleCashFlows')
      .values({
        ...bill,
        saleId,
        domainId: userId === sellerId ? domainId : (deliveredDomainId ?? domainId),
        direction: 'expense',
        kind: 'renew',
        currency,
        paidAt: payment.succeededAt ?? context.clock.now(),
      })
      .execute();
  });
}
