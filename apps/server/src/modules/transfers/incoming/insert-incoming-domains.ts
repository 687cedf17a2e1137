import { keyBy, pick } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { writeZones } from '../../dns/write-zones';
import { insertDomains } from '../../domains/insert-domains';
import { findDomains, findDomainsByName } from '../../domains/read-domains';
import { copyPredecessorListings } from '../../listings/copy-predecessor-listings';
import type { Transfer } from '../transfer-rows';

/** What a name that was tracked at its previous registrar keeps. */
const TRACKED_FIELDS = [
  'expiresAt',
  'nameservers',
  'acquiredAt',
  'acquisitionPriceMinor',
  'acquisitionCurrency',
  'externalRenewalsMinor',
] as const;

/** Adds the names to the user's list with their imported zones, and returns domain ids by name. */
export async function insertIncomingDomains(
  context: Context,
  transaction: Transaction,
  userId: string,
  transfers: Transfer[],
): Promise<Map<string, string>> {
  const transferByName = keyBy(transfers, (transfer) => transfer.domainName);
  const listedDomains = await findDomainsByName(transaction, userId, Object.keys(transferByName));
  const trackedByName = keyBy(
    listedDomains.filter(({ leftAt }) => !leftAt),
    (domain) => domain.name,
  );
  const insertedDomains = await insertDomains(
    context,
    transaction,
    transfers.map(({ domainName, renewalPriceMinor }) => {
      const tracked = trackedByName[domainName];
      return {
        ...(tracked && pick(tracked, TRACKED_FIELDS)),
        userId,
        name: domainName,
        status: 'transfer_in',
        locked: false,
        renewalPriceMinor,
      };
    }),
  );
  const domains = await findDomains(
    transaction,
    insertedDomains.map(({ id }) => id),
  );
  const successorIds = domains.filter(({ name }) => name in trackedByName).map(({ id }) => id);
  await copyPredecessorListings(transaction, successorIds);
  await writeZones(
    { context, transaction },
    domains.map((domain) => ({
      domain,
      zone: { origin: domain.name, records: [] },
      change: { removed: [], added: transferByName[domain.name]?.zoneRecords ?? [] },
    })),
  );
  return new Map(domains.map(({ name, id }) => [name, id]));
}
