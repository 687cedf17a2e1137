import { max, subDays, subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { GatewayEvent } from '../../interfaces/payment-gateway';
import { syncPayoutAccount } from './payout-accounts';
import { syncProfileSetup } from './profile-setups';
import { syncDispute } from './sync-dispute';
import { syncPayment } from './sync-payment';
import { syncRefund } from './sync-refund';
import { handleGatewayEventTask } from './tasks';

/** Stripe keeps events for 30 days. */
const EVENT_RETENTION_DAYS = 30;

interface EventTarget {
  table: string;
  refColumn: string;
  idColumn: string;
  syncObject(context: Context, id: string): Promise<unknown>;
}

const EVENT_TARGETS: Record<Exclude<GatewayEvent['objectType'], 'dispute'>, EventTarget> = {
  setup: {
    table: 'payment_profile_setups',
    refColumn: 'setup_ref',
    idColumn: 'id',
    syncObject: syncProfileSetup,
  },
  payment: { table: 'payments', refColumn: 'payment_ref', idColumn: 'id', syncObject: syncPayment },
  checkout: {
    table: 'payments',
    refColumn: 'checkout_ref',
    idColumn: 'id',
    syncObject: syncPayment,
  },
  refund: { table: 'refunds', refColumn: 'refund_ref', idColumn: 'id', syncObject: syncRefund },
  payout_account: {
    table: 'payout_accounts',
    refColumn: 'account_ref',
    idColumn: 'user_id',
    syncObject: syncPayoutAccount,
  },
};

/** Enqueues a task for each event that was not seen before. */
export async function recordGatewayEvents(
  context: Context,
  transaction: Transaction,
  events: GatewayEvent[],
): Promise<void> {
  const { rows } = await sql<{ eventRef: string }>`
    INSERT INTO gateway_events
    SELECT unnest(${events.map((event) => event.eventRef)}::text[]), ${context.clock.now()}
    ON CONFLICT DO NOTHING RETURNING event_ref
  `.execute(transaction);
  const newRefs = new Set(rows.map((row) => row.eventRef));
  await handleGatewayEventTask.enqueueMany(
    transaction,
    events.filter((event) => newRefs.has(event.eventRef)).map((payload) => ({ payload })),
  );
}

export async function handleGatewayEvent(
  context: Context,
  { objectType, objectRef }: GatewayEvent,
): Promise<void> {
  if (objectType === 'dispute') return syncDispute(context, objectRef);
  const target = EVENT_TARGETS[objectType];
  const { rows } = await context.database.runAsSystem((transaction) =>
    sql<{ id: string }>`
      SELECT ${sql.ref(target.idColumn)} AS id FROM ${sql.table(target.table)}
      WHERE ${sql.ref(target.refColumn)} = ${objectRef}
    `.execute(transaction),
  );
  // Without a row, the creating call has not committed its result yet, and will poll by itself.
  if (rows[0]) await target.syncObject(context, rows[0].id);
}

/** Recovers events whose delivery was lost, such as a dispute opened during an outage. */
export async function pollGatewayEvents(context: Context): Promise<void> {
  const polledAt = context.clock.now();
  const retentionStart = subDays(polledAt, EVENT_RETENTION_DAYS);
  const cursor = await context.database.runAsSystem((transaction) =>
    transaction.selectFrom('gatewayEventCursor').select('polledAt').executeTakeFirst(),
  );
  // The overlap of one hour covers clock skew and events that the gateway lists late.
  const since = max([subHours(cursor?.polledAt ?? retentionStart, 1), retentionStart]);
  const events = await context.paymentGateway.listEvents(since);

  await context.database.runAsSystem(async (transaction) => {
    await recordGatewayEvents(context, transaction, events);
    await transaction
      .insertInto('gatewayEventCursor')
      .values({ polledAt })
      .onConflict((conflict) => conflict.column('singleton').doUpdateSet({ polledAt }))
      .execute();
    await transaction
      .deleteFrom('gatewayEvents')
      .where('receivedAt', '<', retentionStart)
      .execute();
  });
}
