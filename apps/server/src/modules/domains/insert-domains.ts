import { splitName, toUnicodeName } from '@domain-manager/core/names/display-name';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import type { Domain, DomainFields } from './domain';
import { getDefaultNameservers } from './our-nameservers';
import { recordHistory } from './record-history';
import { createRecordSets } from './write-domain-fields';

export type NewDomain = Pick<Domain, 'userId' | 'name' | 'status'> & Partial<DomainFields>;

type InsertedDomain = Pick<Domain, 'id' | 'userId' | 'name' | 'status'>;

function getListKey({ userId, name }: Pick<Domain, 'userId' | 'name'>): string {
  return `${userId} ${name}`;
}

/** Hides the past records, and the rows tracked at other registrars, that `domains` replace. */
async function hidePredecessors(
  transaction: Transaction,
  domains: readonly NewDomain[],
): Promise<Map<string, Domain>> {
  const keys = domains.map((domain) => pick(domain, ['userId', 'name', 'registrar']));
  const { rows } = await sql<Domain>`
    UPDATE domains
    SET hidden = true, status = CASE WHEN left_at IS NULL THEN 'transferred_out' ELSE status END
    FROM jsonb_to_recordset(${JSON.stringify(keys)}) AS source("userId" uuid, name text, registrar text)
    WHERE user_id = source."userId" AND domains.name = source.name AND NOT hidden
      AND (left_at IS NOT NULL OR (domains.registrar IS NOT NULL AND source.registrar IS NULL))
    RETURNING domains.*
  `.execute(transaction);
  return new Map(rows.map((row) => [getListKey(row), row]));
}

export async function restorePredecessors(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    UPDATE domains
    SET hidden = false, status = CASE WHEN left_at IS NULL THEN 'active' ELSE status END
    WHERE id = ANY(${ids})
  `.execute(transaction);
}

/**
 * Adds names to accounts and identifies the new rows. It omits a name that already has a holder or is
 * already in that account. Defaults: locked, auto-renewing and, for a name held here, our nameservers.
 */
export async function insertDomains(
  context: Context,
  transaction: Transaction,
  domains: readonly NewDomain[],
): Promise<InsertedDomain[]> {
  if (domains.length === 0) return [];
  const updatedAt = context.clock.now();
  const predecessors = await hidePredecessors(transaction, domains);
  const records = domains.map((domain) => {
    const predecessor = predecessors.get(getListKey(domain));
    const isHeldHere = !domain.registrar && domain.status !== 'transfer_in';
    return {
      ...(predecessor && pick(predecessor, ['groupId', 'portfolioId', 'notes'])),
      underLease: domain.status === 'leased',
      ...domain,
      nameservers: domain.nameservers ?? (isHeldHere ? getDefaultNameservers(context) : []),
      predecessorId: predecessor?.id,
      tld: splitName(domain.name).tld,
      unicodeName: toUnicodeName(domain.name),
      updatedAt,
    };
  });

  let inserted: InsertedDomain[] = [];
  for (const { fields, relation } of createRecordSets(records)) {
    const columns = sql.join(fields.map((field) => sql.ref(field)));
    const { rows } = await sql<InsertedDomain>`
      INSERT INTO domains (${columns}) SELECT ${columns} FROM ${relation}
      ON CONFLICT DO NOTHING RETURNING id, user_id, name, status
    `.execute(transaction);
    inserted = inserted.concat(rows);
  }

  for (const domain of inserted) predecessors.delete(getListKey(domain));
  await restorePredecessors(
    transaction,
    [...predecessors.values()].map(({ id }) => id),
  );
  await recordHistory(
    { context, transaction, actor: 'system' },
    inserted.map(({ userId, id, status }) => ({
      userId,
      domainId: id,
      action: 'status',
      before: null,
      after: status,
    })),
  );
  await publishUserEvent(
    transaction,
    inserted.map(({ userId }) => userId),
    { type: 'domains' },
  );
  return inserted;
}
