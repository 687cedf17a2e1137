import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { calculateFeeShare } from '@domain-manager/core/sales/sale-fee';
import { sumBy } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { SalePayments } from '../../infrastructure/database/schema.generated';
import { marketSettings } from '../inquiries/settings';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from '../payments/ledger';
import { getPayment, isDisputed, lockPayment, type Payment } from '../payments/payment-rows';
import { requestPayoutReversal } from '../payments/request-payout';
import { recordCashFlow } from './record-cash-flow';
import { publishSaleEvent, type Sale } from './sale-rows';
import { handleSaleDisputeTask } from './tasks';

type SalePaymentRow = Selectable<SalePayments>;
export type SalePayment = SalePaymentRow & Pick<Payment, 'method' | 'card' | 'disputeStatus'>;

/** Returns the oldest payment first. Requires the system scope. */
export function listSalePayments(transaction: Transaction, sale: Sale): Promise<SalePayment[]> {
  return transaction
    .selectFrom('salePayments')
    .innerJoin('payments', 'payments.id', 'salePayments.paymentId')
    .selectAll('salePayments')
    .select(['method', 'card', 'disputeStatus'])
    .where('salePayments.userId', '=', sale.userId)
    .where('saleId', '=', sale.id)
    .orderBy('paidAt')
    .$castTo<SalePayment>()
    .execute();
}

function createEarningEntries(
  sale: Sale,
  { id, paymentId, amountMinor, feeMinor }: SalePaymentRow,
): LedgerEntry[] {
  const { userId, currency } = sale;
  const source = { debitAccount: 'customer_prepayments', paymentId, userId, currency } as const;
  return [
    {
      ...source,
      key: `sale-proceeds:${id}`,
      creditAccount: 'seller_payable',
      amountMinor: amountMinor - feeMinor,
    },
    { ...source, key: `sale-fee:${id}`, creditAccount: 'marketplace_fees', amountMinor: feeMinor },
  ];
}

/** Splits `amountMinor` of a captured payment between the seller and us, and dates its payout. */
export async function recordSalePayment(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { paymentId, amountMinor }: { paymentId: string; amountMinor: number },
): Promise<void> {
  const now = context.clock.now();
  const paidMinor = sumBy(
    await listSalePayments(transaction, sale),
    (earlier) => earlier.amountMinor,
  );
  const salePayment = await transaction
    .insertInto('salePayments')
    .values({
      userId: sale.userId,
      saleId: sale.id,
      paymentId,
      amountMinor,
      feeMinor: calculateFeeShare(sale, paidMinor, amountMinor),
      paidAt: now,
      payoutDueAt: addUtcDays(now, context.getSettings(marketSettings).payoutDelayDays),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await postLedgerEntries(context, transaction, createEarningEntries(sale, salePayment));
  await recordCashFlow(context, transaction, sale, {
    ...salePayment,
    kind: sale.leaseMonthCount ? 'installment' : 'purchase',
    buyerPaidAt: (await getPayment(transaction, paymentId)).succeededAt,
  });
  await publishSaleEvent(transaction, sale);
  // The task of an earlier dispute found no sale payment. The lock delays a concurrent dispute.
  if (isDisputed(await lockPayment(transaction, paymentId)))
    await handleSaleDisputeTask.enqueue(transaction, { paymentId });
}

/** Credits a reversed payment to the seller again. Its new id is the key of a new payout. */
export async function reinstateSalePayment(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { id }: SalePayment,
): Promise<void> {
  const salePayment = await transaction
    .updateTable('salePayments')
    .set({ id: sql`gen_random_uuid()`, status: 'held' })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await postLedgerEntries(context, transaction, createEarningEntries(sale, salePayment));
  await recordCashFlow(context, transaction, sale, { ...salePayment, kind: 'appeal' });
  await publishSaleEvent(transaction, sale);
}

/** Takes the proceeds and the fee back, and cancels or reverses the payout. */
export async function reverseSalePayment(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  salePayment: SalePayment,
  kind: 'refund' | 'chargeback',
): Promise<void> {
  const creditAccount = kind === 'refund' ? 'customer_prepayments' : 'dispute_losses';
  await transaction
    .updateTable('salePayments')
    .set({ status: 'reversed' })
    .where('id', '=', salePayment.id)
    .execute();
  await postLedgerEntries(
    context,
    transaction,
    createEarningEntries(sale, salePayment).map((entry) => ({
      ...reverseLedgerEntry(entry),
      creditAccount,
    })),
  );
  await recordCashFlow(context, transaction, sale, { ...salePayment, kind });
  await requestPayoutReversal(transaction, salePayment.id);
  await publishSaleEvent(transaction, sale);
}

/** Returns until when a name that was just paid for by `method` cannot leave the buyer's account. */
export function calculateCardHoldEnd(context: Context, method: Payment['method']): Date | null {
  if (method === 'bank_transfer') return null;
  return addUtcDays(context.clock.now(), context.getSettings(marketSettings).cardTransferHoldDays);
}

/** True while a dispute is open, and from its loss until the payment has been reversed. */
export function hasUnresolvedDispute(salePayment: SalePayment): boolean {
  return salePayment.status !== 'reversed' && isDisputed(salePayment);
}
