import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import type { Domain, DomainUpdate } from './domain';
import {
  assertStatusTransition,
  runTransitionHooks,
  type DomainTransition,
} from './domain-transitions';
import { lockDomains } from './read-domains';
import { HISTORY_FIELDS, recordHistory, type HistoryEntry } from './record-history';
import { writeDomainFields } from './write-domain-fields';

const PAST_RECORD_FIELDS = {
  autoRenew: false,
  forSale: false,
  priceMinor: null,
  currency: null,
  contactId: null,
  underLease: false,
};

/** Adds the fields that a new status implies. */
function completeUpdate(domain: Domain, update: DomainUpdate, now: Date): DomainUpdate {
  const { status } = update;
  if (status === undefined || status === domain.status) return update;
  assertStatusTransition(domain, status);
  if (isPastStatus(status)) return { ...PAST_RECORD_FIELDS, leftAt: now, ...update };
  if (status === 'leased') return { ...update, underLease: true };
  if (status !== 'active') return update;
  return (update.underLease ?? domain.underLease) ? { ...update, status: 'leased' } : update;
}

function findTransitions(domain: Domain, update: DomainUpdate): DomainTransition[] {
  const status = update.status === domain.status ? undefined : update.status;
  if (status && isPastStatus(status)) return [{ domain, reason: status, hasLeft: true }];
  if (status === 'expired' || status === 'redemption') {
    return [{ domain, reason: 'expired', hasLeft: false }];
  }
  return (['suspended', 'frozen'] as const)
    .filter((flag) => update[flag] && !domain[flag])
    .map((reason) => ({ domain, reason, hasLeft: false }));
}

function createHistoryEntries(domain: Domain, update: DomainUpdate): HistoryEntry[] {
  return HISTORY_FIELDS.filter(
    (field) => update[field] !== undefined && !isEqual(update[field], domain[field]),
  ).map((field) => ({
    userId: domain.userId,
    domainId: domain.id,
    action: field,
    before: domain[field],
    after: update[field],
  }));
}

/** Does the work of `updateDomains`, but returns the transitions instead of running their hooks. */
export async function applyDomainUpdates(
  context: Context,
  transaction: Transaction,
  updates: readonly DomainUpdate[],
): Promise<DomainTransition[]> {
  if (updates.length === 0) return [];
  const now = context.clock.now();
  const updateById = new Map(updates.map((update) => [update.id, update]));
  const domains = await lockDomains(transaction, [...updateById.keys()]);
  const pairs = domains.map((domain) => ({
    domain,
    update: completeUpdate(domain, { ...updateById.get(domain.id), id: domain.id }, now),
  }));

  const scope = { context, transaction, actor: 'system' } as const;
  await writeDomainFields(
    scope,
    pairs.map(({ update }) => update),
  );
  await recordHistory(
    scope,
    pairs.flatMap(({ domain, update }) => createHistoryEntries(domain, update)),
  );
  await publishUserEvent(
    transaction,
    domains.map(({ userId }) => userId),
    { type: 'domains' },
  );

  const transitions = pairs.flatMap(({ domain, update }) => findTransitions(domain, update));
  const leftIds = transitions.filter(({ hasLeft }) => hasLeft).map(({ domain }) => domain.id);
  if (leftIds.length > 0) {
    await sql`DELETE FROM domain_reservations WHERE domain_id = ANY(${leftIds})`.execute(
      transaction,
    );
  }
  return transitions;
}

/**
 * Changes domains on behalf of the system: checks status transitions, records history, tells the
 * app and runs the transition hooks. It calls no registry and ignores reservations.
 * Only `underLease: false` ends a lease; without it, status `active` is stored as `leased`.
 */
export async function updateDomains(
  context: Context,
  transaction: Transaction,
  updates: readonly DomainUpdate[],
): Promise<void> {
  const transitions = await applyDomainUpdates(context, transaction, updates);
  await runTransitionHooks(context, transaction, transitions);
}
