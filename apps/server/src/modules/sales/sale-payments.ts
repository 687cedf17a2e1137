import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { calculateFeeShare } from '@domain-manager/core/sales/sale-fee';
import { sumBy } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { SalePayments } from '../../infrastructure/database/schema.generated';
import { marketSettings } from '../inquiries/settings';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from '../payments/ledger';
import {
  getPayment,
  isDisputed,
  lockPayment,
  LOST_MINOR,
  type Payment,
} from '../payments/payment-rows';
import { requestPayoutReversal } from '../payments/request-payout';
import { recordCashFlow } from './record-cash-flow';
import { publishSaleEvent, type Sale } from './sale-rows';
import { handleSaleDisputeTask } from './tasks';

type SalePaymentRow = Selectable<SalePayments>;
export interface SalePayment
  extends SalePaymentRow, Pick<Payment, 'method' | 'card' | 'disputeStatus'> {
  /** The sum of the gateway payment's lost disputes. */
  lostMinor: number;
  /** The part of `amountMinor` that lost disputes took and that is still credited to the sale. */
  shortfallMinor: number;
}

/**
 * A cart's payment can fund several sales and other items. What remains of it covers the sales first,
 * because the payer can pay for the other items again. A charged-back refund is part of the loss.
 */
const SHORTFALL_MINOR = sql<number>`
  CASE WHEN sale_payments.status = 'reversed' OR ${LOST_MINOR} = 0 THEN 0
  ELSE least(sale_payments.amount_minor, greatest(0,
    (SELECT sum(amount_minor) FROM sale_payments AS covered
      WHERE payment_id = payments.id AND status <> 'reversed' AND sale_id <= sale_payments.sale_id)
    + (SELECT coalesce(sum(amount_minor), 0) FROM refunds WHERE payment_id = payments.id AND NOT charged_back)
    + ${LOST_MINOR} - payments.amount_minor))::bigint END`;

/** Returns the oldest payment first. Requires the system scope. */
export function listSalePayments(transaction: Transaction, sale: Sale): Promise<SalePayment[]> {
  return transaction
    .selectFrom('salePayments')
    .innerJoin('payments', 'payments.id', 'salePayments.paymentId')
    .selectAll('salePayments')
    .select(['method', 'card', 'disputeStatus'])
    .select([LOST_MINOR.as('lostMinor'), SHORTFALL_MINOR.as('shortfallMinor')])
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

/** Credits `amounts` of a reversed payment to the seller again. Its new id is the key of a new payout. */
export async function reinstateSalePayment(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { id }: SalePayment,
  amounts: Pick<SalePayment, 'amountMinor' | 'feeMinor'>,
): Promise<void> {
  const salePayment = await transaction
    .updateTable('salePayments')
    .set({ ...amounts, id: sql`gen_random_uuid()`, status: 'held' })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await postLedgerEntries(context, transaction, createEarningEntries(sale, salePayment));
  await publishSaleEvent(transaction, sale);
}

/** Moves the proceeds and the fee to `creditAccount`, and cancels or reverses the payout. */
export async function reverseSalePayment(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  salePayment: SalePayment,
  creditAccount: 'customer_prepayments' | 'dispute_losses',
): Promise<void> {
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
  await requestPayoutReversal(transaction, salePayment.id);
  await publishSaleEvent(transaction, sale);
}

/** Returns the entry that makes `amountMinor` of a charged-back payment available to either side. */
export function createRecoveryEntry(
  { userId, currency }: Sale,
  { id, paymentId }: SalePayment,
  reason: 'appeal' | 'remainder',
  amountMinor: number,
): LedgerEntry {
  return {
    key: `sale-${reason}:${id}`,
    debitAccount: 'dispute_losses',
    creditAccount: 'customer_prepayments',
    amountMinor,
    currency,
    paymentId,
    userId,
  };
}

/** Returns until when a name that was just paid for by `method` cannot leave the buyer's account. */
export function calculateCardHoldEnd(context: Context, method: Payment['method']): Date | null {
  if (method === 'bank_transfer') return null;
  return addUtcDays(context.clock.now(), context.getSettings(marketSettings).cardTransferHoldDays);
}

/** True while a dispute is open, and from its loss until that has been taken from the sale. */
export function hasUnresolvedDispute({
  status,
  disputeStatus,
  shortfallMinor,
}: SalePayment): boolean {
  return shortfallMinor > 0 || (status !== 'reversed' && disputeStatus === 'open');
}
