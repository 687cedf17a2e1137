import { formatMoney } from '@domain-manager/core/money/format-money';
import { keyBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import {
  createNotifications,
  type NotificationEvent,
} from '../../notifications/create-notifications';
import type { FinishedOrder } from '../../orders/settle-order';
import { getDeclineMessage } from '../../payments/decline-messages';
import { createRenewalEvent } from '../create-renewal-event';
import { listCycles, saveCycles, type RenewalCycle } from '../renewal-cycles';
import { enqueueLifecycleTasks } from '../tasks';
import { recordFailures } from './record-failures';
import { getSplitItemCount } from './split-limits';

/** Makes the names due again. The run's next step splits the charge or reports the decline. */
async function recordDecline(
  transaction: Transaction,
  order: FinishedOrder,
  cycles: RenewalCycle[],
  declineCount: number,
): Promise<void> {
  const isAmountRelated =
    order.declineCode === 'card_declined' || order.declineCode === 'insufficient_funds';
  await saveCycles(
    transaction,
    cycles.map((cycle) => ({ ...cycle, attemptCount: 0 })),
  );
  await transaction
    .updateTable('autoRenewalRuns')
    .set({
      declineCount,
      declineReason: getDeclineMessage(order.declineCode),
      maxItemCount: isAmountRelated ? getSplitItemCount(order.itemCount, declineCount) : 0,
    })
    .where('userId', '=', order.userId)
    .execute();
}

async function reportItems(
  context: Context,
  transaction: Transaction,
  order: FinishedOrder,
  cycles: RenewalCycle[],
): Promise<void> {
  const items = await transaction
    .selectFrom('orderItems')
    .select(['name', 'status', 'error', 'totalMinor'])
    .where('orderId', '=', order.id)
    .execute();
  const itemByName = keyBy(items, (item) => item.name);
  const events: NotificationEvent[] = [];
  const failures: RenewalCycle[] = [];
  for (const cycle of cycles) {
    const item = itemByName[cycle.name];
    if (item?.status === 'failed') {
      failures.push({ ...cycle, failureReason: `${item.error} We're refunding its price.` });
    } else if (item?.status === 'delivered') {
      events.push(
        createRenewalEvent(cycle, {
          title: '{name} was renewed',
          digestTitle: '{count} names were renewed',
          digestLink: '/orders',
          body: `It now expires on ${formatUtcDate(cycle.expiresAt)}. We charged ${formatMoney(item.totalMinor, order.currency)} to your card ending ${order.billing.cardLast4}.`,
        }),
      );
    }
  }
  await createNotifications(context, transaction, events);
  await recordFailures(context, transaction, failures);
}

/** An order listener. */
export async function handleOrderResult(
  context: Context,
  transaction: Transaction,
  order: FinishedOrder,
): Promise<void> {
  if (order.source !== 'auto_renew') return;
  const { userId } = order;
  const { declineCount } = await transaction
    .insertInto('autoRenewalRuns')
    .values({ userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ orderedAt: null }))
    .returning('declineCount')
    .executeTakeFirstOrThrow();
  const cycles = await listCycles(
    context,
    transaction,
    userId,
    sql`domains.left_at IS NULL AND domains.id = ANY(ARRAY(
      SELECT (data ->> 'domainId')::uuid FROM order_items WHERE order_id = ${order.id}))`,
  );
  if (order.status === 'failed') await recordDecline(transaction, order, cycles, declineCount + 1);
  else await reportItems(context, transaction, order, cycles);
  await enqueueLifecycleTasks(transaction, [{ userId }]);
}
