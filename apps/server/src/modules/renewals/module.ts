import type { ServerModule } from '../../infrastructure/server-module';
import { itemKinds } from '../orders/item-kind';
import { orderListeners } from '../orders/settle-order';
import { advanceLifecycle, enqueueDueAccounts, enqueueProfileRetries } from './advance-lifecycle';
import { handleOrderResult } from './auto-renewal/handle-order-result';
import { renewItemKind, restoreItemKind } from './item-kinds';
import { pollRegistryMessages } from './reconciliation/poll-registry-messages';
import {
  enqueueDueReconciliations,
  reconcileAccount,
  reconcileNames,
} from './reconciliation/reconciliation-tasks';
import { registerRenewalRoutes } from './routes';
import { renewalSettings } from './settings';
import { advanceLifecycleTask, reconcileAccountTask, reconcileNamesTask } from './tasks';

export const renewalsModule: ServerModule = {
  settings: [renewalSettings],
  routes: [registerRenewalRoutes],
  tasks: [
    advanceLifecycleTask.createHandler(advanceLifecycle),
    reconcileAccountTask.createHandler(reconcileAccount),
    reconcileNamesTask.createHandler(reconcileNames),
  ],
  schedules: [
    { name: 'enqueue-due-lifecycles', cron: '5 * * * *', run: enqueueDueAccounts },
    { name: 'enqueue-renewal-retries', cron: '* * * * *', run: enqueueProfileRetries },
    { name: 'enqueue-due-reconciliations', cron: '*/10 * * * *', run: enqueueDueReconciliations },
    { name: 'poll-registry-messages', cron: '* * * * *', run: pollRegistryMessages },
  ],
  extensions: [
    itemKinds.provide(renewItemKind),
    itemKinds.provide(restoreItemKind),
    orderListeners.provide(handleOrderResult),
  ],
};
