import type { Context } from '../../../infrastructure/context';
import { getCheckoutUrl } from '../../inquiries/buyer-links';
import { cancelPayments } from '../../payments/request-payment';
import { startCheckout } from '../../payments/start-checkout';
import { confirmOwnership } from '../external/confirm-ownership';
import { hasFailed, listPayments } from '../payment-attempts';
import { CHECKOUT_LINK_PURPOSE } from '../tasks';
import { getAmountDue, getCheckoutTerms, getPaymentMethod, type Checkout } from './checkout';

/** Opens the gateway's page for a link. Whether the payment wins is decided when it is confirmed. */
export async function startLinkPayment(
  context: Context,
  checkout: Checkout,
): Promise<{ paymentId: string; url: string }> {
  const { link, inquiry, listing } = checkout;
  if (listing.isExternal) await confirmOwnership(context, listing);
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
