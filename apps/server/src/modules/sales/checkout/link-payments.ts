import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { getCheckoutUrl } from '../../inquiries/buyer-links';
import type { Payment } from '../../payments/payment-rows';
import { cancelPayments } from '../../payments/request-payment';
import { startCheckout } from '../../payments/start-checkout';
import { CHECKOUT_LINK_PURPOSE } from '../tasks';
import { getAmountDue, getCheckoutTerms, getPaymentMethod, type Checkout } from './checkout';

/** Returns the newest payment first. Requires the system scope. */
export function listPayments(
  transaction: Transaction,
  purpose: string,
  referenceId: string,
): Promise<Payment[]> {
  return transaction
    .selectFrom('payments')
    .selectAll()
    .where('purpose', '=', purpose)
    .where('referenceId', '=', referenceId)
    .orderBy('createdAt', 'desc')
    .$castTo<Payment>()
    .execute();
}

export function hasFailed({ status }: Payment): boolean {
  return status === 'declined' || status === 'voided';
}

/** Whether the money is authorized or captured, and we have not decided to give it back. */
export function isConfirmed({ status, cancelRequested }: Payment): boolean {
  return !cancelRequested && (status === 'authorized' || status === 'succeeded');
}

/** Opens the gateway's page for a link. Whether the payment wins is decided when it is confirmed. */
export function startLinkPayment(
  context: Context,
  checkout: Checkout,
): Promise<{ paymentId: string; url: string }> {
  const { link, inquiry } = checkout;
  const amountMinor = getAmountDue(getCheckoutTerms(checkout));
  const checkoutUrl = getCheckoutUrl(context, link);
  const method = getPaymentMethod(context, amountMinor);
  return startCheckout(context, {
    purpose: CHECKOUT_LINK_PURPOSE,
    referenceId: link.id,
    amountMinor,
    currency: inquiry.currency,
    description: link.leaseMonthCount
      ? `${inquiry.name}, payment 1 of ${link.leaseMonthCount}`
      : inquiry.name,
    method,
    buyerEmail: inquiry.buyerEmail,
    saveCard: link.leaseMonthCount !== null && method === 'card',
    successUrl: `${checkoutUrl}/return`,
    cancelUrl: checkoutUrl,
  });
}

/** The handler of `cancelLinkPaymentsTask`. */
export function cancelLinkPayments(
  context: Context,
  { checkoutLinkId }: { checkoutLinkId: string },
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    for (const payment of await listPayments(transaction, CHECKOUT_LINK_PURPOSE, checkoutLinkId)) {
      const sale = await transaction
        .selectFrom('sales')
        .select('id')
        .where('paymentId', '=', payment.id)
        .executeTakeFirst();
      if (!sale && !hasFailed(payment)) await cancelPayments(context, transaction, [payment.id]);
    }
  });
}

/** Gives back a payment whose row in this module was deleted, unless a sale had earned it. */
export async function cancelOrphanedPayment(
  context: Context,
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  const earning = await transaction
    .selectFrom('ledgerEntries')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('creditAccount', 'in', ['seller_payable', 'marketplace_fees'])
    .executeTakeFirst();
  if (!earning) await cancelPayments(context, transaction, [paymentId]);
}
