import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { findDepartureRestrictions } from '../domains/find-departure-restrictions';
import { lockDomains } from '../domains/read-domains';
import { marketSettings } from '../inquiries/settings';
import { getPayment } from '../payments/payment-rows';
import { sendClaimLink } from './claim-links';
import { awaitTransfer } from './external/await-transfer';
import { fetchRegistryAvailability } from './fetch-registry-availability';
import { createInstallments } from './leases/installments';
import { moveToBuyer } from './move-sold-name';
import { addThreadNotice, notifyBuyer, notifySeller } from './sale-messages';
import { calculateCardHoldEnd, recordSalePayment } from './sale-payments';
import { lockSale, updateSale, type Sale } from './sale-rows';
import { cancelSale } from './start-sale';
import type { SalePayload } from './tasks';

async function notifyOfDelivery(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  paidMinor: number,
): Promise<void> {
  const { currency, leaseMonthCount } = sale;
  const name = toDisplayName(sale.name);
  const price = formatAskingPrice(sale.priceMinor, currency);
  const proceeds = formatMoney(sale.priceMinor - sale.feeMinor, currency);
  const { payoutDelayDays } = context.getSettings(marketSettings);
  await addThreadNotice(
    context,
    transaction,
    sale,
    'deliver',
    leaseMonthCount ? 'The lease has started.' : 'The sale is complete.',
  );
  await notifySeller(context, transaction, sale, {
    title: leaseMonthCount ? `${name} is leased for ${price}` : `${name} sold for ${price}`,
    body: leaseMonthCount
      ? `You receive ${proceeds} over ${leaseMonthCount} monthly payments.`
      : `You receive ${proceeds}, paid out in ${payoutDelayDays} days.`,
  });
  await notifyBuyer(context, transaction, sale, {
    title: `Your receipt for ${name}`,
    body: `We received your payment of ${formatMoney(paidMinor, currency)} for ${sale.name}. Keep this e-mail: its link is private to you.`,
  });
}

/** Moves the name of a `paid` sale to its buyer or into escrow, and credits the seller. */
export async function deliverSale(
  context: Context,
  transaction: Transaction,
  paidSale: Sale,
): Promise<void> {
  const payment = await getPayment(transaction, paidSale.paymentId);
  const deliveredSale = await updateSale(transaction, paidSale, {
    status: paidSale.leaseMonthCount ? 'leasing' : 'completed',
    deliveredAt: context.clock.now(),
  });
  const sale = await moveToBuyer(context, transaction, deliveredSale, {
    buyerUserId: paidSale.buyerUserId,
    transferHoldUntil: calculateCardHoldEnd(context, payment.method),
    // Each recorded payment raises it.
    acquisitionPriceMinor: 0,
  });

  const amountMinor = calculateFirstInstallment(sale.priceMinor, sale.leaseMonthCount ?? 1);
  await recordSalePayment(context, transaction, sale, { paymentId: payment.id, amountMinor });
  if (sale.leaseMonthCount)
    await createInstallments(context, transaction, sale, sale.leaseMonthCount);
  await notifyOfDelivery(context, transaction, sale, amountMinor);
  if (!sale.claimedAt) await sendClaimLink(context, transaction, sale);
}

/** The handler of `deliverSaleTask`. A name that can no longer leave its account is refunded. */
export async function deliverOrRefundSale(
  context: Context,
  { saleId }: SalePayload,
): Promise<void> {
  const { runAsSystem } = context.database;
  const { domainId } = await runAsSystem((transaction) => lockSale(transaction, saleId));
  const availability = await fetchRegistryAvailability(context, domainId);
  // The queue retries the task.
  if (availability === 'busy') throw new Error(`getDomainInfo got no answer for sale ${saleId}`);

  return runAsSystem(async (transaction) => {
    const sale = await lockSale(transaction, saleId);
    if (sale.status !== 'paid' || sale.deliveryDueAt) return;
    const domains = await lockDomains(transaction, [sale.domainId]);
    if (domains[0]?.registrar) return awaitTransfer(context, transaction, sale, domains[0]);
    const restrictions = await findDepartureRestrictions(context, transaction, domains, 'account');
    if (restrictions.size === 0 && availability === 'free')
      return deliverSale(context, transaction, sale);

    const body = "The name couldn't be delivered, so the payment is being refunded in full.";
    await cancelSale(context, transaction, sale);
    await addThreadNotice(context, transaction, sale, 'expire', body);
    await notifyBuyer(context, transaction, sale, {
      title: `Your purchase of ${toDisplayName(sale.name)} was cancelled`,
      body,
    });
  });
}
