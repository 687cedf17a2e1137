import { REPLICA_SHARED_FIELDS } from '@domain-manager/core/domains/replica';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';

/**
 * Identifies the cluster, its timeline and its last crash, after which transaction ids can be
 * assigned again. Crash recovery resets the statistics; the postmaster need not restart.
 */
const DATABASE_EPOCH = sql`(
  SELECT left(md5(concat_ws('/', system_identifier, timeline_id, 'domains'::regclass::oid,
    extract(epoch FROM stats_reset))), 12)
  FROM pg_control_system(), pg_control_checkpoint(), pg_stat_bgwriter)`;

/** Returns the cursor's `xmin:xmax:xip,...` snapshot if this database can have produced it. */
async function readCursor(transaction: Transaction, cursor: string): Promise<string | undefined> {
  const [, epoch, snapshot] =
    /^(\w+)\.([1-9]\d{0,14}:\d{1,15}:(?:\d+(?:,\d+)*)?)$/.exec(cursor) ?? [];
  if (snapshot === undefined) return undefined;
  const [xmin = 0, xmax = 0, ...runningIds] = snapshot.split(/[:,]/).filter(Boolean).map(Number);
  const isOrdered = runningIds.every(
    (id, index) => id >= (runningIds[index - 1] ?? xmin) && id < xmax,
  );
  if (xmin > xmax || !isOrdered) return undefined;

  const { rows } = await sql`
    SELECT 1 WHERE ${DATABASE_EPOCH} = ${epoch}
      AND ${String(xmax)}::xid8 <= pg_snapshot_xmax(pg_current_snapshot())
  `.execute(transaction);
  return rows.length > 0 ? snapshot : undefined;
}

/**
 * Returns a ReplicaUpdate as JSON text. A cursor is the MVCC snapshot of the statement that read
 * the rows, so a delta is exactly the rows whose last transaction that snapshot could not see,
 * whatever the order of commits. An unusable cursor gets every row.
 */
export async function readReplica(
  transaction: Transaction,
  userId: string,
  cursor: string | undefined,
): Promise<string> {
  const snapshot = cursor === undefined ? undefined : await readCursor(transaction, cursor);
  const isChanged = snapshot
    ? sql`NOT pg_visible_in_snapshot(change_xid, ${snapshot}::pg_snapshot)
        AND change_xid < (SELECT pg_snapshot_xmax(pg_current_snapshot()))`
    : sql`NOT hidden`;
  const sharedColumns = sql.join(REPLICA_SHARED_FIELDS.map((field) => sql.ref(field)));
  const sharedMembers = REPLICA_SHARED_FIELDS.map(
    (field) => sql`${sql.lit(field)}, ${sql.ref(field)}`,
  );

  const { rows } = await sql<{ body: string }>`
    WITH segments AS (
      SELECT hidden, array_agg(name) AS names, json_build_object(
        ${sql.join(sharedMembers)},
        'names', array_agg(name),
        'expiryTimes', array_agg((date_part('epoch', expires_at) * 1000)::bigint),
        'updateTimes', array_agg((date_part('epoch', updated_at) * 1000)::bigint),
        'pricesMinor', array_agg(price_minor)) AS segment
      FROM domains WHERE user_id = ${userId} AND ${isChanged}
      GROUP BY hidden, ${sharedColumns}
    )
    SELECT json_build_object(
      'cursor', ${DATABASE_EPOCH} || '.' || pg_current_snapshot(),
      'isSnapshot', ${snapshot === undefined}::boolean,
      'segments', ARRAY(SELECT segment FROM segments WHERE NOT hidden),
      'removedNames', ARRAY(
        SELECT removed_name FROM segments, unnest(names) AS removed_name
        WHERE segments.hidden AND NOT EXISTS (
          SELECT FROM domains
          WHERE user_id = ${hideFromPlanner(userId)} AND name = removed_name AND NOT domains.hidden OFFSET 0))
    )::text AS body
  `.execute(transaction);
  return rows.map(({ body }) => body).join('');
}
