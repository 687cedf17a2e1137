import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Transaction } from '../../infrastructure/database/database';
import type { CartItems, DB } from '../../infrastructure/database/schema.generated';
import { publishUserEvent } from '../../infrastructure/events';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import type { Order } from './order-rows';

export type CartItem = Selectable<CartItems>;

/** Serializes changes to the cart of `userId` with its checkout, and announces the change. */
export async function beginCartChange(transaction: Transaction, userId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `cart:${userId}`);
  await publishUserEvent(transaction, userId, { type: 'cart' });
}

export function selectCartItems(
  transaction: Transaction,
  userId: string,
): SelectQueryBuilder<DB, 'cartItems', object> {
  return transaction
    .selectFrom('cartItems')
    .where('userId', '=', userId)
    .where('orderId', 'is', null);
}

export function listCartItems(transaction: Transaction, userId: string): Promise<CartItem[]> {
  return selectCartItems(transaction, userId).selectAll().orderBy('sequenceNumber').execute();
}

export function isPayable(item: CartItem): boolean {
  return item.unavailableReason === null;
}

/** Removes the item with `itemId`, or every item without it. Returns the number removed. */
export async function deleteCartItems(
  transaction: Transaction,
  userId: string,
  itemId?: string,
): Promise<number> {
  await beginCartChange(transaction, userId);
  let query = transaction.deleteFrom('cartItems').where('userId', '=', userId);
  if (itemId) query = query.where('id', '=', itemId);
  return Number((await query.executeTakeFirstOrThrow()).numDeletedRows);
}

export async function deleteTransferCartItems(
  transaction: Transaction,
  userId: string,
  transferIds: string[],
): Promise<void> {
  await beginCartChange(transaction, userId);
  await transaction
    .deleteFrom('cartItems')
    .where('userId', '=', userId)
    .where(sql<boolean>`(data ->> 'transferId')::uuid = ANY(${transferIds})`)
    .execute();
}

/** Also deletes a renewal that auto-renewal has just paid for, so that it is not bought twice. */
export async function deleteOrderedCartItems(
  transaction: Transaction,
  { id, userId }: Order,
): Promise<void> {
  await sql`
    DELETE FROM cart_items AS cart USING order_items AS item
    WHERE cart.user_id = ${hideFromPlanner(userId)} AND item.order_id = ${id}
      AND item.name = cart.name AND item.kind = cart.kind AND item.years >= cart.years
  `.execute(transaction);
  await publishUserEvent(transaction, userId, { type: 'cart' });
}

export async function restoreOrderedCartItems(
  transaction: Transaction,
  order: Order,
): Promise<void> {
  await transaction
    .updateTable('cartItems')
    .set({ orderId: null })
    .where('userId', '=', order.userId)
    .where('orderId', '=', order.id)
    .execute();
  await publishUserEvent(transaction, order.userId, { type: 'cart' });
}
