import { getAutomaticResponse } from '@domain-manager/core/inquiries/automatic-response';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { isPayableAmount } from './checkout-links';
import { listMessages, type Inquiry } from './inquiry-rows';
import { findSaleRestriction, type Listing } from './listing-rows';
import { sendCheckout, sendCounter } from './seller-responses';

/** Applies the listing's rules to the latest offer of the locked `inquiry`. */
export async function respondAutomatically(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  listing: Listing,
): Promise<void> {
  // Once a price is agreed, a lower offer must not replace it.
  if (inquiry.status === 'checkout_sent' || inquiry.currency !== listing.currency) return;
  const messages = await listMessages(transaction, inquiry);
  const negotiation = {
    offerMinor: inquiry.offerMinor,
    offerCount: messages.filter(({ kind }) => kind === 'offer').length,
    hasCounter: messages.some(({ kind }) => kind === 'counter'),
    hasManualResponse: messages.some(({ sender, automatic }) => sender === 'seller' && !automatic),
  };
  const response = getAutomaticResponse(listing, negotiation, context.clock.now());
  if (!response || !isPayableAmount(context, response.amountMinor)) return;
  if (await findSaleRestriction(context, transaction, listing)) return;

  const sendProposal = response.action === 'accept' ? sendCheckout : sendCounter;
  await sendProposal(context, transaction, inquiry, {
    amountMinor: response.amountMinor,
    message: '',
    automatic: true,
  });
}
