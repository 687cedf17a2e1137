import { partition, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import { defineExtensionPoint } from '../../infrastructure/extensions';
import { writeZones, type ZoneWrite } from '../dns/write-zones';
import type { ChangeScope } from '../domains/changes/domain-action';
import { LISTING_FIELD_NAMES, type StoredListing } from './listing';

/** A hook runs in the transaction that deactivates the listings, in the seller's or the system scope. */
export const delistingHooks =
  defineExtensionPoint<
    (context: Context, transaction: Transaction, event: { listingIds: string[] }) => Promise<void>
  >();

export interface ListingWrite extends ZoneWrite {
  previous: StoredListing;
  listing: StoredListing;
}

type WriteScope = Pick<ChangeScope, 'context' | 'transaction'>;
type FieldName = keyof StoredListing;

const WRITTEN_FIELD_NAMES: FieldName[] = [...LISTING_FIELD_NAMES, 'purchasableAt'];

function createRelation(writes: ListingWrite[], fieldNames: FieldName[]): RawBuilder<unknown> {
  const columns = fieldNames.map((fieldName) => [snakeCase(fieldName), fieldName] as const);
  const rows = writes.map(({ domain, listing }) => {
    const row: Record<string, unknown> = listing.id
      ? { id: listing.id }
      : { user_id: domain.userId, domain_id: domain.id, name: domain.name, tld: domain.tld };
    for (const [column, fieldName] of columns) row[column] = listing[fieldName];
    return row;
  });
  return sql`jsonb_populate_recordset(NULL::listings, ${JSON.stringify(rows)}) AS source`;
}

async function insertListings(
  { context, transaction }: WriteScope,
  writes: ListingWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  const now = context.clock.now();
  const columns = sql`user_id, domain_id, name, tld, ${sql.join(WRITTEN_FIELD_NAMES.map((name) => sql.ref(name)))}`;
  await sql`
    INSERT INTO listings (created_at, updated_at, ${columns})
    SELECT ${now}, ${now}, ${columns} FROM ${createRelation(writes, WRITTEN_FIELD_NAMES)}
  `.execute(transaction);
}

async function updateListings(
  { context, transaction }: WriteScope,
  writes: ListingWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  const changedNames = WRITTEN_FIELD_NAMES.filter((name) =>
    writes.some(({ previous, listing }) => previous[name] !== listing[name]),
  );
  const assignments = changedNames.map(
    (name) => sql`${sql.ref(name)} = ${sql.ref(`source.${name}`)}`,
  );
  await sql`
    UPDATE listings SET ${sql.join([sql`updated_at = ${context.clock.now()}`, ...assignments])}
    FROM ${createRelation(writes, changedNames)} WHERE listings.id = source.id
  `
    .withPlugin(CACHED_PLAN)
    .execute(transaction);
}

/** Writes listings, their DNS records and their copy on the domain, in a constant number of statements. */
export async function writeListings(scope: WriteScope, writes: ListingWrite[]): Promise<void> {
  const { context, transaction } = scope;
  const [inserts, updates] = partition(writes, ({ listing }) => listing.id === null);
  const zoneWrites = writes.map(
    ({ domain, zone, change, listing: { active, priceMinor, currency } }) => {
      const domainFields = active
        ? { forSale: true, priceMinor, currency }
        : { forSale: false, priceMinor: null, currency: null };
      return { domain, zone, change, domainFields };
    },
  );
  await Promise.all([
    insertListings(scope, inserts),
    updateListings(scope, updates),
    writeZones(scope, zoneWrites),
  ]);

  const listingIds = updates
    .filter(({ previous, listing }) => previous.active && !listing.active)
    .flatMap(({ listing }) => listing.id ?? []);
  if (listingIds.length === 0) return;
  for (const runHook of context.getExtensions(delistingHooks))
    await runHook(context, transaction, { listingIds });
}
