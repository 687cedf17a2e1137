import { areNameserversEqual } from '@domain-manager/core/names/nameservers';
import { nameserversSchema } from '@domain-manager/core/names/nameservers-schema';
import { z } from 'zod';
import { defineExtensionPoint } from '../../../infrastructure/extensions';
import type { ChangeScope, DomainAction } from '../changes/domain-action';
import type { Domain } from '../domain';
import { getRegistrarRestriction, type Refusal } from '../restrictions';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

type RefusalById = Map<string, Refusal>;

/** Refuses new nameservers for some domains, such as signed ones. */
export const nameserverChangeGuards =
  defineExtensionPoint<(scope: ChangeScope, domains: Domain[]) => Promise<RefusalById>>();

/** Runs in the transaction of a change. The domains have their new nameservers. */
export const nameserverChangeHooks =
  defineExtensionPoint<(scope: ChangeScope, domains: Domain[]) => Promise<void>>();

export const setNameserversAction: DomainAction<{ nameservers: string[] }, string[], RefusalById> =
  {
    name: 'set_nameservers',
    title: 'Nameservers',
    paramsSchema: z.object({ nameservers: nameserversSchema }),
    apiTokenScope: 'nameservers',
    cutsOffDomainsInUse: true,
    getRestriction: (domain) => getRegistrarRestriction(domain),
    async loadState(scope, domains) {
      const refusalById: RefusalById = new Map();
      for (const findRefusals of scope.context.getExtensions(nameserverChangeGuards)) {
        for (const [id, refusal] of await findRefusals(scope, domains))
          refusalById.set(id, refusal);
      }
      return refusalById;
    },
    ...createValuePlanner<{ nameservers: string[] }, string[], RefusalById>({
      getCurrentValue: (domain) => domain.nameservers,
      getRequestedValue: (params) => params.nameservers,
      areEqual: areNameserversEqual,
      checkChange(change, domain, refusalById) {
        const refusal = refusalById.get(domain.id);
        // In V8, adding a key to a spread copy is several times slower than spreading last.
        return refusal
          ? { outcome: 'refused', ...refusal }
          : { requiresRecentAuthentication: true, ...change };
      },
    }),
    createRegistryCall:
      ({ domain, before, after }) =>
      (registry, options) =>
        registry.updateNameservers(domain.name, after, { ...options, currentNameservers: before }),
    isAppliedAtRegistry: ({ after }, info) => areNameserversEqual(after, info.nameservers),
    async applyChanges(scope, changes) {
      const domains = changes.map(({ domain, after }) => ({ ...domain, nameservers: after }));
      await writeDomainFields(
        scope,
        domains.map(({ id, nameservers }) => ({ id, nameservers })),
      );
      for (const runHook of scope.context.getExtensions(nameserverChangeHooks)) {
        await runHook(scope, domains);
      }
    },
    describeValue: (nameservers) => nameservers.join(', ') || 'None',
  };
