import { toDisplayName } from '@domain-manager/core/names/display-name';
import { z } from 'zod';
import { createNotifications } from '../../notifications/create-notifications';
import type { ChangeScope, DomainAction } from '../changes/domain-action';
import { getOwnershipRestriction, getRegistrarRestriction } from '../restrictions';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

async function reportUnlocks(
  { context, transaction, userId }: ChangeScope,
  names: string[],
): Promise<void> {
  await createNotifications(
    context,
    transaction,
    names.map((name) => ({
      userId,
      category: 'security',
      title: `${toDisplayName(name)} was unlocked`,
      body: "An unlocked name can be transferred away. If this wasn't you, lock it again and change your password.",
      link: `/domains/${name}`,
      domainName: name,
      digest: { title: '{count} names were unlocked', link: '/domains?locked=false' },
    })),
  );
}

export const setLockAction: DomainAction<{ locked: boolean }, boolean> = {
  name: 'set_lock',
  title: 'Registrar lock',
  paramsSchema: z.object({ locked: z.boolean() }),
  getRestriction(domain, { registry }) {
    const restriction = getRegistrarRestriction(domain, ['active', 'leased', 'expired']);
    if (restriction || registry.getCapabilities(domain.tld).supportsLock) return restriction;
    return {
      code: 'unsupported',
      message: `.${toDisplayName(domain.tld)} names have no registrar lock.`,
    };
  },
  ...createValuePlanner<{ locked: boolean }, boolean, unknown>({
    getCurrentValue: (domain) => domain.locked,
    getRequestedValue: (params) => params.locked,
    checkChange(change, domain) {
      if (change.after) return change;
      const refusal = getOwnershipRestriction(domain);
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
    if (unlockedNames.length > 0) await reportUnlocks(scope, unlockedNames);
  },
  describeValue: (locked) => (locked ? 'Locked' : 'Unlocked'),
};
