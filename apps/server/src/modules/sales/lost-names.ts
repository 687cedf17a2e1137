import { compact } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ESCROW_USER_ID } from '../../infrastructure/escrow-user';
import type { Domain } from '../domains/domain';
import type { DomainTransition } from '../domains/domain-transitions';
import { findDomains } from '../domains/read-domains';
import type { Sale } from './sale-rows';

/** Whether the buyer could neither move the name nor get its auth code at `time`. */
function isHeldForBuyer({ userId, transferHoldUntil }: Domain, time: Date): boolean {
  return userId === ESCROW_USER_ID || (transferHoldUntil !== null && transferHoldUntil > time);
}

/** Whether the registry took the name of a delivered sale away before its buyer could move it. */
export async function hasLostName(transaction: Transaction, sale: Sale): Promise<boolean> {
  if (sale.status === 'terminated') return true;
  const [domain] = await findDomains(transaction, compact([sale.deliveredDomainId]));
  return domain?.leftAt != null && isHeldForBuyer(domain, domain.leftAt);
}

/** A transition hook that tells the operator of each such name. A lease is terminated instead. */
export async function reportLostNames(
  context: Context,
  _transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  const now = context.clock.now();
  for (const { domain, hasLeft, successor } of transitions) {
    if (!hasLeft || successor || domain.underLease || !isHeldForBuyer(domain, now)) continue;
    const message = `The registry no longer holds ${domain.name} for its buyer. Run refund-sale.`;
    context.reportError(new Error(message), { domainId: domain.id });
  }
}
