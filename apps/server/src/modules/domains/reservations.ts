import { sql, type Selectable } from 'kysely';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import type { DomainReservations } from '../../infrastructure/database/schema.generated';
import { matchAnyId } from '../../infrastructure/match-any';

/** `ownerKey` identifies the operation, such as `order-item:<id>`. */
export type Reservation = Omit<Selectable<DomainReservations>, 'userId'>;

/** Returns reservations by domain id. Lock the domains first if the answer must stay true. */
export async function findReservations(
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<Map<string, Reservation>> {
  const reservations = await transaction
    .selectFrom('domainReservations')
    .select(['domainId', 'kind', 'ownerKey'])
    .where('domainId', '=', matchAnyId(domainIds))
    .withPlugin(CACHED_PLAN)
    .execute();
  return new Map(reservations.map((reservation) => [reservation.domainId, reservation]));
}

/**
 * Returns the ids of the domains that their `ownerKey` now holds, including any that it held
 * before. A reservation lasts until it is released or the name leaves the account.
 */
export async function reserveDomains(
  transaction: Transaction,
  reservations: readonly Reservation[],
): Promise<Set<string>> {
  if (reservations.length === 0) return new Set();
  const { rows } = await sql<{ domainId: string }>`
    INSERT INTO domain_reservations AS existing (domain_id, user_id, kind, owner_key)
    SELECT id, user_id, kind, "ownerKey"
    FROM jsonb_to_recordset(${JSON.stringify(reservations)})
      AS source("domainId" uuid, kind text, "ownerKey" text)
    JOIN domains ON id = "domainId"
    ORDER BY id FOR NO KEY UPDATE OF domains
    ON CONFLICT (domain_id) DO UPDATE SET kind = excluded.kind
      WHERE existing.owner_key = excluded.owner_key
    RETURNING domain_id
  `
    .withPlugin(CACHED_PLAN)
    .execute(transaction);
  return new Set(rows.map(({ domainId }) => domainId));
}

/** Returns the ids of the domains that their `ownerKey` still held. */
export async function releaseDomains(
  transaction: Transaction,
  reservations: readonly Omit<Reservation, 'kind'>[],
): Promise<Set<string>> {
  if (reservations.length === 0) return new Set();
  const { rows } = await sql<{ domainId: string }>`
    DELETE FROM domain_reservations
    WHERE (domain_id, owner_key) IN (SELECT * FROM unnest(
      ${reservations.map(({ domainId }) => domainId)}::uuid[],
      ${reservations.map(({ ownerKey }) => ownerKey)}::text[]))
    RETURNING domain_id
  `.execute(transaction);
  return new Set(rows.map(({ domainId }) => domainId));
}
