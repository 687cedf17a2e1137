import type { ServerModule } from '../../infrastructure/server-module';
import { recheckDueProofs } from './proofs/recheck-proofs';
import { revokeSupersededProofs } from './proofs/revoke-proofs';
import { refreshDueDomains } from './rdap/refresh-domains';
import { registerExternalDomainRoutes } from './routes';
import {
  enqueueExternalRefresh,
  refreshExternalDomainsTask,
  revokeSupersededProofsTask,
} from './tasks';
import { checkWatchedNames } from './watch-list/check-watched-names';
import { registerWatchListRoutes } from './watch-list/routes';

export const externalDomainsModule: ServerModule = {
  routes: [registerExternalDomainRoutes, registerWatchListRoutes],
  tasks: [
    refreshExternalDomainsTask.createHandler(refreshDueDomains),
    revokeSupersededProofsTask.createHandler((context, { names }) =>
      context.database.runAsSystem((transaction) =>
        revokeSupersededProofs(context, transaction, names),
      ),
    ),
  ],
  schedules: [
    {
      name: 'enqueue-external-refresh',
      cron: '*/10 * * * *',
      run: ({ database }) => database.runAsSystem(enqueueExternalRefresh),
    },
    { name: 'recheck-ownership-proofs', cron: '*/10 * * * *', run: recheckDueProofs },
    { name: 'check-watched-names', cron: '*/10 * * * *', run: checkWatchedNames },
  ],
};
