import { range, sumBy, zip } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { postLedgerEntries } from '../payments/ledger';
import { getPollDelayMs } from '../payments/poll-delay';
import { syncOrderFreezes } from './disputes/sync-order-dispute';
import { getItemKind, type ItemKind, type ItemOutcome, type PaidItemBatch } from './item-kind';
import { createRevenueEntry, lockOrder, ORDER_ITEM_COLUMNS, type Order } from './order-rows';
import { settleOrder } from './settle-order';
import { fulfilBatchTask, type BatchPayload } from './tasks';

const MAX_INTERACTIVE_ITEM_COUNT = 20;

interface Attempt {
  order: Order;
  itemKind: ItemKind;
  batch: PaidItemBatch;
  batchIndex: number;
  /** A fencing token: only the latest attempt at a batch may record its results. */
  attemptCount: number;
}

/** Enqueues up to `batchCount` batches that have not started. `order` must be locked. */
export async function startBatches(
  transaction: Transaction,
  order: Order,
  batchCount: number,
): Promise<void> {
  const startedBatchCount = Math.min(order.startedBatchCount + batchCount, order.batchCount);
  if (startedBatchCount === order.startedBatchCount) return;
  await transaction
    .updateTable('orders')
    .set({ startedBatchCount })
    .where('id', '=', order.id)
    .execute();
  await fulfilBatchTask.enqueueMany(
    transaction,
    range(order.startedBatchCount, startedBatchCount).map((batchIndex) => ({
      payload: { orderId: order.id, batchIndex, isPoll: false },
    })),
  );
}

async function beginAttempt(
  context: Context,
  transaction: Transaction,
  { orderId, batchIndex }: BatchPayload,
): Promise<Attempt | undefined> {
  const items = await transaction
    .updateTable('orderItems')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('orderId', '=', orderId)
    .where('batchIndex', '=', batchIndex)
    .where('status', '=', 'pending')
    .returning([...ORDER_ITEM_COLUMNS, 'attemptCount'])
    .execute();
  if (!items[0]) return undefined;
  const { kind, attemptCount } = items[0];
  const order = await transaction
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .$castTo<Order>()
    .executeTakeFirstOrThrow();
  const { userId, paymentId, source } = order;
  const isInteractive = source === 'cart' && order.itemCount <= MAX_INTERACTIVE_ITEM_COUNT;
  return {
    order,
    batchIndex,
    attemptCount,
    itemKind: getItemKind(context, kind),
    batch: {
      orderId,
      userId,
      paymentId,
      source,
      items,
      orderedAt: order.createdAt,
      isRetry: attemptCount > 1,
      priority: isInteractive ? 'interactive' : 'background',
    },
  };
}

/** Locks the attempt's items, and returns false if a later attempt has begun. */
async function lockAttempt(transaction: Transaction, attempt: Attempt): Promise<boolean> {
  const items = await transaction
    .selectFrom('orderItems')
    .select('id')
    .where('orderId', '=', attempt.order.id)
    .where('batchIndex', '=', attempt.batchIndex)
    .where('status', '=', 'pending')
    .where('attemptCount', '=', attempt.attemptCount)
    .forNoKeyUpdate()
    .execute();
  return items.length === attempt.batch.items.length;
}

async function recordOutcomes(
  context: Context,
  transaction: Transaction,
  attempt: Attempt,
  outcomes: ItemOutcome[],
): Promise<void> {
  const { order, itemKind, batch, batchIndex, attemptCount } = attempt;
  const results = zip(batch.items, outcomes).map(([item, outcome]) => ({ ...item, ...outcome }));
  await sql`
    UPDATE order_items
    SET status = result.status, error = result.message, polling = result.status = 'pending',
      new_total_minor = result."newTotalMinor"
    FROM json_to_recordset(${JSON.stringify(results)})
      AS result(id uuid, status text, message text, "newTotalMinor" bigint)
    WHERE order_id = ${order.id} AND batch_index = ${batchIndex} AND order_items.id = result.id
  `.execute(transaction);

  if (!itemKind.postsLedgerEntries) {
    const revenueMinor = sumBy(results, (item) =>
      item.status === 'delivered' ? item.totalMinor : 0,
    );
    await postLedgerEntries(context, transaction, [
      createRevenueEntry(order, `${batchIndex}:${attemptCount}`, revenueMinor),
    ]);
  }
  const failedItems = results.filter((item) => item.status === 'failed');
  if (failedItems.length > 0)
    await itemKind.releaseItems?.(context, transaction, { ...batch, items: failedItems });
  if (results.some((item) => item.status === 'pending')) {
    await fulfilBatchTask.enqueue(
      transaction,
      { orderId: order.id, batchIndex, isPoll: true },
      {
        key: `poll-order-batch:${order.id}:${batchIndex}`,
        delayMs: getPollDelayMs(order.createdAt, context.clock.now()),
      },
    );
  }
}

/** Commits the attempt, calls the provider, then commits the results. */
export async function fulfilBatch(context: Context, payload: BatchPayload): Promise<void> {
  const attempt = await context.database.runAsSystem((transaction) =>
    beginAttempt(context, transaction, payload),
  );
  const recordResults = await attempt?.itemKind.fulfilItems(context, attempt.batch);

  await context.database.runAsSystem(async (transaction) => {
    if (attempt && recordResults && (await lockAttempt(transaction, attempt))) {
      await recordOutcomes(context, transaction, attempt, await recordResults(transaction));
    }
    const order = await lockOrder(transaction, payload.orderId);
    if (order.disputeStatus) await syncOrderFreezes(context, transaction, order);
    if (!payload.isPoll) await startBatches(transaction, order, 1);
    if (order.startedBatchCount === order.batchCount)
      await settleOrder(context, transaction, order);
    await publishUserEvent(transaction, order.userId, { type: 'orders' });
  });
}
