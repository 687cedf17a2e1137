import { declineSchema, replySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { api } from '@/api/client';
import type { ItemType } from '@/features/item-actions/item-action';
import type { InquirySummary } from './inquiry-queries';

const OPTIONAL_MESSAGE = { label: 'Message (optional)', schema: declineSchema };

type StatusPredicate = (inquiry: Pick<InquirySummary, 'status'>) => boolean;

// In status `checkout_sent`, a counter or a decline would revoke the link of an agreed sale.
const isCounterable: StatusPredicate = ({ status }) => status === 'new' || status === 'replied';
const isDeclinable: StatusPredicate = ({ status }) =>
  isCounterable({ status }) || status === 'countered';

/** A buyer can accept a counter or raise the offer between the confirmation and this request. */
async function assertUnchanged(
  { id, offerMinor }: InquirySummary,
  appliesTo: StatusPredicate,
): Promise<void> {
  const thread = await api.get('/v1/inquiries/{id}', { params: { path: { id } } });
  if (!appliesTo(thread) || thread.offerMinor !== offerMinor)
    throw new Error("It changed after you selected it. Open it to see what's new.");
}

async function declineInquiry(inquiry: InquirySummary, message: string): Promise<void> {
  await assertUnchanged(inquiry, isDeclinable);
  await api.post('/v1/inquiries/{id}/decline', {
    params: { path: { id: inquiry.id } },
    body: { message },
  });
}

async function counterWithAskingPrice(inquiry: InquirySummary, message: string): Promise<void> {
  const { id, name, offerMinor, currency } = inquiry;
  const listing = await api.get('/v1/domains/{name}/listing', { params: { path: { name } } });
  if (listing.priceMinor === null || listing.currency !== currency) {
    throw new Error(`It has no asking price in ${currency}.`);
  }
  if (listing.purchasableAt) throw new Error('Its price is unusually low and on hold.');
  if (offerMinor >= listing.priceMinor)
    throw new Error('The offer already meets your asking price.');
  await assertUnchanged(inquiry, isCounterable);
  await api.post('/v1/inquiries/{id}/counters', {
    params: { path: { id } },
    body: { amountMinor: listing.priceMinor, message },
  });
}

export const INQUIRY_ITEM_TYPE: ItemType<InquirySummary> = {
  singular: 'inquiry',
  plural: 'inquiries',
  invalidates: [['inquiries']],
  describeItem: ({ name, offerMinor, currency, buyerEmail }) => ({
    name,
    message: `${formatAskingPrice(offerMinor, currency)} from ${buyerEmail}`,
  }),
  actions: [
    {
      label: 'Mark as read',
      description: 'The buyers are not told.',
      appliesTo: ({ unread }) => unread,
      run: ({ id }) => api.post('/v1/inquiries/{id}/read', { params: { path: { id } } }),
    },
    {
      label: 'Reply',
      description: 'Each buyer gets this message separately.',
      message: { label: 'Message', schema: replySchema },
      appliesTo: () => true,
      run: ({ id }, message) =>
        api.post('/v1/inquiries/{id}/messages', { params: { path: { id } }, body: { message } }),
    },
    {
      label: 'Counter with asking price',
      description:
        "Each buyer gets a counter at that name's asking price, and can accept and pay it.",
      message: OPTIONAL_MESSAGE,
      appliesTo: isCounterable,
      run: counterWithAskingPrice,
    },
    {
      label: 'Decline',
      description: 'We tell each buyer, who can still make a better offer.',
      destructive: true,
      message: OPTIONAL_MESSAGE,
      appliesTo: isDeclinable,
      run: declineInquiry,
    },
  ],
};
