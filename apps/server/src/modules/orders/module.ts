import type { ServerModule } from '../../infrastructure/server-module';
import { REPAYMENT_PURPOSE } from '../payments/payment-rows';
import { paymentListeners, refundOrderItemsTask } from '../payments/tasks';
import { handleSaleDisputeTask } from '../sales/tasks';
import { transferCancellationHooks } from '../transfers/incoming/cancel-transfer';
import { ordersDeletionHook } from './account-deletion';
import { registerCartRoutes } from './cart-routes';
import { deleteTransferCartItems } from './cart-rows';
import { registerRepaymentRoutes } from './disputes/repayment-routes';
import { handleRepayment } from './disputes/sync-order-dispute';
import { fulfilBatch } from './fulfil-batch';
import { handleOrderPayment } from './handle-order-payment';
import { itemKinds } from './item-kind';
import { registerItemKind } from './item-kinds/register';
import { transferItemKind } from './item-kinds/transfer';
import { marketBuyKind } from './item-kinds/market-buy';
import { notifyOrderResult } from './notify-order-result';
import { registerOrderRoutes } from './order-routes';
import { ORDER_PAYMENT_PURPOSE } from './order-rows';
import { registerReceiptRoutes } from './receipt-routes';
import { refundOrderItems } from './refund-order-items';
import { receiptSettings } from './settings';
import { orderListeners } from './settle-order';
import { fulfilBatchTask, handleOrderPaymentTask, handleRepaymentTask } from './tasks';

export const ordersModule: ServerModule = {
  settings: [receiptSettings],
  routes: [registerCartRoutes, registerOrderRoutes, registerReceiptRoutes, registerRepaymentRoutes],
  tasks: [
    handleOrderPaymentTask.createHandler(handleOrderPayment),
    handleRepaymentTask.createHandler(handleRepayment),
    fulfilBatchTask.createHandler(fulfilBatch),
    refundOrderItemsTask.createHandler(refundOrderItems),
  ],
  extensions: [
    ordersDeletionHook,
    itemKinds.provide(registerItemKind),
    itemKinds.provide(transferItemKind),
    transferCancellationHooks.provide(deleteTransferCartItems),
    paymentListeners.provide({ purpose: ORDER_PAYMENT_PURPOSE, task: handleOrderPaymentTask }),
    itemKinds.provide(marketBuyKind),
    paymentListeners.provide({ purpose: ORDER_PAYMENT_PURPOSE, task: handleSaleDisputeTask }),
    paymentListeners.provide({ purpose: REPAYMENT_PURPOSE, task: handleRepaymentTask }),
    orderListeners.provide(notifyOrderResult),
  ],
};
