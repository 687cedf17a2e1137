import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from '../../payments/ledger';
import { getLostAmount, lockPayment, type Payment } from '../../payments/payment-rows';
import { cancelPayments } from '../../payments/request-payment';
import { requestRefund } from '../../payments/request-refund';
import { notifyBuyer } from '../sale-messages';
import type { Sale } from '../sale-rows';

function createOffsetEntry(
  { id, currency, paymentId, userId }: Sale,
  amountMinor: number,
): LedgerEntry {
  return {
    key: `undelivered-sale-dispute:${id}`,
    debitAccount: 'customer_prepayments',
    creditAccount: 'dispute_losses',
    amountMinor,
    currency,
    paymentId,
    userId,
  };
}

/** The held money covers the lost dispute, so only the undisputed rest is refunded. */
export async function offsetLostDispute(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { id: paymentId, amountMinor }: Payment,
): Promise<void> {
  const lostMinor = Math.min(await getLostAmount(transaction, paymentId), amountMinor);
  await postLedgerEntries(context, transaction, [createOffsetEntry(sale, lostMinor)]);
  await requestRefund(context, transaction, {
    key: `sale-remainder:${sale.id}`,
    paymentId,
    amountMinor: amountMinor - lostMinor,
    reason: 'The purchase was cancelled.',
  });
}

/** Refunds the buyer of a sale that was charged back before delivery, once an appeal is won. */
export async function settleUndeliveredAppeal(
  context: Context,
  transaction: Transaction,
  sale: Sale,
): Promise<void> {
  const payment = await lockPayment(transaction, sale.paymentId);
  if (payment.cancelRequested || (await getLostAmount(transaction, payment.id)) > 0) return;
  const amountMinor = payment.amountMinor - payment.refundedMinor;
  await postLedgerEntries(context, transaction, [
    reverseLedgerEntry(createOffsetEntry(sale, amountMinor)),
  ]);
  await cancelPayments(context, transaction, [payment.id]);
  await notifyBuyer(context, transaction, sale, {
    title: `A reversed payment for ${toDisplayName(sale.name)} came back to us`,
    body: `Your bank changed its decision after the sale was cancelled, so we are refunding ${formatMoney(amountMinor, sale.currency)}.`,
  });
}
