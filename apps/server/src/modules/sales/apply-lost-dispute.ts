import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { calculateFeeShare } from '@domain-manager/core/sales/sale-fee';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { postLedgerEntries } from '../payments/ledger';
import { getPayment, notifyPaymentListeners } from '../payments/payment-rows';
import { requestRefund } from '../payments/request-refund';
import { moveToSeller } from './move-sold-name';
import { recordCashFlow } from './record-cash-flow';
import { addThreadNotice, notifyBuyer, notifySeller } from './sale-messages';
import {
  createRecoveryEntry,
  reinstateSalePayment,
  reverseSalePayment,
  type SalePayment,
} from './sale-payments';
import { updateSale, type Sale } from './sale-rows';

/**
 * Takes `salePayment.shortfallMinor` from the sale and returns the name if the buyer still has it.
 * The undisputed rest of the payment goes to the side that lacks the name.
 */
export async function applyLostDispute(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  salePayment: SalePayment,
): Promise<Sale> {
  const { id, paymentId, amountMinor, feeMinor, shortfallMinor } = salePayment;
  const lostFeeMinor = calculateFeeShare({ priceMinor: amountMinor, feeMinor }, 0, shortfallMinor);
  const lost = { amountMinor: shortfallMinor, feeMinor: lostFeeMinor };
  const rest = { amountMinor: amountMinor - shortfallMinor, feeMinor: feeMinor - lostFeeMinor };
  const isPartial = rest.amountMinor > 0;

  const isReturned = isDelivered(sale.status) && (await moveToSeller(context, transaction, sale));
  await reverseSalePayment(context, transaction, sale, salePayment, 'dispute_losses');
  await recordCashFlow(context, transaction, sale, { ...lost, kind: 'chargeback' });
  await transaction
    .updateTable('salePayments')
    .set({
      appealBeneficiary: isReturned ? 'buyer' : 'seller',
      chargedBackMinor: salePayment.chargedBackMinor + lost.amountMinor,
      chargedBackFeeMinor: salePayment.chargedBackFeeMinor + lost.feeMinor,
    })
    .where('id', '=', id)
    .execute();
  await postLedgerEntries(context, transaction, [
    createRecoveryEntry(sale, salePayment, 'remainder', rest.amountMinor),
  ]);
  // A cart's order deducts `chargedBackMinor` from what its payer owes.
  if (sale.orderItemId)
    await notifyPaymentListeners(context, transaction, await getPayment(transaction, paymentId));

  const title = `A payment for ${toDisplayName(sale.name)} was reversed`;
  const formatAmount = (minor: number): string => formatMoney(minor, sale.currency);
  const notice = `The buyer's bank reversed ${isPartial ? 'part of ' : ''}a payment.`;
  const payoutNotice = `The buyer's bank upheld the dispute, so your payout of ${formatAmount(amountMinor - feeMinor)}`;
  await addThreadNotice(context, transaction, sale, 'add_notice', notice);
  if (isPartial && !isReturned) {
    await reinstateSalePayment(context, transaction, sale, salePayment, rest);
    const body = `${payoutNotice} is reduced to ${formatAmount(rest.amountMinor - rest.feeMinor)}.`;
    await notifySeller(context, transaction, sale, { title, body });
    return updateSale(transaction, sale, { disputed: false });
  }

  await notifySeller(context, transaction, sale, {
    title,
    body: `${payoutNotice} is reversed.${isReturned ? ' The name is back in your account.' : ''}`,
  });
  if (isReturned) {
    const body = isPartial
      ? `Your bank reversed part of the payment, so the name went back to the seller. We are refunding the other ${formatAmount(rest.amountMinor)}.`
      : 'Your bank reversed the payment, so the name went back to the seller.';
    await notifyBuyer(context, transaction, sale, { title, body });
    if (isPartial) {
      await recordCashFlow(context, transaction, sale, { ...rest, kind: 'refund' });
      await requestRefund(context, transaction, {
        key: `sale-remainder:${id}`,
        paymentId,
        amountMinor: rest.amountMinor,
        reason: body,
      });
    }
  }
  return isDelivered(sale.status)
    ? updateSale(transaction, sale, { status: 'charged_back' })
    : sale;
}
