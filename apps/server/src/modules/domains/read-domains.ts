import { sql, type RawBuilder } from 'kysely';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { matchAny, matchAnyId } from '../../infrastructure/match-any';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import type { Domain, DomainQuery } from './domain';
import { fetchDomains } from './fetch-domains';

/** Starts a query over the rows of a user's list, past records included. */
export function selectListedDomains(
  transaction: Transaction,
  userId: string | RawBuilder<string>,
): DomainQuery {
  return transaction
    .selectFrom('domains')
    .where('domains.userId', '=', userId)
    .where(sql<boolean>`NOT domains.hidden`);
}

export function selectDomainsByName(
  transaction: Transaction,
  userId: string,
  names: readonly string[],
): DomainQuery {
  return selectListedDomains(transaction, hideFromPlanner(userId)).where(
    'name',
    '=',
    matchAny(names),
  );
}

export function findDomainsByName(
  transaction: Transaction,
  userId: string,
  names: readonly string[],
): Promise<Domain[]> {
  return fetchDomains(transaction, selectDomainsByName(transaction, userId, names));
}

/** Throws 404 unless the user's list has the name. The result can be a past record. */
export async function getDomain(
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<Domain> {
  const [domain] = await fetchDomains(
    transaction,
    selectListedDomains(transaction, hideFromPlanner(userId))
      .where('name', '=', name)
      .withPlugin(CACHED_PLAN),
  );
  if (!domain) throw createNotFoundError('domain');
  return domain;
}

function selectDomainsById(transaction: Transaction, ids: readonly string[]): DomainQuery {
  return transaction.selectFrom('domains').where('id', '=', matchAnyId(ids));
}

export function findDomains(transaction: Transaction, ids: readonly string[]): Promise<Domain[]> {
  return fetchDomains(transaction, selectDomainsById(transaction, ids));
}

/** Reads rows and locks them until the transaction ends, in one order to avoid deadlocks. */
export function lockDomains(transaction: Transaction, ids: readonly string[]): Promise<Domain[]> {
  return fetchDomains(
    transaction,
    selectDomainsById(transaction, ids).orderBy('id').forNoKeyUpdate().withPlugin(CACHED_PLAN),
  );
}
