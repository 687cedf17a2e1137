import {
  PAST_DOMAIN_STATUSES,
  type DomainStatus,
  type PastDomainStatus,
} from '@domain-manager/core/domains/domain-status';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { defineExtensionPoint } from '../../infrastructure/extensions';
import type { Domain } from './domain';

const NEXT_STATUSES: Record<DomainStatus, readonly DomainStatus[]> = {
  pending: ['active', 'released'],
  transfer_in: ['active', 'expired', ...PAST_DOMAIN_STATUSES],
  active: ['transfer_in', 'leased', 'expired', 'redemption', ...PAST_DOMAIN_STATUSES],
  leased: ['active', 'expired', 'redemption', ...PAST_DOMAIN_STATUSES],
  expired: ['active', 'leased', 'transfer_in', 'redemption', ...PAST_DOMAIN_STATUSES],
  redemption: ['active', 'leased', 'expired', ...PAST_DOMAIN_STATUSES],
  sold: [],
  transferred_out: [],
  released: [],
};

export function assertStatusTransition(domain: Domain, status: DomainStatus): void {
  if (status !== domain.status && !NEXT_STATUSES[domain.status].includes(status)) {
    throw new Error(`Domain ${domain.id} cannot go from status "${domain.status}" to "${status}"`);
  }
}

export interface DomainTransition {
  /** The row before the transition. */
  domain: Domain;
  /** With `expired`, `frozen` and `suspended`, the name stays in the account. */
  reason: 'expired' | 'frozen' | 'suspended' | PastDomainStatus;
  hasLeft: boolean;
  /** The next holder's row, if the name moved to another of our accounts. */
  successor?: Domain;
  /** True if `successor` takes over the DNS records, nameservers and forwarding. */
  keepSettings?: boolean;
}

/** A hook runs in the transaction of the transitions, after the rows were written. */
export const domainTransitionHooks =
  defineExtensionPoint<
    (context: Context, transaction: Transaction, transitions: DomainTransition[]) => Promise<void>
  >();

export async function runTransitionHooks(
  context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  if (transitions.length === 0) return;
  for (const runHook of context.getExtensions(domainTransitionHooks)) {
    await runHook(context, transaction, transitions);
  }
}
