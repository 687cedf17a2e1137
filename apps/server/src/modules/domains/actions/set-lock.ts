import { RENEWABLE_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { z } from 'zod';
import { recordDomainUnlocks } from '../../accounts/record-domain-unlocks';
import type { DomainAction } from '../changes/domain-action';
import { findAccountRestrictions, getHoldRestriction } from '../find-departure-restrictions';
import { findLockableTlds } from '../find-lockable-tlds';
import { getOwnershipRestriction, getRegistrarRestriction, type Refusal } from '../restrictions';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

interface LockState {
  now: Date;
  lockableTlds: Set<string>;
  refusalByUserId: Map<string, Refusal>;
}

export const setLockAction: DomainAction<{ locked: boolean }, boolean, LockState> = {
  name: 'set_lock',
  title: 'Registrar lock',
  paramsSchema: z.object({ locked: z.boolean() }),
  apiTokenScope: 'domains',
  getRestriction: (domain) => getRegistrarRestriction(domain, RENEWABLE_DOMAIN_STATUSES),
  loadState: async ({ context, transaction, userId }, domains) => ({
    now: context.clock.now(),
    lockableTlds: await findLockableTlds(context, transaction, domains),
    refusalByUserId: await findAccountRestrictions(context, transaction, [userId]),
  }),
  ...createValuePlanner<{ locked: boolean }, boolean, LockState>({
    getCurrentValue: (domain) => domain.locked,
    getRequestedValue: (params) => params.locked,
    checkChange(change, domain, { now, lockableTlds, refusalByUserId }) {
      if (!lockableTlds.has(domain.tld)) {
        const message = `.${toDisplayName(domain.tld)} names have no registrar lock.`;
        return { outcome: 'refused', code: 'unsupported', message };
      }
      if (change.after) return change;
      const refusal =
        getOwnershipRestriction(domain) ??
        getHoldRestriction(domain, now) ??
        refusalByUserId.get(domain.userId);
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
