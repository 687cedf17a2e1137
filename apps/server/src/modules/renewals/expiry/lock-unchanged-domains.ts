import { keyBy } from 'es-toolkit';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain } from '../../domains/domain';
import { lockDomains } from '../../domains/read-domains';
import type { RenewalCycle } from '../renewal-cycles';

/** Locks the cycles' domains, and omits those whose status or expiry has changed since. */
export async function lockUnchangedDomains(
  transaction: Transaction,
  cycles: readonly RenewalCycle[],
): Promise<Domain[]> {
  const cycleById = keyBy(cycles, (cycle) => cycle.domainId);
  return (await lockDomains(transaction, Object.keys(cycleById))).filter(
    ({ id, status, expiresAt }) =>
      status === cycleById[id]?.status &&
      expiresAt?.getTime() === cycleById[id].expiresAt.getTime(),
  );
}
