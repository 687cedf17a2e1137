import type { ServerModule } from '../../infrastructure/server-module';
import { accountDeletionHooks } from '../accounts/delete-account';
import { recheckTransfersOutTask } from '../accounts/transfer-hold';
import { publishRegistrantsTask } from '../contacts/tasks';
import { domainActions } from '../domains/changes/domain-action';
import { domainTransitionHooks } from '../domains/domain-transitions';
import { registerTransferBatchRoutes } from './batch-routes';
import { cancelUnpaidTransfers } from './incoming/cancel-transfer';
import { configureDomains } from './incoming/configure-domains';
import { registerTransferInRoutes } from './incoming/routes';
import { enqueueTransferSyncs, syncTransfersIn } from './incoming/sync-transfers-in';
import { transferPreviewer } from './incoming/transfer-previewer';
import { summarizeTransfers } from './list-transfers';
import { completeTransfersOut } from './outgoing/close-transfers-out';
import { enqueueTransferRechecks, recheckTransfersOut } from './outgoing/recheck-transfers-out';
import { registerTransferOutRoutes } from './outgoing/routes';
import { expirePushes } from './pushes/close-push';
import { registerPushRoutes } from './pushes/routes';
import { publishRegistrants, replaceRegistrants } from './registrant/publish-registrants';
import { registerRegistrantRoutes } from './registrant/routes';
import { setRegistrantAction } from './registrant/set-registrant';
import { transferSettings } from './settings';
import { configureDomainsTask, syncTransfersInTask } from './tasks';
import { registerTransferRoutes } from './transfer-routes';

export const transfersModule: ServerModule = {
  settings: [transferSettings],
  routes: [
    registerTransferRoutes,
    registerTransferInRoutes,
    registerTransferOutRoutes,
    registerTransferBatchRoutes,
    registerPushRoutes,
    registerRegistrantRoutes,
  ],
  tasks: [
    syncTransfersInTask.createHandler(syncTransfersIn),
    configureDomainsTask.createHandler(configureDomains),
    publishRegistrantsTask.createHandler(publishRegistrants),
    recheckTransfersOutTask.createHandler(recheckTransfersOut),
  ],
  schedules: [
    { name: 'enqueue-transfer-syncs', cron: '20 * * * *', run: enqueueTransferSyncs },
    { name: 'cancel-unpaid-transfers', cron: '50 3 * * *', run: cancelUnpaidTransfers },
    { name: 'expire-domain-pushes', cron: '25 * * * *', run: expirePushes },
  ],
  extensions: [
    transferPreviewer,
    domainActions.provide(setRegistrantAction),
    domainTransitionHooks.provide(completeTransfersOut),
    domainTransitionHooks.provide(enqueueTransferRechecks),
    domainTransitionHooks.provide(replaceRegistrants),
    accountDeletionHooks.provide({
      async findBlocker(transaction, userId) {
        const { incomingCount } = await summarizeTransfers(transaction, userId);
        return incomingCount > 0 ? 'A transfer to your account is still in progress.' : undefined;
      },
    }),
  ],
};
