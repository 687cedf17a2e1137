import type { ServerModule } from '../../infrastructure/server-module';
import { domainActions } from '../domains/changes/domain-action';
import { decideRenewalAction } from './actions/decide-renewal';
import { setCostsAction } from './actions/set-costs';
import { registerCostRoutes } from './cost-routes';
import { registerInsightRoutes } from './insight-routes';

export const reportsModule: ServerModule = {
  routes: [registerInsightRoutes, registerCostRoutes],
  extensions: [domainActions.provide(setCostsAction), domainActions.provide(decideRenewalAction)],
};
