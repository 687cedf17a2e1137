import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { enqueueMail } from '../../../infrastructure/mail/outbox';
import { lockDomains } from '../../domains/read-domains';
import { lockInquiry } from '../../inquiries/inquiry-rows';
import { getPayment, type Payment } from '../../payments/payment-rows';
import { cancelPayments, requestCapture } from '../../payments/request-payment';
import type { Sale } from '../sale-rows';
import { cancelSale, confirmSale, getAvailability, startSale } from '../start-sale';
import { deliverSaleTask, settleLinkPaymentTask, type PaymentPayload } from '../tasks';
import { findCheckout, findCheckoutRestriction, type Checkout } from './checkout';
import { cancelOrphanedPayment, hasFailed, isConfirmed } from '../payment-attempts';

const BUSY_RETRY_DELAY_MS = 2000;

/** The domain's lock puts competing payments in order, and the inquiry's excludes a revocation. */
async function lockCheckout(transaction: Transaction, id: string): Promise<Checkout | undefined> {
  const checkout = await findCheckout(transaction, { id });
  if (!checkout) return undefined;
  await lockDomains(transaction, [checkout.listing.domainId]);
  await lockInquiry(transaction, checkout.inquiry.id);
  return findCheckout(transaction, { id });
}

/** Returns the sale if `payment` wins the name. Otherwise the payment waits or is given back. */
async function startSaleIfAvailable(
  context: Context,
  transaction: Transaction,
  checkout: Checkout,
  { id: paymentId }: Payment,
): Promise<Sale | undefined> {
  const { link, inquiry, listing } = checkout;
  const restriction = await findCheckoutRestriction(context, transaction, checkout);
  const availability = await getAvailability(transaction, listing.domainId);
  if (restriction || availability === 'leaving') {
    await cancelPayments(context, transaction, [paymentId]);
    await enqueueMail(context, transaction, {
      to: inquiry.buyerEmail,
      subject: `Your payment for ${toDisplayName(inquiry.name)} was cancelled`,
      paragraphs: [
        restriction?.message ?? 'This name is no longer for sale.',
        'You pay nothing: a hold on your card is released, and money that reached us is refunded in full.',
      ],
    });
    return undefined;
  }
  if (availability === 'busy') {
    // If the other payment's capture fails, this one can still win.
    await settleLinkPaymentTask.enqueue(
      transaction,
      { paymentId },
      { key: `settle-link-payment:${paymentId}`, delayMs: BUSY_RETRY_DELAY_MS },
    );
    return undefined;
  }
  return startSale(context, transaction, inquiry, {
    domainId: listing.domainId,
    priceMinor: link.amountMinor,
    leaseMonthCount: link.leaseMonthCount,
    checkoutLinkId: link.id,
    paymentId,
  });
}

/** Runs whenever a payment of a checkout link changes status. Only the winner is captured. */
export function settleLinkPayment(context: Context, { paymentId }: PaymentPayload): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const checkout = await lockCheckout(
      transaction,
      (await getPayment(transaction, paymentId)).referenceId,
    );
    // The link was deleted with the seller's account.
    if (!checkout) return cancelOrphanedPayment(context, transaction, paymentId);

    const payment = await getPayment(transaction, paymentId);
    const sale =
      (await transaction
        .selectFrom('sales')
        .selectAll()
        .where('paymentId', '=', paymentId)
        .executeTakeFirst()) ??
      (isConfirmed(payment)
        ? await startSaleIfAvailable(context, transaction, checkout, payment)
        : undefined);
    if (sale?.status !== 'pending') return;

    if (hasFailed(payment)) return cancelSale(context, transaction, sale);
    if (payment.status !== 'succeeded') return requestCapture(transaction, paymentId);
    await confirmSale(context, transaction, sale);
    await deliverSaleTask.enqueue(transaction, { saleId: sale.id });
  });
}
