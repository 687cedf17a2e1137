import { toDisplayName } from '@domain-manager/core/names/display-name';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import { compact } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { syncFreezes } from '../domains/sync-freezes';
import { applyLostDispute } from './apply-lost-dispute';
import { settleUndeliveredAppeal } from './external/undelivered-disputes';
import { notifyBuyer, notifySeller } from './sale-messages';
import { listSalePayments } from './sale-payments';
import { lockSale, updateSale, type Sale } from './sale-rows';
import { settleAppeal } from './settle-appeal';
import type { PaymentPayload } from './tasks';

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
      .union(
        transaction
          .selectFrom('sales')
          .select('id as saleId')
          .where((builder) => builder.and({ paymentId, status: 'charged_back' })),
      )
      .execute(),
  );
  for (const { saleId } of sales) {
    await context.database.runAsSystem(async (transaction) => {
      let sale = await lockSale(transaction, saleId);
      if (!sale.deliveredAt) return settleUndeliveredAppeal(context, transaction, sale);
      const salePayments = await listSalePayments(transaction, sale);
      for (const salePayment of salePayments) {
        if (salePayment.shortfallMinor > 0)
          sale = await applyLostDispute(context, transaction, sale, salePayment);
        else if (salePayment.appealBeneficiary && salePayment.lostMinor === 0)
          await settleAppeal(context, transaction, sale, salePayment);
      }
      const disputed = salePayments.some(
        ({ status, disputeStatus }) => status !== 'reversed' && disputeStatus === 'open',
      );
      if (disputed !== sale.disputed) await setSaleDisputed(context, transaction, sale, disputed);
    });
  }
}
