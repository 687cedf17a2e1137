import type { ServerModule } from '../../infrastructure/server-module';
import { domainActions } from '../domains/changes/domain-action';
import { domainTransitionHooks } from '../domains/domain-transitions';
import { proofRevocationHooks } from '../external-domains/proofs/revoke-proofs';
import { delistAction, listForSaleAction } from './actions/list-actions';
import { adjustPriceAction, importPricesAction, setPriceAction } from './actions/price-actions';
import { delistDomains } from './delist-domains';
import { registerListingRoutes } from './routes';
import { registerSaleDefaultsRoutes } from './sale-defaults';
import { listingSettings } from './settings';

const actions = [
  listForSaleAction,
  delistAction,
  setPriceAction,
  adjustPriceAction,
  importPricesAction,
];

export const listingsModule: ServerModule = {
  settings: [listingSettings],
  routes: [registerListingRoutes, registerSaleDefaultsRoutes],
  extensions: [
    ...actions.map((action) => domainActions.provide(action)),
    domainTransitionHooks.provide(delistDomains),
    proofRevocationHooks.provide(delistDomains),
  ],
};
