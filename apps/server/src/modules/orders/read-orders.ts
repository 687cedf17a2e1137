import { currencySchema } from '@domain-manager/core/money/money-schemas';
import {
  CART_ITEM_KINDS,
  ORDER_ITEM_STATUSES,
  ORDER_STATUSES,
} from '@domain-manager/core/orders/order-types';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { getDeclineMessage } from '../payments/decline-messages';
import { getPayment } from '../payments/payment-rows';
import { getAmountOwed } from './disputes/repayments';
import { countOrderItems, type Order } from './order-rows';

export const orderSummarySchema = z.object({
  id: z.string(),
  number: z.number(),
  status: z.enum(ORDER_STATUSES),
  source: z.enum(['cart', 'auto_renew']),
  totalMinor: z.number(),
  refundedMinor: z.number(),
  currency: currencySchema,
  itemCount: z.number(),
  firstItemName: z.string(),
  paymentProfileId: z.string(),
  billing: z.object({ label: z.string(), cardLast4: z.string() }),
  disputeStatus: z
    .enum(['open', 'won', 'lost', 'repaid'])
    .nullable()
    .describe("While the payment's dispute is `open` or `lost`, the order's names are frozen"),
  createdAt: z.date(),
});

export const orderDetailSchema = orderSummarySchema.extend({
  paidAt: z.date().nullable(),
  actionUrl: z.string().nullable().describe('Where the payer must confirm the charge'),
  declineReason: z.string().nullable(),
  owedMinor: z.number().describe('After a `lost` dispute, the payment that unfreezes the names'),
  repricedItems: z
    .array(
      z.object({
        name: z.string(),
        kind: z.enum(CART_ITEM_KINDS),
        years: z.number(),
        newTotalMinor: z.number(),
      }),
    )
    .describe(
      'Items that failed because their price rose, until they are ordered again. Valid for `POST /v1/cart/items`.',
    ),
  pendingCount: z.number(),
  deliveredCount: z.number(),
  items: z
    .array(
      z.object({
        id: z.string(),
        name: z.string(),
        kind: z.enum(CART_ITEM_KINDS),
        years: z.number(),
        priceMinor: z.number(),
        surchargeMinor: z.number(),
        totalMinor: z.number(),
        status: z.enum(ORDER_ITEM_STATUSES),
        error: z.string().nullable(),
      }),
    )
    .describe('Undelivered items first'),
  refunds: z.array(
    z.object({
      id: z.string(),
      amountMinor: z.number(),
      reason: z.string(),
      status: z.enum(['requested', 'pending', 'succeeded', 'failed']),
      createdAt: z.date(),
    }),
  ),
});

type OrderSummary = Order & z.output<typeof orderSummarySchema>;
export type OrderDetail = Order & z.output<typeof orderDetailSchema>;

function selectOrders(
  transaction: Transaction,
  userId: string,
): SelectQueryBuilder<DB, 'orders', OrderSummary> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('payments')
        .select('refundedMinor')
        .whereRef('payments.id', '=', 'orders.paymentId')
        .as('refundedMinor'),
    )
    .where('userId', '=', userId)
    .$castTo<OrderSummary>();
}

export function listOrders(
  transaction: Transaction,
  userId: string,
  page: PageQuery,
): Promise<Page<OrderSummary>> {
  return fetchPage(
    transaction,
    selectOrders(transaction, userId).orderBy('createdAt', 'desc').orderBy('number', 'desc'),
    page,
  );
}

export async function getOrderSummary(
  transaction: Transaction,
  userId: string,
  orderId: string,
): Promise<OrderSummary> {
  const order = await selectOrders(transaction, userId)
    .where('id', '=', orderId)
    .executeTakeFirst();
  if (!order) throw createNotFoundError('order');
  return order;
}

/** Omits a name that a later order has bought, is buying, or has a newer price for. */
function listRepricedItems(
  transaction: Transaction,
  order: Order,
): Promise<OrderDetail['repricedItems']> {
  return transaction
    .selectFrom('orderItems as item')
    .select(['name', 'kind', 'years', 'newTotalMinor'])
    .where('orderId', '=', order.id)
    .where('newTotalMinor', 'is not', null)
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM order_items AS later
        WHERE later.user_id = item.user_id AND later.name = item.name
          AND (later.status IN ('pending', 'delivered') OR later.new_total_minor IS NOT NULL)
          AND (SELECT number FROM orders WHERE id = later.order_id) > ${order.number}
        OFFSET 0)`,
    )
    .$narrowType<{ newTotalMinor: number }>()
    .orderBy('itemIndex')
    .execute();
}

export async function getOrderDetail(
  transaction: Transaction,
  userId: string,
  orderId: string,
  itemLimit?: number,
): Promise<OrderDetail> {
  const order = await getOrderSummary(transaction, userId, orderId);
  const payment = await getPayment(transaction, order.paymentId);
  return {
    ...order,
    ...(await countOrderItems(transaction, orderId)),
    paidAt: payment.succeededAt,
    actionUrl: payment.actionUrl,
    declineReason: order.status === 'failed' ? getDeclineMessage(payment.declineCode) : null,
    owedMinor: await getAmountOwed(transaction, order),
    repricedItems: await listRepricedItems(transaction, order),
    items: await transaction
      .selectFrom('orderItems')
      .where('orderId', '=', orderId)
      .select([
        'id',
        'name',
        'kind',
        'years',
        'priceMinor',
        'surchargeMinor',
        'totalMinor',
        'status',
        'error',
      ])
      .orderBy(sql`CASE status WHEN 'delivered' THEN 2 WHEN 'pending' THEN 1 ELSE 0 END`)
      .orderBy('itemIndex')
      .limit(itemLimit ?? null)
      .execute(),
    refunds: await transaction
      .selectFrom('refunds')
      .select(['id', 'amountMinor', 'reason', 'status', 'createdAt'])
      .where('paymentId', '=', order.paymentId)
      .orderBy('createdAt')
      .execute(),
  };
}
