import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain } from '../../domains/domain';
import { findDepartureRestrictions } from '../../domains/find-departure-restrictions';
import { findDomainsByName, lockDomains } from '../../domains/read-domains';
import { lockPayment } from '../../payments/payment-rows';
import { cancelPayments } from '../../payments/request-payment';
import { deliverSale } from '../deliver-sale';
import { addThreadNotice, notifyBuyer, notifySeller } from '../sale-messages';
import { lockSale, updateSale, type Sale } from '../sale-rows';
import { getAvailability, releaseSaleReservation } from '../start-sale';
import type { SalePayload } from '../tasks';
import { offsetLostDispute } from './undelivered-disputes';

const ENDING_MESSAGES = {
  refunded: "The name wasn't delivered in time, so the payment is being refunded in full.",
  charged_back: "The buyer's bank reversed the payment before the name was delivered.",
};

async function endSale(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  status: keyof typeof ENDING_MESSAGES,
): Promise<void> {
  await releaseSaleReservation(transaction, sale);
  await updateSale(transaction, sale, { status });
  const title = `The sale of ${toDisplayName(sale.name)} was cancelled`;
  const body = ENDING_MESSAGES[status];
  await addThreadNotice(context, transaction, sale, 'expire', body);
  await notifyBuyer(context, transaction, sale, { title, body });
  await notifySeller(context, transaction, sale, {
    title,
    body: `${body} The name stays yours, also if you transfer it in later.`,
  });
}

/** `domain` is the seller's current row for the name: a transfer in replaces the tracked row. */
async function getDeliveryState(
  context: Context,
  transaction: Transaction,
  domain: Domain,
): Promise<'ready' | 'in_progress' | 'unavailable'> {
  if (domain.status === 'transfer_in') return 'in_progress';
  const restrictions = await findDepartureRestrictions(context, transaction, [domain], 'account');
  const availability = await getAvailability(transaction, domain.id);
  if (restrictions.size > 0 || availability === 'leaving') return 'unavailable';
  return availability === 'busy' ? 'in_progress' : 'ready';
}

/** Delivers a name that has arrived. Refunds an overdue sale, unless its transfer is pending. */
export function settleExternalSale(context: Context, { saleId }: SalePayload): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const sale = await lockSale(transaction, saleId);
    if (sale.status !== 'paid' || !sale.deliveryDueAt) return;
    const rows = await findDomainsByName(transaction, sale.userId, [sale.name]);
    const [domain] = await lockDomains(
      transaction,
      rows.map(({ id }) => id),
    );
    // The lock delays an appeal until its task can find the `charged_back` sale. The lock order is
    // that of `deliverSale`: sale, domain, payment.
    const payment = await lockPayment(transaction, sale.paymentId);
    if (payment.disputeStatus === 'lost') {
      await offsetLostDispute(context, transaction, sale, payment);
      return endSale(context, transaction, sale, 'charged_back');
    }

    const state = domain && (await getDeliveryState(context, transaction, domain));
    if (domain && state === 'ready') {
      await releaseSaleReservation(transaction, sale);
      const arrivedSale = await updateSale(transaction, sale, { domainId: domain.id });
      return deliverSale(context, transaction, arrivedSale);
    }

    const isOverdue = state !== 'in_progress' && sale.deliveryDueAt <= context.clock.now();
    // The gateway refuses to refund a payment while it is disputed.
    if (!isOverdue || payment.disputeStatus === 'open') return;
    await cancelPayments(context, transaction, [payment.id]);
    await endSale(context, transaction, sale, 'refunded');
  });
}
