import { sql, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import { createNotFoundError } from '../../infrastructure/http/problem';
import type { Domain } from './domain';

export type DomainQuery<Row = object> = SelectQueryBuilder<DB, 'domains', Row>;

/** Starts a query over the rows of a user's list, past records included. */
export function selectListedDomains(transaction: Transaction, userId: string): DomainQuery {
  return transaction
    .selectFrom('domains')
    .where('domains.userId', '=', userId)
    .where(sql<boolean>`NOT domains.hidden`);
}

export function findDomainsByName(
  transaction: Transaction,
  userId: string,
  names: readonly string[],
): Promise<Domain[]> {
  return selectListedDomains(transaction, userId)
    .selectAll()
    .where(sql<boolean>`name = ANY(${names}::text[])`)
    .execute();
}

/** Throws 404 unless the user's list has the name. The result can be a past record. */
export async function getDomain(
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<Domain> {
  const [domain] = await findDomainsByName(transaction, userId, [name]);
  if (!domain) throw createNotFoundError('domain');
  return domain;
}

function selectDomainsById(transaction: Transaction, ids: readonly string[]): DomainQuery<Domain> {
  return transaction
    .selectFrom('domains')
    .selectAll()
    .where(sql<boolean>`id = ANY(${ids}::uuid[])`);
}

export function findDomains(transaction: Transaction, ids: readonly string[]): Promise<Domain[]> {
  return selectDomainsById(transaction, ids).execute();
}

/** Reads rows and locks them until the transaction ends, in one order to avoid deadlocks. */
export function lockDomains(transaction: Transaction, ids: readonly string[]): Promise<Domain[]> {
  return selectDomainsById(transaction, ids).orderBy('id').forNoKeyUpdate().execute();
}
