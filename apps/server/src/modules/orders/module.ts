import type { ServerModule } from '../../infrastructure/server-module';
import { paymentListeners, refundOrderItemsTask } from '../payments/tasks';
import { fulfilBatch } from './fulfil-batch';
import { handleOrderPayment } from './handle-order-payment';
import { notifyOrderResult } from './notify-order-result';
import { ORDER_PAYMENT_PURPOSE } from './order-rows';
import { registerReceiptRoutes } from './receipt-routes';
import { refundOrderItems } from './refund-order-items';
import { orderListeners } from './settle-order';
import { fulfilBatchTask, handleOrderPaymentTask } from './tasks';

export const ordersModule: ServerModule = {
  routes: [registerReceiptRoutes],
  tasks: [
    handleOrderPaymentTask.createHandler(handleOrderPayment),
    fulfilBatchTask.createHandler(fulfilBatch),
    refundOrderItemsTask.createHandler(refundOrderItems),
  ],
  extensions: [
    paymentListeners.provide({ purpose: ORDER_PAYMENT_PURPOSE, task: handleOrderPaymentTask }),
    orderListeners.provide(notifyOrderResult),
  ],
};
