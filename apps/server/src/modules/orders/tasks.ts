import { defineTask } from '../../infrastructure/queue/tasks';

export interface BatchPayload {
  orderId: string;
  batchIndex: number;
  /** False for a batch's first pass, which starts the order's next batch when it ends. */
  isPoll: boolean;
}

export const handleOrderPaymentTask = defineTask<{ paymentId: string }>('handle-order-payment');
export const fulfilBatchTask = defineTask<BatchPayload>('fulfil-order-batch');
export const handleRepaymentTask = defineTask<{ paymentId: string }>('handle-order-repayment');
