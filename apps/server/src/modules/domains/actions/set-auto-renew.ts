import { CURRENT_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { z } from 'zod';
import type { DomainAction } from '../changes/domain-action';
import { getRegistrarRestriction } from '../restrictions';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

export const setAutoRenewAction: DomainAction<{ autoRenew: boolean }, boolean> = {
  name: 'set_auto_renew',
  title: 'Auto-renew',
  paramsSchema: z.object({ autoRenew: z.boolean() }),
  apiTokenScope: 'domains',
  ignoresReservations: true,
  getRestriction: (domain) => getRegistrarRestriction(domain, CURRENT_DOMAIN_STATUSES),
  ...createValuePlanner<{ autoRenew: boolean }, boolean, unknown>({
    getCurrentValue: (domain) => domain.autoRenew,
    getRequestedValue: (params) => params.autoRenew,
  }),
  applyChanges: (scope, changes) =>
    writeDomainFields(
      scope,
      changes.map(({ domain, after }) => ({ id: domain.id, autoRenew: after })),
    ),
  describeValue: (autoRenew) => (autoRenew ? 'On' : 'Off'),
};
