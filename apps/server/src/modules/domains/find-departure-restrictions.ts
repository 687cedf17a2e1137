import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain } from './domain';
import { formatUtcDate } from './format-utc-date';
import { getOwnershipRestriction, getRegistrarRestriction, type Refusal } from './restrictions';

/** The registrar lock stops only a transfer to another registrar, not a sale or a push. */
type Destination = 'registrar' | 'account';

function getDomainRestriction(
  domain: Domain,
  destination: Destination,
  now: Date,
): Refusal | undefined {
  const restriction =
    getOwnershipRestriction(domain) ?? getRegistrarRestriction(domain, ['active', 'expired']);
  if (restriction) return restriction;
  if (domain.transferHoldUntil && domain.transferHoldUntil > now) {
    const message = `This name can't leave your account until ${formatUtcDate(domain.transferHoldUntil)}.`;
    return { code: 'transfer_hold', message };
  }
  if (destination === 'registrar' && domain.locked) {
    return { code: 'domain_locked', message: 'This name is locked. Unlock it first.' };
  }
  return undefined;
}

/** Returns, by domain id, why each name may not leave its account. The others may. */
export async function findDepartureRestrictions(
  context: Context,
  _transaction: Transaction,
  domains: readonly Domain[],
  destination: Destination,
): Promise<Map<string, Refusal>> {
  const now = context.clock.now();
  const refusalById = new Map<string, Refusal>();
  for (const domain of domains) {
    const refusal = getDomainRestriction(domain, destination, now);
    if (refusal) refusalById.set(domain.id, refusal);
  }
  return refusalById;
}
