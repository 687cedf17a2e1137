export const PAYOUT_STATUSES = [
  'scheduled',
  'awaiting_account',
  'frozen',
  'sending',
  'paid',
  'reversed',
] as const;

export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const PAYOUT_STATUS_LABELS: Record<PayoutStatus, string> = {
  scheduled: 'Scheduled',
  awaiting_account: 'Needs payout details',
  frozen: 'Frozen',
  sending: 'Sending',
  paid: 'Paid out',
  reversed: 'Reversed',
};
