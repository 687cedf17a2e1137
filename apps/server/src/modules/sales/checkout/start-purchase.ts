import type { Context } from '../../../infrastructure/context';
import { throwIfRefused } from '../../domains/refusal-problems';
import { requirePayableAmount, createCheckoutLink } from '../../inquiries/checkout-links';
import { createInquiry } from '../../inquiries/create-inquiry';
import { getActiveListing } from '../../inquiries/listing-rows';
import { consumePurchaseLimits } from '../../inquiries/rate-limits';
import { findTermsRestriction, type Checkout, type PurchaseTerms } from './checkout';

interface PurchaseRequest {
  name: string;
  email: string;
  /** The client's IP address. */
  address: string;
  /** What the buyer was shown. */
  terms: PurchaseTerms;
}

/** Creates the inquiry and the checkout link for "Buy now" or "Start lease". It sends no mail. */
export async function startPurchase(context: Context, request: PurchaseRequest): Promise<Checkout> {
  const { priceMinor, currency, leaseMonthCount } = request.terms;
  await consumePurchaseLimits(context, request);
  return context.database.runAsSystem(async (transaction) => {
    const listing = await getActiveListing(transaction, request.name);
    throwIfRefused(await findTermsRestriction(context, transaction, listing, request.terms));
    requirePayableAmount(context, Math.floor(priceMinor / (leaseMonthCount ?? 1)), currency);
    const inquiry = await createInquiry(context, transaction, listing, {
      kind: leaseMonthCount ? 'lease' : 'buy_now',
      buyerEmail: request.email,
      offerMinor: priceMinor,
    });
    const link = await createCheckoutLink(
      context,
      transaction,
      inquiry,
      { amountMinor: priceMinor, leaseMonthCount, followsListing: true },
      { sender: 'buyer' },
    );
    return { link, inquiry, listing };
  });
}
