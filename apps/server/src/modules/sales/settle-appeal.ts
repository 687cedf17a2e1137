import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { postLedgerEntries } from '../payments/ledger';
import { refundBuyer } from './refund-sale';
import { notifyBuyer, notifySeller } from './sale-messages';
import { reinstateSalePayment, type SalePayment } from './sale-payments';
import type { Sale } from './sale-rows';

/** Passes the money of a lost dispute that was won on appeal to the side that lacks the name. */
export async function settleAppeal(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  salePayment: SalePayment,
): Promise<void> {
  const { id, paymentId, amountMinor, feeMinor, appealBeneficiary } = salePayment;
  const { userId, currency } = sale;
  await transaction
    .updateTable('salePayments')
    .set({ appealBeneficiary: null })
    .where('id', '=', id)
    .execute();
  await postLedgerEntries(context, transaction, [
    {
      key: `sale-appeal:${id}`,
      debitAccount: 'dispute_losses',
      creditAccount: 'customer_prepayments',
      amountMinor,
      currency,
      paymentId,
      userId,
    },
  ]);

  const title = `A reversed payment for ${toDisplayName(sale.name)} came back to us`;
  if (appealBeneficiary === 'seller') {
    await reinstateSalePayment(context, transaction, sale, salePayment);
    const body = `The buyer's bank changed its decision, so we are paying out ${formatMoney(amountMinor - feeMinor, currency)} to you.`;
    return notifySeller(context, transaction, sale, { title, body });
  }
  const body = `Your bank changed its decision after the name went back to the seller, so we are refunding ${formatMoney(amountMinor, currency)}.`;
  await refundBuyer(context, transaction, sale, { paymentIds: [paymentId], reason: body });
  await notifyBuyer(context, transaction, sale, { title, body });
}
