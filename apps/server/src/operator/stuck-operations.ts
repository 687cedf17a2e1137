import type { Context } from '../infrastructure/context';
import { defineTask } from '../infrastructure/queue/tasks';
import { retryFailedRefunds } from '../modules/payments/request-refund';
import { listOverdueRenewals } from '../modules/sales/custody/list-due-domains';
import { CUSTODY_SCHEDULE_NAME } from '../modules/sales/tasks';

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

async function listUnrenewedNames(context: Context): Promise<StuckOperation[]> {
  const options = { key: CUSTODY_SCHEDULE_NAME, queueName: CUSTODY_SCHEDULE_NAME };
  return (await listOverdueRenewals(context)).map(({ saleId, description }) => ({
    id: saleId,
    description,
    retry: () =>
      context.database.runAsSystem((transaction) =>
        defineTask(CUSTODY_SCHEDULE_NAME).enqueue(transaction, {}, options),
      ),
  }));
}

export async function listStuckOperations(context: Context): Promise<StuckOperation[]> {
  return [
    ...(await listStuckTasks(context)),
    ...(await listFailedRefunds(context)),
    ...(await listUnrenewedNames(context)),
  ];
}
