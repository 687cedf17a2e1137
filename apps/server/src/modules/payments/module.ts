import type { ServerModule } from '../../infrastructure/server-module';
import { paymentsDeletionHook } from './account-deletion';
import { handleGatewayEvent, pollGatewayEvents } from './gateway-events';
import { registerGatewayRoutes } from './gateway-routes';
import { registerProfileRoutes } from './profile-routes';
import { sendCardExpiryWarnings } from './send-card-expiry-warnings';
import { syncPayment } from './sync-payment';
import { syncPayout } from './sync-payout';
import { syncRefund } from './sync-refund';
import {
  deleteGatewayCardTask,
  handleGatewayEventTask,
  syncPaymentTask,
  syncPayoutTask,
  syncRefundTask,
} from './tasks';

export const paymentsModule: ServerModule = {
  routes: [registerProfileRoutes, registerGatewayRoutes],
  tasks: [
    syncPaymentTask.createHandler((context, { paymentId }) => syncPayment(context, paymentId)),
    syncRefundTask.createHandler((context, { refundId }) => syncRefund(context, refundId)),
    syncPayoutTask.createHandler((context, { payoutId }) => syncPayout(context, payoutId)),
    handleGatewayEventTask.createHandler(handleGatewayEvent),
    deleteGatewayCardTask.createHandler((context, card) =>
      context.paymentGateway.deleteProfile(card),
    ),
  ],
  extensions: [paymentsDeletionHook],
  schedules: [
    { name: 'poll-gateway-events', cron: '*/10 * * * *', run: pollGatewayEvents },
    { name: 'send-card-expiry-warnings', cron: '10 9 * * *', run: sendCardExpiryWarnings },
  ],
};
