import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { selectDate, selectMajorUnits, streamCsv } from './stream-csv';

const COLUMNS = {
  Order: sql`orders.number`,
  Date: selectDate('orders.createdAt'),
  Source: sql`source`,
  Domain: sql`name`,
  Item: sql`kind`,
  Years: sql`years`,
  Amount: selectMajorUnits('orderItems.totalMinor'),
  Currency: sql`currency`,
  'Item status': sql`order_items.status`,
  'Order status': sql`orders.status`,
};

/** One row per order item, oldest order first. */
export function exportOrders(context: Context, userId: string): AsyncIterable<string> {
  return streamCsv(context, userId, {
    columns: COLUMNS,
    // item_index is below 2^20.
    sortKey: sql`((orders.number << 20) + item_index)`,
    // With the orders already sorted, a page reads only its own items.
    selectRows: (transaction, previousKey) =>
      transaction
        .selectFrom((builder) =>
          builder
            .selectFrom('orders')
            .selectAll()
            .where('userId', '=', userId)
            .where('number', '>=', sql<number>`${previousKey ?? 0}::bigint >> 20`)
            .orderBy('number')
            .as('orders'),
        )
        .innerJoin('orderItems', 'orderItems.orderId', 'orders.id')
        .orderBy('orders.number'),
  });
}
