import type { Context } from '../../infrastructure/context';
import { findDomains } from '../domains/read-domains';
import { isTransientFailure } from '../domains/registry-results';
import type { Availability } from './start-sale';

/**
 * Asks the registry whether an unlocked name has left or is leaving for another registrar, which our
 * tables show only after the next poll or reconciliation. Call it outside a transaction.
 */
export async function fetchRegistryAvailability(
  { database, registry }: Context,
  domainId: string,
): Promise<Availability> {
  const [domain] = await database.runAsSystem((transaction) =>
    findDomains(transaction, [domainId]),
  );
  if (!domain || domain.locked || domain.registrar !== null) return 'free';
  const result = await registry.getDomainInfo(domain.name);
  if (isTransientFailure(result)) return 'busy';
  return result.ok && !result.domain.transferPending ? 'free' : 'leaving';
}
