import { toDisplayName } from '@domain-manager/core/names/display-name';
import { z } from 'zod';
import { recordDomainUnlocks } from '../../accounts/record-domain-unlocks';
import type { DomainAction } from '../changes/domain-action';
import { findAccountRestrictions } from '../find-departure-restrictions';
import { getOwnershipRestriction, getRegistrarRestriction } from '../restrictions';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

export const setLockAction: DomainAction<{ locked: boolean }, boolean, Refusal | undefined> = {
  name: 'set_lock',
  title: 'Registrar lock',
  paramsSchema: z.object({ locked: z.boolean() }),
  apiTokenScope: 'domains',
  getRestriction(domain, { registry }) {
    const restriction = getRegistrarRestriction(domain, ['active', 'leased', 'expired']);
    if (restriction || registry.getCapabilities(domain.tld).supportsLock) return restriction;
    return {
      code: 'unsupported',
      message: `.${toDisplayName(domain.tld)} names have no registrar lock.`,
    };
  },
  loadState: async ({ context, transaction, userId }) =>
    (await findAccountRestrictions(context, transaction, [userId])).get(userId),
  ...createValuePlanner<{ locked: boolean }, boolean, Refusal | undefined>({
    getCurrentValue: (domain) => domain.locked,
    getRequestedValue: (params) => params.locked,
    checkChange(change, domain, accountRestriction) {
      if (change.after) return change;
      const refusal = getOwnershipRestriction(domain) ?? accountRestriction;
      return refusal
        ? { outcome: 'refused', ...refusal }
        : { ...change, requiresRecentAuthentication: true };
    },
  }),
  createRegistryCall:
    ({ domain, after }) =>
    (registry, options) =>
      registry.setLock(domain.name, after, options),
  isAppliedAtRegistry: ({ after }, info) => info.locked === after,
  async applyChanges(scope, changes) {
    await writeDomainFields(
      scope,
      changes.map(({ domain, after }) => ({ id: domain.id, locked: after })),
    );
    const unlockedNames = changes.filter(({ after }) => !after).map(({ domain }) => domain.name);
    await recordDomainUnlocks(scope.context, scope.transaction, scope.userId, unlockedNames);
  },
  describeValue: (locked) => (locked ? 'Locked' : 'Unlocked'),
};
