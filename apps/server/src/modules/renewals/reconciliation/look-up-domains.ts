import type { Context } from '../../../infrastructure/context';
import {
  BACKGROUND_CALL,
  type DomainInfo,
  type RegistryResult,
} from '../../../interfaces/registry';
import type { Domain } from '../../domains/domain';

export interface Lookup {
  domain: Domain;
  result: RegistryResult<{ domain: DomainInfo }>;
}

/**
 * A locked, unexpired name cannot leave a registrar. More missing ones than this mean that the
 * credentials belong to another provider account, and removing names is irreversible.
 */
const MAX_UNEXPECTED_DEPARTURE_COUNT = 5;

export function lookUpDomains(context: Context, domains: readonly Domain[]): Promise<Lookup[]> {
  return Promise.all(
    domains.map(async (domain) => ({
      domain,
      result: await context.registry.getDomainInfo(domain.name, BACKGROUND_CALL),
    })),
  );
}

export function isMissing({ result }: Lookup): boolean {
  return result.error?.code === 'not_found' || result.error?.code === 'not_sponsored';
}

/** Returns locked, active domains of any account that have the same extensions, and so provider. */
function sampleOtherDomains(context: Context, domains: Domain[]): Promise<Domain[]> {
  const ids = domains.map(({ id }) => id);
  const tlds = domains.map(({ tld }) => tld);
  return context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('domains')
      .selectAll()
      .where((builder) => builder.and({ registrar: null, status: 'active', locked: true }))
      .where('tld', 'in', tlds)
      .where('id', 'not in', ids)
      .limit(MAX_UNEXPECTED_DEPARTURE_COUNT + 1)
      .execute(),
  );
}

/**
 * Returns false, and reports an error, if the missing domains among `lookups` indicate wrong
 * credentials. A batch in which the registry found no name is checked against other domains, because
 * a small account has too few to tell.
 */
export async function verifyDepartures(context: Context, lookups: Lookup[]): Promise<boolean> {
  const missingDomains = lookups.filter(isMissing).map(({ domain }) => domain);
  if (missingDomains.length === 0) return true;
  const sampleLookups = lookups.some(({ result }) => result.ok)
    ? []
    : await lookUpDomains(context, await sampleOtherDomains(context, missingDomains));
  const unexpectedCount = [...lookups, ...(sampleLookups.every(isMissing) ? sampleLookups : [])]
    .filter(isMissing)
    .filter(({ domain }) => domain.locked && domain.status === 'active').length;
  if (unexpectedCount <= MAX_UNEXPECTED_DEPARTURE_COUNT) return true;

  const message = `The registry lacks ${unexpectedCount} locked, active domains, so none was removed. Check the provider's credentials.`;
  context.reportError(new Error(message), { module: 'renewals' });
  return false;
}
