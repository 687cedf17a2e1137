export const SALE_STATUSES = [
  'pending',
  'paid',
  'leasing',
  'completed',
  'cancelled',
  'refunded',
  'charged_back',
  'defaulted',
  'terminated',
] as const;

export type SaleStatus = (typeof SALE_STATUSES)[number];

/**
 * `pending` reserves the name until the payment is captured. `paid` awaits delivery. `terminated`
 * is a lease whose name the registry has removed.
 */
export const SALE_TRANSITIONS: Record<SaleStatus, readonly SaleStatus[]> = {
  pending: ['paid', 'cancelled'],
  paid: ['completed', 'leasing', 'cancelled', 'refunded', 'charged_back'],
  leasing: ['completed', 'defaulted', 'terminated', 'refunded', 'charged_back'],
  completed: ['refunded', 'charged_back'],
  cancelled: [],
  refunded: [],
  charged_back: [],
  defaulted: [],
  terminated: ['refunded'],
};

export const SALE_STATUS_LABELS: Record<SaleStatus, string> = {
  pending: 'Confirming payment',
  paid: 'Delivering',
  leasing: 'Leasing',
  completed: 'Sold',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
  charged_back: 'Dispute lost',
  defaulted: 'Lease ended',
  terminated: 'Name removed',
};

/** Whether the name has moved to the buyer, or awaits the buyer's claim. */
export function isDelivered(status: SaleStatus): boolean {
  return status === 'completed' || status === 'leasing';
}

/** In these statuses no payment was kept, so neither side is shown the sale. */
export const UNCONFIRMED_SALE_STATUSES = ['pending', 'cancelled'] as const;
