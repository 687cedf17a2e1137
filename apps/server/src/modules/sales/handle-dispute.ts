import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import { compact } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { syncFreezes } from '../domains/sync-freezes';
import { moveToSeller } from './move-sold-name';
import { addThreadNotice, notifyBuyer, notifySeller } from './sale-messages';
import {
  hasUnresolvedDispute,
  listSalePayments,
  reverseSalePayment,
  type SalePayment,
} from './sale-payments';
import { lockSale, updateSale, type Sale } from './sale-rows';
import { settleAppeal } from './settle-appeal';
import type { PaymentPayload } from './tasks';

async function applyLostDispute(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  salePayment: SalePayment,
): Promise<Sale> {
  await reverseSalePayment(context, transaction, sale, salePayment, 'chargeback');
  const isReturned = isDelivered(sale.status) && (await moveToSeller(context, transaction, sale));
  await transaction
    .updateTable('salePayments')
    .set({ appealBeneficiary: isReturned ? 'buyer' : 'seller' })
    .where('id', '=', salePayment.id)
    .execute();
  const title = `A payment for ${toDisplayName(sale.name)} was reversed`;
  const proceeds = formatMoney(salePayment.amountMinor - salePayment.feeMinor, sale.currency);
  await addThreadNotice(
    context,
    transaction,
    sale,
    'add_notice',
    "The buyer's bank reversed a payment.",
  );
  await notifySeller(context, transaction, sale, {
    title,
    body: `The buyer's bank upheld the dispute, so your payout of ${proceeds} is reversed.${isReturned ? ' The name is back in your account.' : ''}`,
  });
  if (isReturned) {
    await notifyBuyer(context, transaction, sale, {
      title,
      body: 'Your bank reversed the payment, so the name went back to the seller.',
    });
  }
  return isDelivered(sale.status)
    ? updateSale(transaction, sale, { status: 'charged_back' })
    : sale;
}

async function setSaleDisputed(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  disputed: boolean,
): Promise<void> {
  await updateSale(transaction, sale, { disputed });
  if (!isDelivered(sale.status)) return;
  await syncFreezes(context, transaction, compact([sale.deliveredDomainId]));

  const name = toDisplayName(sale.name);
  const message = disputed
    ? {
        title: `A payment for ${name} is disputed`,
        body: "The name and its payout are frozen until the buyer's bank decides.",
      }
    : {
        title: `The dispute over ${name} is closed`,
        body: 'The payment stands, so the name and its payout are no longer frozen.',
      };
  await notifySeller(context, transaction, sale, message);
  await notifyBuyer(context, transaction, sale, message);
}

/** Brings each sale that the payment funded in line with the disputes of its payments. */
export async function handleSaleDispute(
  context: Context,
  { paymentId }: PaymentPayload,
): Promise<void> {
  const sales = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('salePayments')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .select('saleId')
      .where('paymentId', '=', paymentId)
      .where('disputeStatus', 'is not', null)
      .execute(),
  );
  for (const { saleId } of sales) {
    await context.database.runAsSystem(async (transaction) => {
      let sale = await lockSale(transaction, saleId);
      const salePayments = await listSalePayments(transaction, sale);
      for (const salePayment of salePayments) {
        if (salePayment.appealBeneficiary && salePayment.disputeStatus === 'won')
          await settleAppeal(context, transaction, sale, salePayment);
      }
      const unresolved = salePayments.filter(hasUnresolvedDispute);
      for (const salePayment of unresolved) {
        if (salePayment.disputeStatus === 'lost')
          sale = await applyLostDispute(context, transaction, sale, salePayment);
      }
      const disputed = unresolved.some(({ disputeStatus }) => disputeStatus === 'open');
      if (disputed !== sale.disputed) await setSaleDisputed(context, transaction, sale, disputed);
    });
  }
}
