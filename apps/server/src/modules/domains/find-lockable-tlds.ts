import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { findTlds } from '../tlds/read-tlds';
import type { Domain } from './domain';

/** Returns the extensions of `domains` that have a registrar lock which their provider can set. */
export async function findLockableTlds(
  { registry }: Context,
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<Set<string>> {
  const tlds = await findTlds(
    transaction,
    domains.map(({ tld }) => tld),
  );
  const lockableTlds = [...tlds.values()].filter(
    ({ code, supportsLock }) => supportsLock && registry.getCapabilities(code).supportsLock,
  );
  return new Set(lockableTlds.map(({ code }) => code));
}
