import type { Forwarding } from '@domain-manager/core/dns/forwarding';
import { getWebDomainName } from '@domain-manager/core/dns/web-records';
import type { Transaction } from '../../infrastructure/database/database';
import { matchAny } from '../../infrastructure/match-any';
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

/** Maps a domain name to its forwarding URL, or to null if it has none. */
export type ForwardingGraph = Map<string, string | null>;

function getTargetName(url: string): string {
  return getWebDomainName(new URL(url).hostname);
}

/**
 * Reads the forwards that are reachable from `urls` and visible in the transaction's scope, with
 * one statement per hop.
 */
export async function readForwardingGraph(
  transaction: Transaction,
  urls: readonly string[],
): Promise<ForwardingGraph> {
  const graph: ForwardingGraph = new Map();
  let nextUrls = urls;
  for (let hopCount = 0; hopCount < MAX_CHAIN_LENGTH; hopCount++) {
    const names = [...new Set(nextUrls.map(getTargetName))].filter((name) => !graph.has(name));
    if (names.length === 0) break;
    const domains = await transaction
      .selectFrom('servedDomains')
      .select(['name', 'forwardingUrl'])
      .where('name', '=', matchAny(names))
      .$narrowType<{ name: string }>()
      .execute();
    for (const name of names) graph.set(name, null);
    for (const { name, forwardingUrl } of domains) graph.set(name, forwardingUrl);
    nextUrls = domains.flatMap(({ forwardingUrl }) => forwardingUrl ?? []);
  }
  return graph;
}

/** Returns the names that a visit to `url` passes through. Forwarding one to `url` makes a loop. */
export function getForwardingChain(graph: ForwardingGraph, url: string): Set<string> {
  const names = new Set<string>();
  let nextUrl: string | null | undefined = url;
  while (nextUrl && names.size < MAX_CHAIN_LENGTH) {
    const name = getTargetName(nextUrl);
    if (names.has(name)) break;
    names.add(name);
    nextUrl = graph.get(name);
  }
  return names;
}

export async function readForwardingChain(
  transaction: Transaction,
  url: string,
): Promise<Set<string>> {
  return getForwardingChain(await readForwardingGraph(transaction, [url]), url);
}
