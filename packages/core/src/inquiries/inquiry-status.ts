export const INQUIRY_STATUSES = [
  'new',
  'replied',
  'countered',
  'checkout_sent',
  'paid',
  'completed',
  'declined',
  'expired',
] as const;

export type InquiryStatus = (typeof INQUIRY_STATUSES)[number];

export const INQUIRY_STATUS_LABELS: Record<InquiryStatus, string> = {
  new: 'New',
  replied: 'Replied',
  countered: 'Countered',
  checkout_sent: 'Checkout sent',
  paid: 'Paid',
  completed: 'Completed',
  declined: 'Declined',
  expired: 'Expired',
};

export const OPEN_INQUIRY_STATUSES = ['new', 'replied', 'countered', 'checkout_sent'] as const;

const UNPAID_STATUSES = [...OPEN_INQUIRY_STATUSES, 'declined', 'expired'] as const;

/** A rule without `to` accepts the event and keeps the status. */
interface TransitionRule {
  from: readonly InquiryStatus[];
  to?: InquiryStatus;
}

/** For each event, the first rule whose `from` has the current status applies. */
const INQUIRY_TRANSITIONS = {
  buyer_message: [{ from: ['expired'], to: 'new' }, { from: INQUIRY_STATUSES }],
  buyer_offer: [{ from: ['declined', 'expired'], to: 'new' }, { from: OPEN_INQUIRY_STATUSES }],
  seller_message: [{ from: ['new', 'expired'], to: 'replied' }, { from: INQUIRY_STATUSES }],
  counter: [{ from: UNPAID_STATUSES, to: 'countered' }],
  send_checkout: [{ from: UNPAID_STATUSES, to: 'checkout_sent' }],
  revoke_checkout: [{ from: ['checkout_sent'], to: 'replied' }],
  decline: [{ from: OPEN_INQUIRY_STATUSES, to: 'declined' }],
  expire: [{ from: [...OPEN_INQUIRY_STATUSES, 'paid'], to: 'expired' }],
  pay: [{ from: UNPAID_STATUSES, to: 'paid' }],
  deliver: [{ from: ['paid'], to: 'completed' }],
  add_notice: [{ from: INQUIRY_STATUSES }],
} satisfies Record<string, TransitionRule[]>;

export type InquiryEvent = keyof typeof INQUIRY_TRANSITIONS;

/** Returns null if `event` is not allowed in `status`. */
export function getNextInquiryStatus(
  status: InquiryStatus,
  event: InquiryEvent,
): InquiryStatus | null {
  const rules: TransitionRule[] = INQUIRY_TRANSITIONS[event];
  const rule = rules.find(({ from }) => from.includes(status));
  return rule ? (rule.to ?? status) : null;
}
