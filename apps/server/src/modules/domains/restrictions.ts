import {
  RENEWABLE_DOMAIN_STATUSES,
  type DomainStatus,
} from '@domain-manager/core/domains/domain-status';
import type { Domain } from './domain';

export interface Refusal {
  /** The `code` of the problem document. */
  code: string;
  /** Text for the user. */
  message: string;
}

const STATUS_MESSAGES: Record<DomainStatus, string> = {
  pending: 'This name is still being registered.',
  active: 'This name is active.',
  transfer_in: 'This name is still being transferred in.',
  leased: 'This name is leased until its last payment.',
  expired: 'This name has expired. Renew it first.',
  redemption: 'This name has lapsed. Restore it first.',
  sold: 'This name has been sold.',
  transferred_out: 'This name is no longer in your account.',
  released: 'This name is no longer in your account.',
};

export function getStatusRestriction(
  { status }: Pick<Domain, 'status'>,
  allowedStatuses: readonly DomainStatus[],
): Refusal | undefined {
  if (allowedStatuses.includes(status)) return undefined;
  return { code: 'status_prohibited', message: STATUS_MESSAGES[status] };
}

/** Returns why we cannot act as the registrar of `domain`, if we cannot. */
export function getRegistrarRestriction(
  domain: Pick<Domain, 'status' | 'registrar' | 'suspended'>,
  allowedStatuses: readonly DomainStatus[] = ['active', 'leased'],
): Refusal | undefined {
  if (domain.registrar !== null) {
    const message = `This name is at ${domain.registrar}. Change it there, or transfer it in.`;
    return { code: 'other_registrar', message };
  }
  if (domain.suspended) {
    return { code: 'domain_suspended', message: 'This name is suspended. Contact support.' };
  }
  return getStatusRestriction(domain, allowedStatuses);
}

/** Returns why `domain` cannot be renewed or restored, if it cannot. */
export function getRenewalRestriction(
  kind: 'renew' | 'restore',
  domain: Pick<Domain, 'status' | 'registrar' | 'suspended'>,
): Refusal | undefined {
  if (kind === 'restore') return getRegistrarRestriction(domain, ['redemption']);
  // A suspension must not make a name lapse.
  return getRegistrarRestriction({ ...domain, suspended: false }, RENEWABLE_DOMAIN_STATUSES);
}

/** Returns why the holder may not unlock, sell or pass on `domain`, if they may not. */
export function getOwnershipRestriction(
  domain: Pick<Domain, 'underLease' | 'frozen'>,
): Refusal | undefined {
  if (domain.underLease) return { code: 'domain_leased', message: STATUS_MESSAGES.leased };
  if (!domain.frozen) return undefined;
  return { code: 'domain_frozen', message: 'This name is frozen while its payment is disputed.' };
}
