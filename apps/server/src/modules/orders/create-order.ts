import { randomUUID } from 'node:crypto';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { CartItemKind } from '@domain-manager/core/orders/order-types';
import { calculateOrderTotal, type ItemPrice } from '@domain-manager/core/pricing/calculate-total';
import { chunk, differenceBy, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { getPaymentProfile, getSavedCard } from '../payments/read-profiles';
import { requestCharge } from '../payments/request-payment';
import { groupByKind } from './item-kind';
import {
  ORDER_ITEM_COLUMNS,
  ORDER_PAYMENT_PURPOSE,
  type Order,
  type OrderBilling,
} from './order-rows';

const BATCH_SIZE = 100;

export interface NewOrderItem extends ItemPrice {
  name: string;
  kind: CartItemKind;
  years: number;
  data: unknown;
}

interface NewOrder extends Pick<
  Order,
  'userId' | 'paymentProfileId' | 'idempotencyKey' | 'source'
> {
  items: readonly NewOrderItem[];
  /** Where the payer returns after authenticating. Without it, the charge is off-session. */
  createReturnUrl?: (orderId: string) => string;
}

interface CreatedOrder {
  /** Null if no item could be reserved. */
  orderId: string | null;
  /** Names that another operation holds. They are neither in the order nor charged. */
  skippedNames: string[];
}

/** Inserts the items that can be reserved, and returns them. */
async function reserveItems(
  context: Context,
  transaction: Transaction,
  { orderId, userId, batches }: { orderId: string; userId: string; batches: NewOrderItem[][] },
): Promise<NewOrderItem[]> {
  const rows = batches.flatMap((batch, batchIndex) =>
    batch.map((item) => ({ ...item, batchIndex })),
  );
  // Sorted, so that two orders with common names wait for each other instead of deadlocking.
  await sql`
    INSERT INTO order_items (user_id, order_id, item_index, batch_index, name, kind, years,
      price_minor, surcharge_minor, data)
    SELECT ${userId}, ${orderId}, item.*
    FROM json_to_recordset(${JSON.stringify(rows)}) AS item("itemIndex" integer, "batchIndex" integer,
      name text, kind text, years integer, "priceMinor" bigint, "surchargeMinor" bigint, data jsonb)
    ORDER BY name
    ON CONFLICT (name, kind) WHERE status = 'pending' DO NOTHING
  `.execute(transaction);
  const insertedItems = await transaction
    .selectFrom('orderItems')
    .select(ORDER_ITEM_COLUMNS)
    .where('orderId', '=', orderId)
    .orderBy('itemIndex')
    .execute();

  const refusedIds = new Set<string>();
  for (const [itemKind, items] of groupByKind(context, insertedItems)) {
    const refusedItems = await itemKind.reserveItems?.(context, transaction, {
      orderId,
      userId,
      items,
    });
    for (const { id } of refusedItems ?? []) refusedIds.add(id);
  }
  if (refusedIds.size > 0) {
    await sql`DELETE FROM order_items WHERE id = ANY(${[...refusedIds]})`.execute(transaction);
  }
  return insertedItems.filter(({ id }) => !refusedIds.has(id));
}

/** Reserves the items and charges their total after the transaction commits. */
export async function createOrder(
  context: Context,
  transaction: Transaction,
  { items, createReturnUrl, ...order }: NewOrder,
): Promise<CreatedOrder> {
  const { userId } = order;
  const orderId = randomUUID();
  const currency = DEFAULT_CURRENCY;
  const profile = await getPaymentProfile(transaction, userId, order.paymentProfileId);
  const billing: OrderBilling = pick(profile, [
    'label',
    'billingName',
    'billingAddress',
    'cardLast4',
  ]);
  const indexedItems = items.map((item, itemIndex) => ({
    ...pick(item, ['name', 'kind', 'years', 'priceMinor', 'surchargeMinor', 'data']),
    itemIndex,
  }));
  const batches = groupByKind(context, indexedItems).flatMap(([, group]) =>
    chunk(group, BATCH_SIZE),
  );

  const { number } = await transaction
    .insertInto('orders')
    .values({
      ...order,
      id: orderId,
      currency,
      billing: JSON.stringify(billing),
      batchCount: batches.length,
      createdAt: context.clock.now(),
    })
    .returning('number')
    .executeTakeFirstOrThrow();
  const reservedItems = await reserveItems(context, transaction, { orderId, userId, batches });
  const skippedNames = differenceBy(items, reservedItems, (item) => item.name).map(
    (item) => item.name,
  );
  if (!reservedItems[0]) {
    await transaction.deleteFrom('orders').where('id', '=', orderId).execute();
    return { orderId: null, skippedNames };
  }

  const totalMinor = calculateOrderTotal(reservedItems);
  const paymentId = await requestCharge(context, transaction, {
    purpose: ORDER_PAYMENT_PURPOSE,
    referenceId: orderId,
    userId,
    card: getSavedCard(profile),
    amountMinor: totalMinor,
    currency,
    description: `Domain Manager order ${number}`,
    returnUrl: createReturnUrl?.(orderId) ?? null,
  });
  await transaction
    .updateTable('orders')
    .set({
      paymentId,
      totalMinor,
      itemCount: reservedItems.length,
      firstItemName: reservedItems[0].name,
    })
    .where('id', '=', orderId)
    .execute();
  await publishUserEvent(transaction, userId, { type: 'orders' });
  return { orderId, skippedNames };
}
