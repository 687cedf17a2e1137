import { getComparableCost } from '@domain-manager/core/reports/domain-cost';
import type { InquiryStatus } from '@domain-manager/core/inquiries/inquiry-status';
import { UNCONFIRMED_SALE_STATUSES } from '@domain-manager/core/sales/sale-status';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { readLifetimeCosts } from '../domains/domain-costs';
import { getCheckoutUrl } from './buyer-links';
import { findOpenLink, type CheckoutLink } from './checkout-links';
import { getInquiry, listMessages, type Inquiry } from './inquiry-rows';
import { findSaleRestriction, getListing } from './listing-rows';
import type { CheckoutLinkView, InquirySummary, InquiryThread } from './response-schemas';
import { marketSettings } from './settings';

const MAX_OTHER_OFFER_COUNT = 50;

export function listInquiries(
  transaction: Transaction,
  userId: string,
  { status, name, ...page }: PageQuery & { status?: InquiryStatus; name?: string },
): Promise<Page<InquirySummary>> {
  const query = transaction
    .selectFrom('inquiries')
    .select(['id', 'listingId', 'name', 'kind', 'status', 'unread', 'buyerEmail'])
    .select(['offerMinor', 'currency', 'createdAt', 'updatedAt'])
    .select(
      sql<string | null>`(
        SELECT left(body, 140) FROM inquiry_messages
        WHERE user_id = inquiries.user_id AND inquiry_id = inquiries.id AND body <> ''
        ORDER BY id DESC LIMIT 1)`.as('preview'),
    )
    .where((builder) => builder.and({ userId, status, name }))
    .orderBy('updatedAt', 'desc')
    .orderBy('id');
  return fetchPage(transaction, query, page);
}

export function formatCheckoutLink(context: Context, link: CheckoutLink): CheckoutLinkView {
  return { ...link, url: getCheckoutUrl(context, link), paid: link.status === 'paid' };
}

function listOtherOffers(
  transaction: Transaction,
  inquiry: Inquiry,
): Promise<InquiryThread['otherOffers']> {
  return transaction
    .selectFrom('inquiries')
    .select(['id', 'buyerEmail', 'offerMinor', 'currency', 'status', 'createdAt'])
    .where('userId', '=', inquiry.userId)
    .where('name', '=', inquiry.name)
    .where('kind', '=', 'offer')
    .where('id', '<>', inquiry.id)
    .orderBy('createdAt', 'desc')
    .limit(MAX_OTHER_OFFER_COUNT)
    .execute();
}

/** Returns the seller's view of a thread. Requires the seller's scope. */
export async function getInquiryThread(
  context: Context,
  transaction: Transaction,
  inquiryId: string,
): Promise<InquiryThread> {
  const inquiry = await getInquiry(transaction, inquiryId);
  const listing = await getListing(transaction, inquiry.listingId);
  const messages = await listMessages(transaction, inquiry);
  const link = await findOpenLink(transaction, inquiryId);
  const restriction = await findSaleRestriction(context, transaction, listing);
  const costsById = await readLifetimeCosts(transaction, [listing.domainId]);
  const sale = await transaction
    .selectFrom('sales')
    .select('id')
    .where('inquiryId', '=', inquiryId)
    .where('status', 'not in', UNCONFIRMED_SALE_STATUSES)
    .executeTakeFirst();
  const { feePolicy, checkoutLinkDays } = context.getSettings(marketSettings);
  return {
    ...inquiry,
    listing,
    messages: messages.map((message) => ({ ...message, from: message.sender })),
    checkoutLink: link ? formatCheckoutLink(context, link) : null,
    otherOffers: await listOtherOffers(transaction, inquiry),
    saleRestriction: restriction?.message ?? null,
    saleId: sale?.id ?? null,
    costMinor: getComparableCost(costsById.get(listing.domainId) ?? [], inquiry.currency),
    feePolicy,
    checkoutLinkDays,
  };
}
