import type { Transaction } from '../../../infrastructure/database/database';
import type { Sale } from '../sale-rows';

/** Returns what the seller paid for the transfer in that delivered `sale`, or null if none did. */
export async function findTransferPrice(
  transaction: Transaction,
  { userId, name, createdAt, deliveryDueAt, deliveredAt }: Sale,
): Promise<number | null> {
  if (!deliveryDueAt || !deliveredAt) return null;
  const item = await transaction
    .selectFrom('orderItems')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('orderItems.totalMinor')
    .where((builder) =>
      builder.and({
        'orderItems.userId': userId,
        name,
        kind: 'transfer',
        'orderItems.status': 'delivered',
      }),
    )
    .where((builder) => builder.between('orders.createdAt', createdAt, deliveredAt))
    .executeTakeFirst();
  return item?.totalMinor ?? null;
}
