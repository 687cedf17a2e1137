import { defineTask } from '../../infrastructure/queue/tasks';

/** Values of `payments.purpose`. Each names the table that `reference_id` points to. */
export const CHECKOUT_LINK_PURPOSE = 'checkout_link';
export const LEASE_INSTALLMENT_PURPOSE = 'lease_installment';
export const CUSTODY_RENEWAL_PURPOSE = 'custody_renewal';

/** Also the name of the queue in which the schedule runs. */
export const CUSTODY_SCHEDULE_NAME = 'renew-names-in-custody';

export interface PaymentPayload {
  paymentId: string;
}

export interface SalePayload {
  saleId: string;
}

export const settleLinkPaymentTask = defineTask<PaymentPayload>('settle-link-payment');
export const settleLeasePaymentTask = defineTask<PaymentPayload>('settle-lease-payment');
export const settleCustodyChargeTask = defineTask<PaymentPayload>('settle-custody-charge');
export const handleSaleDisputeTask = defineTask<PaymentPayload>('handle-sale-dispute');
export const deliverSaleTask = defineTask<SalePayload>('deliver-sale');
export const settleExternalSaleTask = defineTask<SalePayload>('settle-external-sale');
export const collectLeaseTask = defineTask<SalePayload>('collect-lease');
export const sendCustodyRenewalsTask = defineTask('send-custody-renewals');
