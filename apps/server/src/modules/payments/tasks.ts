import { defineExtensionPoint } from '../../infrastructure/extensions';
import { defineTask, type Task } from '../../infrastructure/queue/tasks';
import type { CardRef, GatewayEvent } from '../../interfaces/payment-gateway';

export const syncPaymentTask = defineTask<{ paymentId: string }>('sync-payment');
export const syncRefundTask = defineTask<{ refundId: string }>('sync-refund');
export const syncPayoutTask = defineTask<{ payoutId: string }>('sync-payout');
export const handleGatewayEventTask = defineTask<GatewayEvent>('handle-gateway-event');
export const deleteGatewayCardTask = defineTask<CardRef>('delete-gateway-card');

/** Refunds delivered order items, such as a transfer that was later rejected. Handled by `orders`. */
export const refundOrderItemsTask = defineTask<{ orderItemIds: string[]; reason: string }>(
  'refund-order-items',
);

/** `task` is enqueued when a payment with `purpose`, its dispute or one of its refunds changes status. */
export const paymentListeners = defineExtensionPoint<{
  purpose: string;
  task: Task<{ paymentId: string }>;
}>();
