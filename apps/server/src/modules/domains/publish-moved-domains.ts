import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import type { Context } from '../../infrastructure/context';
import { BACKGROUND_CALL, type RegistryErrorCode } from '../../interfaces/registry';
import type { Domain } from './domain';
import { lockDomains } from './read-domains';
import { isTransientFailure } from './registry-results';
import { releaseDomains, reserveDomains, type Reservation } from './reservations';

const STATUS_ERROR_CODES = new Set<RegistryErrorCode | undefined>([
  'status_prohibited',
  'transfer_pending',
]);

function createReservation({ id }: Domain): Reservation {
  return { domainId: id, kind: 'change', ownerKey: `move:${id}` };
}

/** Returns false if a later attempt can succeed, as it can after a pending transfer was rejected. */
async function publishDomain({ registry }: Context, domain: Domain): Promise<boolean> {
  const results = [
    await registry.updateNameservers(domain.name, domain.nameservers, BACKGROUND_CALL),
  ];
  if (domain.locked) results.push(await registry.setLock(domain.name, true, BACKGROUND_CALL));
  return !results.some(
    (result) => isTransientFailure(result) || STATUS_ERROR_CODES.has(result.error?.code),
  );
}

/** Sends the nameservers and lock of a new holder's rows to the registry. */
export async function publishMovedDomains(
  context: Context,
  { domainIds }: { domainIds: string[] },
): Promise<void> {
  const { domains, reservedIds } = await context.database.runAsSystem(async (transaction) => {
    const rows = await lockDomains(transaction, domainIds);
    const domains = rows.filter(({ status }) => !isPastStatus(status));
    return {
      domains,
      reservedIds: await reserveDomains(transaction, domains.map(createReservation)),
    };
  });
  const reservedDomains = domains.filter(({ id }) => reservedIds.has(id));
  const results = await Promise.all(
    reservedDomains.map((domain) => publishDomain(context, domain)),
  );
  await context.database.runAsSystem((transaction) =>
    releaseDomains(transaction, reservedDomains.map(createReservation)),
  );

  const publishedCount = results.filter(Boolean).length;
  if (publishedCount < domains.length) {
    throw new Error(
      `Only ${publishedCount} of ${domains.length} moved domains reached the registry`,
    );
  }
}
