export const OPEN_TRANSFER_STATUSES = [
  'awaiting_payment',
  'requested',
  'pending_approval',
] as const;

export const TRANSFER_STATUSES = [
  ...OPEN_TRANSFER_STATUSES,
  'completed',
  'rejected',
  'cancelled',
] as const;

export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

/** A transfer in is cancelled after this many days in status `awaiting_payment`. */
export const MAX_UNPAID_DAYS = 30;
