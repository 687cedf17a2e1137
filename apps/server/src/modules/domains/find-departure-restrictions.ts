import { uniq } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { formatUtcDate, formatUtcTime } from '../../infrastructure/format-utc';
import { matchAny } from '../../infrastructure/match-any';
import type { Domain } from './domain';
import { getOwnershipRestriction, getRegistrarRestriction, type Refusal } from './restrictions';

/** The registrar lock stops only a transfer to another registrar, not a sale or a push. */
type Destination = 'registrar' | 'account';

/** The hold follows a purchase by card. */
export function getHoldRestriction(domain: Domain, now: Date): Refusal | undefined {
  if (!domain.transferHoldUntil || domain.transferHoldUntil <= now) return undefined;
  const message = `This name can't leave your account until ${formatUtcDate(domain.transferHoldUntil)}.`;
  return { code: 'transfer_hold', message };
}

function getDomainRestriction(
  domain: Domain,
  destination: Destination,
  now: Date,
): Refusal | undefined {
  const restriction =
    getOwnershipRestriction(domain) ??
    getRegistrarRestriction(domain, ['active', 'expired']) ??
    getHoldRestriction(domain, now);
  if (restriction) return restriction;
  if (destination === 'registrar' && domain.locked) {
    return { code: 'domain_locked', message: 'This name is locked. Unlock it first.' };
  }
  return undefined;
}

/** Returns, by user id, why no name may leave that account now. */
export async function findAccountRestrictions(
  context: Context,
  transaction: Transaction,
  userIds: readonly string[],
): Promise<Map<string, Refusal>> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'transferHoldUntil', 'suspendedAt'])
    .where('id', '=', matchAny(uniq(userIds)))
    .execute();
  const refusalByUserId = new Map<string, Refusal>();
  for (const { id, transferHoldUntil, suspendedAt } of users) {
    if (suspendedAt) {
      refusalByUserId.set(id, { code: 'account_suspended', message: 'This account is suspended.' });
    } else if (transferHoldUntil && transferHoldUntil > context.clock.now()) {
      const message = `After an account recovery, names can't leave until ${formatUtcTime(transferHoldUntil)}.`;
      refusalByUserId.set(id, { code: 'transfer_hold', message });
    }
  }
  return refusalByUserId;
}

/** Returns, by domain id, why each name may not leave its account. The others may. */
export async function findDepartureRestrictions(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
  destination: Destination,
): Promise<Map<string, Refusal>> {
  const now = context.clock.now();
  const refusalByUserId = await findAccountRestrictions(
    context,
    transaction,
    domains.map(({ userId }) => userId),
  );
  const refusalById = new Map<string, Refusal>();
  for (const domain of domains) {
    const refusal =
      getDomainRestriction(domain, destination, now) ?? refusalByUserId.get(domain.userId);
    if (refusal) refusalById.set(domain.id, refusal);
  }
  return refusalById;
}
