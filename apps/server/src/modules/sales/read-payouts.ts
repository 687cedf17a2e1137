import type { PayoutStatus } from '@domain-manager/core/sales/payout-status';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import type { Balance, Payout } from './response-schemas';

/** Selects the seller's past and future payouts, latest first. */
export function selectPayouts(
  transaction: Transaction,
  userId: string,
): SelectQueryBuilder<DB & { payout: Payout }, 'payout', Payout> {
  const payouts = transaction
    .selectFrom('salePayments as earning')
    .innerJoin('sales', 'sales.id', 'earning.saleId')
    .leftJoinLateral(
      (builder) =>
        builder
          .selectFrom('payouts')
          .select(['status', 'paidAt'])
          .where('key', '=', sql<string>`earning.id::text`)
          .limit(1)
          .as('payouts'),
      (join) => join.onTrue(),
    )
    .leftJoin('payoutAccounts', 'payoutAccounts.userId', 'earning.userId')
    .select([
      'earning.id',
      'saleId',
      'name',
      'sales.currency',
      'payoutDueAt as dueAt',
      'payouts.paidAt',
    ])
    .select([
      sql<number>`earning.amount_minor - earning.fee_minor`.as('amountMinor'),
      sql<PayoutStatus>`CASE
        WHEN earning.status = 'reversed' THEN 'reversed'
        WHEN payouts.status = 'paid' THEN 'paid'
        WHEN earning.status = 'released' THEN 'sending'
        WHEN sales.disputed THEN 'frozen'
        WHEN payouts_enabled THEN 'scheduled'
        ELSE 'awaiting_account' END`.as('status'),
    ])
    .where('earning.userId', '=', userId)
    .whereRef('earning.amountMinor', '>', 'earning.feeMinor');
  return transaction
    .selectFrom(payouts.as('payout'))
    .selectAll()
    .orderBy('dueAt', 'desc')
    .orderBy('id');
}

export async function getBalances(transaction: Transaction, userId: string): Promise<Balance[]> {
  const { rows } = await sql<Balance>`
    SELECT currency,
      coalesce(sum(amount_minor) FILTER (WHERE status NOT IN ('frozen', 'paid')), 0)::bigint AS upcoming_minor,
      coalesce(sum(amount_minor) FILTER (WHERE status = 'frozen'), 0)::bigint AS frozen_minor,
      coalesce(sum(amount_minor) FILTER (WHERE status = 'paid'), 0)::bigint AS paid_minor
    FROM ${selectPayouts(transaction, userId).clearOrderBy()} AS payout
    WHERE status <> 'reversed' GROUP BY currency ORDER BY currency DESC
  `.execute(transaction);
  return rows;
}
