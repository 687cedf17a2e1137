import { isEmptyChange } from '@domain-manager/core/dns/plan-zone-change';
import { uniqBy } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { readZones } from '../dns/read-zones';
import { enqueueZonePublications } from '../dns/sync-with-registry';
import type { DomainTransition } from '../domains/domain-transitions';
import { DELISTED_FIELDS, readStoredListings } from './listing';
import { writeListings } from './write-listings';

/** Delists the names that expired, were frozen or suspended, lost their proof or left their account. */
export async function delistDomains(
  context: Context,
  transaction: Transaction,
  transitions: Pick<DomainTransition, 'domain'>[],
): Promise<void> {
  const candidates = uniqBy(
    transitions.map(({ domain }) => domain),
    ({ id }) => id,
  );
  const getListing = await readStoredListings(transaction, candidates);
  const domains = candidates.filter((domain) => getListing(domain).active);
  if (domains.length === 0) return;

  const getZone = await readZones(transaction, domains);
  const writes = domains.map((domain) => {
    const zone = getZone(domain);
    const removed = zone.records.filter(({ managedBy }) => managedBy === 'listing');
    const previous = getListing(domain);
    return {
      domain,
      zone,
      change: { removed, added: [] },
      previous,
      listing: { ...previous, ...DELISTED_FIELDS },
    };
  });
  await writeListings({ context, transaction }, writes);
  await enqueueZonePublications(
    { context, transaction },
    writes.filter(({ change }) => !isEmptyChange(change)).map(({ domain }) => domain),
  );
}
