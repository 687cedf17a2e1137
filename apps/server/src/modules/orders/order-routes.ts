import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination';
import { ProblemError } from '../../infrastructure/http/problem';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';
import { voidUnconfirmedCharge } from '../payments/sync-payment';
import { handleOrderPayment } from './handle-order-payment';
import { placeOrder } from './place-order';
import {
  getOrderDetail,
  getOrderSummary,
  listOrders,
  orderDetailSchema,
  orderSummarySchema,
} from './read-orders';
import { createReceiptUrl } from './receipt-routes';

const tags = ['Orders'];
const params = idParamsSchema;

export function registerOrderRoutes(api: Api, context: Context): void {
  const { database } = context;

  api.post(
    '/v1/orders',
    {
      config: { apiScopes: ['orders'] },
      schema: {
        summary: 'Order and pay for the cart',
        description:
          'Poll the order until it is not `pending`. A declined payment makes it `failed`.',
        tags,
        headers: z.looseObject({ 'idempotency-key': z.string().min(1).max(255).optional() }),
        body: z.object({
          paymentProfileId: z.uuid(),
          expectedTotalMinor: z.int().min(0),
          returnUrl: z
            .url()
            .max(1000)
            .optional()
            .describe('After `actionUrl`, the browser opens `<returnUrl>/<order id>`'),
        }),
        response: { 201: orderSummarySchema.pick({ id: true, status: true }) },
      },
    },
    async ({ userId, body, headers }, reply) => {
      // The prefix separates clients' keys from those of automatic renewals.
      const idempotencyKey = `cart:${headers['idempotency-key'] ?? randomUUID()}`;
      return reply.status(201).send(await placeOrder(context, { ...body, userId, idempotencyKey }));
    },
  );

  api.get(
    '/v1/orders',
    {
      config: { apiScopes: ['read', 'orders'] },
      schema: {
        summary: 'List orders, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(orderSummarySchema) },
      },
    },
    ({ userId, query }) =>
      database.runAsUser(userId, (transaction) => listOrders(transaction, userId, query)),
  );

  api.get(
    '/v1/orders/:id',
    {
      config: { apiScopes: ['read', 'orders'] },
      schema: {
        summary: 'Get an order with its items and refunds',
        tags,
        params,
        querystring: z.object({ itemLimit: z.coerce.number().int().min(0).optional() }),
        response: {
          200: orderDetailSchema.extend({
            receiptUrl: z.string().nullable().describe('Needs no token, and expires after an hour'),
          }),
        },
      },
    },
    async ({ userId, params: { id }, query }) => {
      const order = await database.runAsUser(userId, (transaction) =>
        getOrderDetail(transaction, userId, id, query.itemLimit),
      );
      return { ...order, receiptUrl: order.paidAt && createReceiptUrl(context, order) };
    },
  );

  api.post(
    '/v1/orders/:id/cancel',
    {
      config: { apiScopes: ['orders'] },
      schema: {
        summary: 'Cancel an order whose charge awaits confirmation at `actionUrl`',
        tags,
        params,
        response: emptyResponses,
      },
    },
    async ({ userId, params: { id } }, reply) => {
      const { paymentId } = await database.runAsUser(userId, (transaction) =>
        getOrderSummary(transaction, userId, id),
      );
      const { status } = await voidUnconfirmedCharge(context, paymentId);
      if (status !== 'voided' && status !== 'declined') {
        throw new ProblemError(
          409,
          'order_not_cancellable',
          "This order's payment has already been sent, so it can't be cancelled.",
        );
      }
      await handleOrderPayment(context, { paymentId });
      return reply.status(204).send();
    },
  );
}
