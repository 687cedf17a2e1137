import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Transaction } from '@domain-manager/server/infrastructure/database/database';
import { sql } from 'kysely';

export function getContextAt(context: Context, time: Date): Context {
  return { ...context, clock: { now: () => time } };
}

/** Runs `callback`, and discards the mail and notifications that it would have sent back then. */
export function runWithoutNotifications(
  context: Context,
  callback: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    await callback(transaction);
    for (const table of ['outgoing_mail', 'notifications']) {
      await sql`DELETE FROM ${sql.table(table)} WHERE xmin = pg_current_xact_id()::xid`.execute(
        transaction,
      );
    }
  });
}
