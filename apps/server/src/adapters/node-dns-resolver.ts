import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';

import type { DnsResolver } from '../interfaces/dns-resolver';

const QUERY_TIMEOUT_MS = 2000;
const QUERY_ATTEMPT_COUNT = 2;

async function readAnswers<Answer>(query: Promise<Answer[]>): Promise<Answer[]> {
  try {
    return await query;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === NOTFOUND || code === NODATA) return [];
    throw error;
  }
}

/** `servers` holds `address` or `address:port` entries; the default is the system's resolvers. */
export function createNodeDnsResolver(servers?: string[]): DnsResolver {
  const resolver = new Resolver({ timeout: QUERY_TIMEOUT_MS, tries: QUERY_ATTEMPT_COUNT });
  if (servers) resolver.setServers(servers);

  return {
    resolveMx: (name) => readAnswers(resolver.resolveMx(name)),
    async resolveAddresses(name) {
      const queries = [resolver.resolve4(name), resolver.resolve6(name)];
      return (await Promise.all(queries.map(readAnswers))).flat();
    },
    async resolveTxt(name) {
      const records = await readAnswers(resolver.resolveTxt(name));
      return records.map((characterStrings) => characterStrings.join(''));
    },
  };
}
