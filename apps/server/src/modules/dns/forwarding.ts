import type { Forwarding } from '@domain-manager/core/dns/forwarding';
import { getWebDomainName } from '@domain-manager/core/dns/web-records';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain } from '../domains/domain';

/** Browsers give up after 20 redirects. */
const MAX_CHAIN_LENGTH = 20;

export function getForwarding({
  forwardingUrl: url,
  forwardingType: type,
  forwardingKeepsPath: keepsPath,
}: Pick<Domain, 'forwardingUrl' | 'forwardingType' | 'forwardingKeepsPath'>): Forwarding | null {
  return url !== null && type !== null ? { url, type, keepsPath } : null;
}

/**
 * Returns the names that a visit to `url` passes through, following the forwards that the
 * transaction's scope can see. Forwarding one of them to `url` makes a loop.
 */
export async function readForwardingChain(
  transaction: Transaction,
  url: string,
): Promise<Set<string>> {
  const names = new Set<string>();
  let nextUrl: string | null | undefined = url;
  while (nextUrl && names.size < MAX_CHAIN_LENGTH) {
    const name = getWebDomainName(new URL(nextUrl).hostname);
    if (names.has(name)) break;
    names.add(name);
    const domain = await transaction
      .selectFrom('servedDomains')
      .select('forwardingUrl')
      .where('name', '=', name)
      .executeTakeFirst();
    nextUrl = domain?.forwardingUrl;
  }
  return names;
}
