import { findNameViolations } from './find-name-violations';
import { findPaymentViolations } from './find-payment-violations';

/** Lists work that has started and not reached a final state. */
export async function findUnfinishedWork({ queryRows, context }) {
  const rows = await queryRows(`
    SELECT 'order ' || id AS description FROM orders WHERE status = 'pending'
    UNION ALL SELECT 'item ' || name FROM order_items WHERE status = 'pending'
    UNION ALL SELECT status || ' payment ' || id FROM payments WHERE status NOT IN ('succeeded', 'declined', 'voided')
    UNION ALL SELECT status || ' refund ' || id FROM refunds WHERE status <> 'succeeded'
    UNION ALL SELECT 'payout ' || id FROM payouts WHERE status = 'requested'
    UNION ALL SELECT 'payout for ' || name FROM sale_payments AS earning JOIN sales ON sales.id = sale_id
      WHERE earning.status = 'held' AND NOT disputed
    UNION ALL SELECT status || ' transfer of ' || domain_name FROM transfers WHERE status IN ('requested', 'pending_approval')
    UNION ALL SELECT status || ' sale of ' || name FROM sales WHERE status IN ('pending', 'paid')
    UNION ALL SELECT status || ' bulk job ' || id FROM bulk_jobs
      WHERE status <> 'finished' OR succeeded_count + failed_count <> total_count
    UNION ALL SELECT kind || ' reservation ' || owner_key FROM domain_reservations
    UNION ALL SELECT 'mail ' || id FROM outgoing_mail`);
  // A schedule can have started a moment ago.
  const { rows: tasks } = await context.database.pool.query(`
    SELECT format('task %s, locked by %L, last error %L', task_identifier, locked_by, last_error) AS description
    FROM graphile_worker.jobs
    WHERE (locked_at IS NULL AND attempts > 0) OR coalesce(locked_at, run_at) < now() - interval '30 seconds'`);
  return [...rows, ...tasks].map(({ description }) => `unfinished ${description}`);
}

/** Every acknowledged request left one row, however often the client repeated it. */
async function findRequestViolations({ queryRows }, { orderIds, jobIds }) {
  const rows = await queryRows(
    `SELECT id, stored.id IS NULL AS is_missing
     FROM (SELECT id FROM orders WHERE source = 'cart' UNION ALL SELECT id FROM bulk_jobs) AS stored
     FULL JOIN unnest($1::uuid[]) AS acknowledged (id) USING (id)
     WHERE stored.id IS NULL OR acknowledged.id IS NULL`,
    [[...orderIds, ...jobIds]],
  );
  return rows.map(
    ({ id, isMissing }) =>
      `order or job ${id} is ${isMissing ? 'acknowledged but not stored' : 'stored but not acknowledged'}`,
  );
}

/** Compares our tables with the providers' own records, and returns one line per difference. */
export async function findViolations(cluster, accounts, acknowledged) {
  const { rows: disputes } = await cluster.context.database.pool.query(
    `SELECT data FROM fakes.gateway_objects WHERE type = 'dispute'`,
  );
  const disputeStatusByRef = new Map(disputes.map(({ data }) => [data.paymentRef, data.status]));
  const lostDisputes = disputes.map(({ data }) => data).filter(({ status }) => status === 'lost');
  return [
    ...(await findUnfinishedWork(cluster)),
    ...(await findNameViolations(cluster, accounts, disputeStatusByRef)),
    ...(await findPaymentViolations(cluster, lostDisputes)),
    ...(await findRequestViolations(cluster, acknowledged)),
  ];
}
