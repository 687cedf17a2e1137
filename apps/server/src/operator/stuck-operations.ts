import type { Context } from '../infrastructure/context';
import { retryFailedRefunds } from '../modules/payments/request-refund';

interface StuckOperation {
  id: string;
  description: string;
  retry(): Promise<unknown>;
}

/** Tasks that failed, and tasks that have polled a provider or waited for more than an hour. */
async function listStuckTasks({ database: { pool } }: Context): Promise<StuckOperation[]> {
  const { rows } = await pool.query<{ id: string; description: string }>(`
    SELECT id::text, format('task %s since %s, %s attempts: %s', task_identifier,
      date_trunc('second', created_at), attempts, coalesce(last_error, 'waiting')) AS description
    FROM graphile_worker.jobs
    WHERE last_error IS NOT NULL OR created_at < now() - interval '1 hour'
    ORDER BY created_at`);
  return rows.map((row) => ({
    ...row,
    retry: () =>
      pool.query('SELECT graphile_worker.reschedule_jobs($1, now(), attempts := 0)', [[row.id]]),
  }));
}

async function listFailedRefunds({ database }: Context): Promise<StuckOperation[]> {
  const refunds = await database.runAsSystem((transaction) =>
    transaction
      .selectFrom('refunds')
      .select(['id', 'paymentId', 'amountMinor'])
      .where('status', '=', 'failed')
      .execute(),
  );
  return refunds.map(({ id, paymentId, amountMinor }) => ({
    id,
    description: `refund of ${amountMinor} minor units of payment ${paymentId} failed`,
    retry: () => database.runAsSystem((transaction) => retryFailedRefunds(transaction, paymentId)),
  }));
}

export async function listStuckOperations(context: Context): Promise<StuckOperation[]> {
  return [...(await listStuckTasks(context)), ...(await listFailedRefunds(context))];
}
