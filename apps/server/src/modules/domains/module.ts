import type { ServerModule } from '../../infrastructure/server-module';
import { accountDeletionHooks } from '../accounts/delete-account';
import { assignGroupAction, assignPortfolioAction } from './actions/assign-collection';
import { setAutoRenewAction } from './actions/set-auto-renew';
import { setLockAction } from './actions/set-lock';
import { setNameserversAction } from './actions/set-nameservers';
import { setNotesAction } from './actions/set-notes';
import { domainActions } from './changes/domain-action';
import { resumeSingleChange } from './changes/run-single-change';
import { registerCollectionRoutes } from './collection-routes';
import { registerDomainRoutes } from './domain-routes';
import { findDeletionBlocker } from './find-deletion-blocker';
import { registerNameserverSetRoutes } from './nameserver-set-routes';
import { publishMovedDomains } from './publish-moved-domains';
import { registerSavedFilterRoutes } from './saved-filter-routes';
import { domainSettings } from './settings';
import { publishMovedDomainsTask, resumeChangeTask } from './tasks';

export const domainsModule: ServerModule = {
  settings: [domainSettings],
  routes: [
    registerDomainRoutes,
    registerCollectionRoutes,
    registerSavedFilterRoutes,
    registerNameserverSetRoutes,
  ],
  tasks: [
    resumeChangeTask.createHandler(resumeSingleChange),
    publishMovedDomainsTask.createHandler(publishMovedDomains),
  ],
  extensions: [
    domainActions.provide(setNameserversAction),
    domainActions.provide(setAutoRenewAction),
    domainActions.provide(setLockAction),
    domainActions.provide(assignGroupAction),
    domainActions.provide(assignPortfolioAction),
    domainActions.provide(setNotesAction),
    accountDeletionHooks.provide({ findBlocker: findDeletionBlocker }),
  ],
};
