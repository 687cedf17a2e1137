import { isEqual, keyBy, partition } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain, DomainUpdate } from '../../domains/domain';
import { lockDomains } from '../../domains/read-domains';
import { isTransientFailure } from '../../domains/registry-results';
import { findReservations } from '../../domains/reservations';
import { updateDomains } from '../../domains/update-domains';
import {
  createNotifications,
  type NotificationEvent,
} from '../../notifications/create-notifications';
import { closeTransfersOut } from '../../transfers/outgoing/close-transfers-out';
import { openTransfersOut } from '../../transfers/outgoing/open-transfers-out';
import { createRenewalEvent } from '../create-renewal-event';
import { lapseDomains } from '../expiry/lapse-domains';
import { findDifferences, isDeleted } from './compare-domain';
import { isMissing, lookUpDomains, verifyDepartures, type Lookup } from './look-up-domains';

function isUnchanged(domain: Domain, currentDomain: Domain | undefined): boolean {
  const fields = ['status', 'expiresAt', 'nameservers', 'locked'] as const;
  return fields.every((field) => isEqual(domain[field], currentDomain?.[field]));
}

async function removeMissingDomains(
  context: Context,
  transaction: Transaction,
  lookups: Lookup[],
): Promise<void> {
  const [released, transferred] = partition(
    lookups,
    ({ domain: { status }, result }) =>
      status === 'redemption' || (status === 'expired' && result.error?.code === 'not_found'),
  );
  await lapseDomains(
    context,
    transaction,
    released.map(({ domain }) => domain),
    'released',
  );
  await updateDomains(
    context,
    transaction,
    transferred.map(({ domain }) => ({ id: domain.id, status: 'transferred_out' })),
  );
}

async function correctDomains(
  context: Context,
  transaction: Transaction,
  lookups: Lookup[],
): Promise<void> {
  const updates: DomainUpdate[] = [];
  const events: NotificationEvent[] = [];
  const deletedDomains: Domain[] = [];
  const reasonByName = new Map<string, string>();
  for (const { domain, result } of lookups) {
    if (!result.ok) continue;
    if (!result.domain.transferPending)
      reasonByName.set(domain.name, 'The request is no longer open.');
    if (isDeleted(result.domain)) {
      if (domain.status !== 'redemption') deletedDomains.push(domain);
      continue;
    }
    const differences = findDifferences(context, domain, result.domain);
    if (differences.length === 0) continue;
    updates.push(
      differences.reduce<DomainUpdate>((update, { fields }) => ({ ...update, ...fields }), {
        id: domain.id,
      }),
    );
    events.push(
      createRenewalEvent(domain, {
        title: "We corrected {name} from its registry's records",
        digestTitle: "We corrected {count} names from their registries' records",
        digestLink: '/notifications',
        body: differences.map(({ description }) => description).join(' '),
      }),
    );
  }
  if (updates.length > 0) context.logger.info({ updates }, 'Reconciliation corrected domains');
  await updateDomains(context, transaction, updates);
  await lapseDomains(context, transaction, deletedDomains, 'redemption');
  await closeTransfersOut(context, transaction, 'cancelled', reasonByName);
  await createNotifications(context, transaction, events);
}

/**
 * Corrects a batch of domains from the registry, and opens or closes their transfers out. `domains`
 * must have just been read. Returns the names that were skipped, because the registry did not
 * answer or another operation was changing them.
 */
export async function reconcileDomains(
  context: Context,
  domains: readonly Domain[],
): Promise<string[]> {
  const lookups = await lookUpDomains(context, domains);
  const areDeparturesVerified = await verifyDepartures(context, lookups);
  const skippedLookups = await context.database.runAsSystem(async (transaction) => {
    const ids = domains.map(({ id }) => id);
    const currentById = keyBy(await lockDomains(transaction, ids), ({ id }) => id);
    const reservations = await findReservations(transaction, ids);
    const [usable, skipped] = partition(lookups, (lookup) => {
      const { id } = lookup.domain;
      const kind = reservations.get(id)?.kind;
      const isStable =
        isUnchanged(lookup.domain, currentById[id]) && kind !== 'change' && kind !== 'renewal';
      return isStable && !isTransientFailure(lookup.result);
    });
    if (areDeparturesVerified)
      await removeMissingDomains(context, transaction, usable.filter(isMissing));
    await correctDomains(context, transaction, usable);
    return skipped;
  });
  await openTransfersOut(
    context,
    lookups
      .filter(({ result }) => result.ok && result.domain.transferPending)
      .map(({ domain }) => domain),
  );
  return skippedLookups.map(({ domain }) => domain.name);
}
