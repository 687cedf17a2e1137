import { isPriceOnHold } from '@domain-manager/core/inquiries/automatic-response';
import type { PriceProposal } from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { formatUtcTime } from '../../infrastructure/format-utc';
import { ProblemError } from '../../infrastructure/http/problem';
import { throwIfRefused } from '../domains/refusal-problems';
import { applyInquiryEvent, type InquiryChange } from './apply-inquiry-event';
import { getCheckoutUrl } from './buyer-links';
import {
  requirePayableAmount,
  createCheckoutLink,
  getProposalExpiry,
  revokeOpenLink,
  type CheckoutLink,
} from './checkout-links';
import type { Inquiry } from './inquiry-rows';
import { findSaleRestriction, getListing } from './listing-rows';
import { mailBuyer, type BuyerMail } from './mail-buyer';

// Each function takes a locked inquiry.

type Proposal = PriceProposal & { automatic?: boolean };

async function requireSellableListing(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
): Promise<void> {
  const listing = await getListing(transaction, inquiry.listingId);
  throwIfRefused(await findSaleRestriction(context, transaction, listing));
}

/** Records `change`, which replaces any open checkout link, and mails the buyer. */
async function supersedeCheckout(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { mail, ...change }: InquiryChange & { mail: BuyerMail },
): Promise<void> {
  await applyInquiryEvent(context, transaction, inquiry, change);
  await revokeOpenLink(transaction, inquiry.id);
  await mailBuyer(context, transaction, inquiry, mail);
}

export async function sendReply(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { message }: { message: string },
): Promise<void> {
  await applyInquiryEvent(context, transaction, inquiry, {
    event: 'seller_message',
    message: { sender: 'seller', body: message },
  });
  await mailBuyer(context, transaction, inquiry, {
    subject: `The seller of ${toDisplayName(inquiry.name)} replied`,
    paragraphs: [message],
  });
}

export async function sendCounter(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { amountMinor, message, automatic }: Proposal,
): Promise<void> {
  await requireSellableListing(context, transaction, inquiry);
  requirePayableAmount(context, amountMinor, inquiry.currency);
  const counterExpiresAt = getProposalExpiry(context);
  const price = formatAskingPrice(amountMinor, inquiry.currency);
  await supersedeCheckout(context, transaction, inquiry, {
    event: 'counter',
    message: {
      sender: 'seller',
      kind: 'counter',
      body: message,
      priceMinor: amountMinor,
      automatic,
    },
    fields: { counterMinor: amountMinor, counterExpiresAt },
    mail: {
      subject: `The seller of ${toDisplayName(inquiry.name)} countered with ${price}`,
      paragraphs: [
        message,
        `You can accept ${price} until ${formatUtcTime(counterExpiresAt)}, or make another offer.`,
      ],
    },
  });
}

export async function counterWithAskingPrice(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { message }: { message: string },
): Promise<void> {
  const listing = await getListing(transaction, inquiry.listingId);
  const amountMinor = listing.priceMinor;
  if (amountMinor === null || listing.currency !== inquiry.currency)
    throw new ProblemError(
      409,
      'no_asking_price',
      `It has no asking price in ${inquiry.currency}.`,
    );
  if (isPriceOnHold(listing, context.clock.now()))
    throw new ProblemError(409, 'price_on_hold', 'Its price is unusually low and on hold.');
  if (inquiry.offerMinor >= amountMinor)
    throw new ProblemError(409, 'asking_price_met', 'The offer already meets your asking price.');
  await sendCounter(context, transaction, inquiry, { amountMinor, message });
}

export async function sendCheckout(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { amountMinor, message, automatic }: Proposal,
): Promise<CheckoutLink> {
  await requireSellableListing(context, transaction, inquiry);
  const link = await createCheckoutLink(
    context,
    transaction,
    inquiry,
    { amountMinor },
    { sender: 'seller', body: message, automatic },
  );
  const name = toDisplayName(inquiry.name);
  const price = formatAskingPrice(amountMinor, inquiry.currency);
  await mailBuyer(context, transaction, inquiry, {
    subject:
      amountMinor === inquiry.offerMinor
        ? `Your offer of ${price} for ${name} was accepted`
        : `Buy ${name} for ${price}`,
    paragraphs: [
      message,
      `Pay by ${formatUtcTime(link.expiresAt)}. The name stays for sale until someone has paid.`,
    ],
    action: { label: 'Go to checkout', url: getCheckoutUrl(context, link) },
  });
  return link;
}

export async function revokeCheckout(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
): Promise<void> {
  await supersedeCheckout(context, transaction, inquiry, {
    event: 'revoke_checkout',
    message: { sender: 'system', body: 'The seller withdrew the checkout link.' },
    mail: {
      subject: `The checkout for ${toDisplayName(inquiry.name)} was withdrawn`,
      paragraphs: ["The seller withdrew the checkout link, so it can't be paid any more."],
    },
  });
}

export async function declineOffer(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { message }: { message: string },
): Promise<void> {
  await supersedeCheckout(context, transaction, inquiry, {
    event: 'decline',
    message: { sender: 'seller', kind: 'decline', body: message },
    mail: {
      subject: `Your offer for ${toDisplayName(inquiry.name)} was declined`,
      paragraphs: [message, 'You can make another offer while the name is for sale.'],
    },
  });
}
