import type { Context } from '../../infrastructure/context';
import type { CallOptions } from '../../interfaces/registry';
import {
  extendRegistrations,
  type RegistrationItem,
  type RegistrationResult,
} from './extend-registrations';
import { getRegistrarRestriction } from './restrictions';

/** Restores paid items. Call it outside a transaction; results are in the order of `items`. */
export function restoreDomains(
  context: Context,
  items: readonly RegistrationItem[],
  options: CallOptions = {},
): Promise<RegistrationResult[]> {
  const { registry, clock } = context;
  return extendRegistrations(context, items, {
    getRestriction: (domain) => getRegistrarRestriction(domain, ['redemption']),
    async callRegistry({ name }, { maxTotalMinor }, isRetry) {
      const purchaseOptions = { ...options, maxTotalMinor };
      if (!isRetry) return registry.restoreDomain(name, purchaseOptions);

      const info = await registry.getDomainInfo(name, options);
      if (!info.ok) return info;
      const { phase, expiresAt } = info.domain;
      if (phase === 'redemption' || phase === 'pending_delete') {
        return registry.restoreDomain(name, purchaseOptions);
      }
      if (expiresAt > clock.now()) return { ok: true, registryId: info.registryId, expiresAt };
      // The earlier attempt restored the name but did not get as far as adding the year.
      return registry.renewDomain(name, 1, { ...purchaseOptions, currentExpiresAt: expiresAt });
    },
  });
}
