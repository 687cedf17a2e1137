import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import type { Context } from '../../infrastructure/context';
import type { RegistryResult } from '../../interfaces/registry';
import type { Domain } from './domain';
import { lockDomains } from './read-domains';
import { isTransientFailure } from './registry-results';
import { releaseDomains, reserveDomains, type Reservation } from './reservations';

function createReservation({ id }: Domain): Reservation {
  return { domainId: id, kind: 'change', ownerKey: `move:${id}` };
}

async function publishDomain({ registry }: Context, domain: Domain): Promise<RegistryResult[]> {
  const options = { priority: 'background' } as const;
  const results = [await registry.updateNameservers(domain.name, domain.nameservers, options)];
  if (domain.locked) results.push(await registry.setLock(domain.name, true, options));
  return results;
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

  const publishedCount = results.filter((calls) => !calls.some(isTransientFailure)).length;
  if (publishedCount < domains.length) {
    throw new Error(
      `Only ${publishedCount} of ${domains.length} moved domains reached the registry`,
    );
  }
}
