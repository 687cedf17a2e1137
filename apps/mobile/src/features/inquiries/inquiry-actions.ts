import { declineSchema, replySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { api } from '@/api/client';
import {
  BATCH_TIMEOUT_MS,
  type ItemAction,
  type ItemType,
} from '@/features/item-actions/item-action';
import type { InquirySummary } from './inquiry-queries';

const OPTIONAL_MESSAGE = { label: 'Message (optional)', schema: declineSchema };

type StatusPredicate = (inquiry: Pick<InquirySummary, 'status'>) => boolean;

// In status `checkout_sent`, a counter or a decline would revoke the link of an agreed sale.
const isCounterable: StatusPredicate = ({ status }) => status === 'new' || status === 'replied';
const isDeclinable: StatusPredicate = ({ status }) =>
  isCounterable({ status }) || status === 'countered';

function createBatchRunner(
  action: 'mark_read' | 'reply' | 'counter_with_asking_price' | 'decline',
): ItemAction<InquirySummary>['runBatch'] {
  return (inquiries, message) => {
    const items = inquiries.map(({ id, offerMinor, status }) => ({
      id,
      expected: { offerMinor, status },
    }));
    return api.post('/v1/inquiries/batch', {
      body: { action, items, message },
      timeoutMs: BATCH_TIMEOUT_MS,
    });
  };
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
      runBatch: createBatchRunner('mark_read'),
    },
    {
      label: 'Reply',
      description: 'Each buyer gets this message separately.',
      message: { label: 'Message', schema: replySchema },
      appliesTo: () => true,
      runBatch: createBatchRunner('reply'),
    },
    {
      label: 'Counter with asking price',
      description:
        "Each buyer gets a counter at that name's asking price, and can accept and pay it.",
      message: OPTIONAL_MESSAGE,
      appliesTo: isCounterable,
      runBatch: createBatchRunner('counter_with_asking_price'),
    },
    {
      label: 'Decline',
      description: 'We tell each buyer, who can still make a better offer.',
      destructive: true,
      message: OPTIONAL_MESSAGE,
      appliesTo: isDeclinable,
      runBatch: createBatchRunner('decline'),
    },
  ],
};
