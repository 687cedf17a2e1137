/** Statuses of a name that is in the account. */
export const CURRENT_DOMAIN_STATUSES = [
  'pending',
  'active',
  'transfer_in',
  'leased',
  'expired',
  'redemption',
] as const;

/** Statuses in which the registry accepts a renewal or a change. */
export const RENEWABLE_DOMAIN_STATUSES = ['active', 'leased', 'expired'] as const;

/** Statuses in which the registry has the name under its current registrar. */
export const REGISTERED_DOMAIN_STATUSES = [...RENEWABLE_DOMAIN_STATUSES, 'redemption'] as const;

/** Statuses of the record that remains after a name has left. Lists omit these by default. */
export const PAST_DOMAIN_STATUSES = ['sold', 'transferred_out', 'released'] as const;

export const DOMAIN_STATUSES = [...CURRENT_DOMAIN_STATUSES, ...PAST_DOMAIN_STATUSES] as const;

export type DomainStatus = (typeof DOMAIN_STATUSES)[number];
export type PastDomainStatus = (typeof PAST_DOMAIN_STATUSES)[number];

export const DOMAIN_STATUS_LABELS: Record<DomainStatus, string> = {
  pending: 'Pending',
  active: 'Active',
  transfer_in: 'Transfer in',
  leased: 'Leased',
  expired: 'Expired',
  redemption: 'Redemption',
  sold: 'Sold',
  transferred_out: 'Transferred out',
  released: 'Released',
};

export function isPastStatus(status: DomainStatus): status is PastDomainStatus {
  return PAST_DOMAIN_STATUSES.some((pastStatus) => pastStatus === status);
}
