import type { ServerModule } from '../../infrastructure/server-module';
import { domainActions } from '../domains/changes/domain-action';
import { decideRenewalAction } from './actions/decide-renewal';
import { setCostsAction } from './actions/set-costs';
import { registerCostRoutes } from './cost-routes';
import { registerInsightRoutes } from './insight-routes';
import { registerViewRoutes } from './views/routes';
import { recordViewSnapshots } from './views/view-snapshots';

export const reportsModule: ServerModule = {
  routes: [registerInsightRoutes, registerCostRoutes, registerViewRoutes],
  schedules: [{ name: 'record-view-snapshots', cron: '0 0 * * *', run: recordViewSnapshots }],
  extensions: [domainActions.provide(setCostsAction), domainActions.provide(decideRenewalAction)],
};
