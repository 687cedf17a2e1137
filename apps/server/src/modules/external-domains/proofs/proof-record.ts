import PQueue from 'p-queue';
import type { Context } from '../../../infrastructure/context';
import { hashToken } from '../../../infrastructure/secret-tokens';
import type { Domain } from '../../domains/domain';

const CONCURRENT_QUERY_COUNT = 100;

export interface ProofCheck {
  domain: Domain;
  outcome: 'verified' | 'missing' | 'lookup_failed';
}

/** Returns the account's TXT value. It is public, and hashed so that DNS does not show `userId`. */
export function getProofValue(userId: string): string {
  return `domain-manager-verification=${hashToken(`ownership-proof ${userId}`)}`;
}

/** Looks in public DNS, at the apex of each domain, for the TXT value of its account. */
export function checkProofRecords(context: Context, domains: Domain[]): Promise<ProofCheck[]> {
  async function checkRecord(domain: Domain): Promise<ProofCheck> {
    const values = await context.dnsResolver.resolveTxt(domain.name).catch(() => undefined);
    if (!values) return { domain, outcome: 'lookup_failed' };
    const expectedValue = getProofValue(domain.userId);
    const isPresent = values.some((value) => value.trim() === expectedValue);
    return { domain, outcome: isPresent ? 'verified' : 'missing' };
  }
  const queue = new PQueue({ concurrency: CONCURRENT_QUERY_COUNT });
  return queue.addAll(domains.map((domain) => () => checkRecord(domain)));
}
