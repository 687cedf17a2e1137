import type { ServerModule } from '../../infrastructure/server-module';
import { accountDeletionHooks } from '../accounts/delete-account';
import { domainTransitionHooks } from '../domains/domain-transitions';
import { cancelLinkPaymentsTask } from '../inquiries/tasks';
import { paymentListeners } from '../payments/tasks';
import { deliverArrivedNamesTask } from '../transfers/tasks';
import { cancelLinkPayments } from './checkout/link-payments';
import { settleLinkPayment } from './checkout/settle-link-payment';
import { registerClaimRoutes } from './claim-routes';
import { settleCustodyCharge } from './custody/bill-custody-renewals';
import { renewNamesInCustody } from './custody/renew-names-in-custody';
import { sendCustodyRenewals } from './custody/send-custody-renewals';
import { deliverOrRefundSale } from './deliver-sale';
import { enqueueExternalSales } from './external/await-transfer';
import { settleExternalSale } from './external/settle-external-sale';
import { findDeletionBlocker } from './find-deletion-blocker';
import { handleSaleDispute } from './handle-dispute';
import { collectLease, enqueueDueLeases } from './leases/collect-lease';
import { registerLeaseRoutes } from './leases/lease-routes';
import { settleLeasePayment } from './leases/settle-lease-payment';
import { enqueueLeaseTerminations } from './leases/terminate-lease';
import { reportLostNames } from './lost-names';
import { registerMarketRoutes } from './market/market-routes';
import { registerPayoutRoutes } from './payout-routes';
import { releaseDuePayouts } from './release-payouts';
import { registerSaleRoutes } from './sale-routes';
import {
  CHECKOUT_LINK_PURPOSE,
  collectLeaseTask,
  CUSTODY_RENEWAL_PURPOSE,
  CUSTODY_SCHEDULE_NAME,
  deliverSaleTask,
  handleSaleDisputeTask,
  LEASE_INSTALLMENT_PURPOSE,
  sendCustodyRenewalsTask,
  settleCustodyChargeTask,
  settleExternalSaleTask,
  settleLeasePaymentTask,
  settleLinkPaymentTask,
} from './tasks';

export const salesModule: ServerModule = {
  routes: [
    registerMarketRoutes,
    registerSaleRoutes,
    registerPayoutRoutes,
    registerLeaseRoutes,
    registerClaimRoutes,
  ],
  tasks: [
    settleLinkPaymentTask.createHandler(settleLinkPayment),
    cancelLinkPaymentsTask.createHandler(cancelLinkPayments),
    deliverSaleTask.createHandler(deliverOrRefundSale),
    deliverArrivedNamesTask.createHandler(enqueueExternalSales),
    settleExternalSaleTask.createHandler(settleExternalSale),
    collectLeaseTask.createHandler(collectLease),
    settleLeasePaymentTask.createHandler(settleLeasePayment),
    handleSaleDisputeTask.createHandler(handleSaleDispute),
    sendCustodyRenewalsTask.createHandler(sendCustodyRenewals),
    settleCustodyChargeTask.createHandler(settleCustodyCharge),
  ],
  schedules: [
    { name: 'release-payouts', cron: '*/10 * * * *', run: (context) => releaseDuePayouts(context) },
    {
      name: 'enqueue-external-sales',
      cron: '*/10 * * * *',
      run: (context) => enqueueExternalSales(context),
    },
    { name: 'enqueue-due-leases', cron: '*/10 * * * *', run: enqueueDueLeases },
    { name: CUSTODY_SCHEDULE_NAME, cron: '25 * * * *', run: renewNamesInCustody },
  ],
  extensions: [
    paymentListeners.provide({ purpose: CHECKOUT_LINK_PURPOSE, task: settleLinkPaymentTask }),
    paymentListeners.provide({ purpose: CHECKOUT_LINK_PURPOSE, task: handleSaleDisputeTask }),
    paymentListeners.provide({ purpose: LEASE_INSTALLMENT_PURPOSE, task: settleLeasePaymentTask }),
    paymentListeners.provide({ purpose: LEASE_INSTALLMENT_PURPOSE, task: handleSaleDisputeTask }),
    paymentListeners.provide({ purpose: CUSTODY_RENEWAL_PURPOSE, task: settleCustodyChargeTask }),
    domainTransitionHooks.provide(enqueueLeaseTerminations),
    domainTransitionHooks.provide(reportLostNames),
    accountDeletionHooks.provide({ findBlocker: findDeletionBlocker }),
  ],
};
