import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { DELISTED_FIELDS, LISTING_FIELD_NAMES } from './listing';

const COPIED_FIELD_NAMES = [
  'userId',
  'name',
  'tld',
  'createdAt',
  'updatedAt',
  'viewCount',
  ...LISTING_FIELD_NAMES.filter((name) => !(name in DELISTED_FIELDS)),
];

/** Gives each of the new `domainIds` an inactive copy of the listing of the row that it replaced. */
export async function copyPredecessorListings(
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<void> {
  if (domainIds.length === 0) return;
  const columns = sql.join(COPIED_FIELD_NAMES.map((name) => sql.ref(name)));
  await sql`
    INSERT INTO listings (domain_id, active, ${columns})
    SELECT successor_id, false, ${columns}
    FROM (
      SELECT user_id, predecessor_id AS domain_id, id AS successor_id
      FROM domains WHERE id = ANY(${domainIds}::uuid[])) AS successors
    JOIN listings USING (user_id, domain_id)
  `.execute(transaction);
}
