import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { hasPendingReversal, requestPayout } from '../payments/request-payout';
import { hasUnresolvedDispute, listSalePayments } from './sale-payments';
import { lockSale, publishSaleEvent } from './sale-rows';

async function releaseSalePayouts(
  context: Context,
  transaction: Transaction,
  saleId: string,
): Promise<void> {
  const sale = await lockSale(transaction, saleId);
  const salePayments = await listSalePayments(transaction, sale);
  if (salePayments.some(hasUnresolvedDispute)) return;
  for (const { id, status, payoutDueAt, paymentId, amountMinor, feeMinor } of salePayments) {
    if (status !== 'held' || payoutDueAt > context.clock.now()) continue;
    // A reinstated payment's payout replaces an earlier one, so the seller must not hold both.
    if (await hasPendingReversal(transaction, { userId: sale.userId, paymentId })) continue;
    await transaction
      .updateTable('salePayments')
      .set({ status: 'released' })
      .where('id', '=', id)
      .execute();
    await requestPayout(context, transaction, {
      key: id,
      userId: sale.userId,
      paymentId,
      amountMinor: amountMinor - feeMinor,
      description: `Sale of ${sale.name}`,
    });
  }
  await publishSaleEvent(transaction, sale);
}

/** Proceeds stay held until the seller can receive them, so that a dispute can still freeze them. */
export async function releaseDuePayouts(context: Context, userId?: string): Promise<void> {
  const sales = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('salePayments')
      .innerJoin('users', 'users.id', 'salePayments.userId')
      .innerJoin('payoutAccounts', 'payoutAccounts.userId', 'users.id')
      .select('saleId')
      .distinct()
      .where((builder) => builder.and({ 'users.id': userId, status: 'held', payoutsEnabled: true }))
      .where('payoutDueAt', '<=', context.clock.now())
      .where('emailVerifiedAt', 'is not', null)
      .where('suspendedAt', 'is', null)
      .execute(),
  );
  for (const { saleId } of sales) {
    await context.database.runAsSystem((transaction) =>
      releaseSalePayouts(context, transaction, saleId),
    );
  }
}
