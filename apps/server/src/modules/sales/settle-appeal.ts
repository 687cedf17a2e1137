import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { postLedgerEntries } from '../payments/ledger';
import { requestRefund } from '../payments/request-refund';
import { recordCashFlow } from './record-cash-flow';
import { refundBuyer } from './refund-sale';
import { notifyBuyer, notifySeller } from './sale-messages';
import {
  createRecoveryEntry,
  reinstateSalePayment,
  reverseSalePayment,
  type SalePayment,
} from './sale-payments';
import type { Sale } from './sale-rows';

/** Whether the undisputed rest was refunded, by `applyLostDispute` or `refundSale`. */
async function hasPartialRefund(transaction: Transaction, { id }: SalePayment): Promise<boolean> {
  const refund = await transaction
    .selectFrom('refunds')
    .select('id')
    .where('key', 'in', [`sale-remainder:${id}`, `sale-refund:${id}`])
    .executeTakeFirst();
  return refund !== undefined;
}

/** Passes the money of a lost dispute that was won on appeal to the side that lacks the name. */
export async function settleAppeal(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  salePayment: SalePayment,
): Promise<void> {
  const { id, paymentId, appealBeneficiary } = salePayment;
  const { chargedBackMinor: amountMinor, chargedBackFeeMinor: feeMinor } = salePayment;
  const { currency } = sale;
  await transaction
    .updateTable('salePayments')
    .set({ appealBeneficiary: null, chargedBackMinor: 0, chargedBackFeeMinor: 0 })
    .where('id', '=', id)
    .execute();
  await postLedgerEntries(context, transaction, [
    createRecoveryEntry(sale, salePayment, 'appeal', amountMinor),
  ]);

  const title = `A reversed payment for ${toDisplayName(sale.name)} came back to us`;
  if (appealBeneficiary === 'seller') {
    const amounts = { amountMinor, feeMinor };
    await recordCashFlow(context, transaction, sale, { ...amounts, kind: 'appeal' });
    // The seller kept a part of the payment, and one payout replaces both parts.
    if (salePayment.status !== 'reversed') {
      await reverseSalePayment(context, transaction, sale, salePayment, 'customer_prepayments');
      amounts.amountMinor += salePayment.amountMinor;
      amounts.feeMinor += salePayment.feeMinor;
    }
    await reinstateSalePayment(context, transaction, sale, salePayment, amounts);
    const body = `The buyer's bank changed its decision, so we are paying out ${formatMoney(amountMinor - feeMinor, currency)} to you.`;
    return notifySeller(context, transaction, sale, { title, body });
  }
  const outcome =
    sale.status === 'refunded' ? 'the sale was refunded' : 'the name went back to the seller';
  const body = `Your bank changed its decision after ${outcome}, so we are refunding ${formatMoney(amountMinor, currency)}.`;
  const refund = { key: `sale-appeal:${id}`, paymentId, amountMinor, reason: body };
  if (await hasPartialRefund(transaction, salePayment))
    await requestRefund(context, transaction, refund);
  else await refundBuyer(context, transaction, sale, refund);
  await notifyBuyer(context, transaction, sale, { title, body });
}
