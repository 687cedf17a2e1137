import type { Context } from '../../infrastructure/context';
import type { CallOptions, PurchaseOptions, RegistryResult } from '../../interfaces/registry';
import {
  extendRegistrations,
  type RegistrationItem,
  type RegistrationResult,
} from './extend-registrations';
import { isTransientFailure } from './registry-results';
import { getRenewalRestriction } from './restrictions';

/** Returns null only if the registry confirms that no earlier attempt restored the name. */
async function resumeRestore(
  { registry, clock }: Context,
  name: string,
  options: PurchaseOptions,
): Promise<RegistryResult<{ expiresAt: Date }> | null> {
  const info = await registry.getDomainInfo(name, options);
  if (!info.ok) return info;
  const { phase, expiresAt } = info.domain;
  if (phase === 'redemption' || phase === 'pending_delete') return null;
  if (expiresAt > clock.now()) return { ok: true, registryId: info.registryId, expiresAt };
  // The earlier attempt restored the name but did not get as far as adding the year.
  return registry.renewDomain(name, 1, { ...options, currentExpiresAt: expiresAt });
}

/** Restores paid items. Call it outside a transaction; results are in the order of `items`. */
export function restoreDomains(
  context: Context,
  items: readonly RegistrationItem[],
  options: CallOptions = {},
): Promise<RegistrationResult[]> {
  return extendRegistrations(context, items, {
    getRestriction: (domain) => getRenewalRestriction('restore', domain),
    async callRegistry({ name }, { maxTotalMinor }, isRetry) {
      const purchaseOptions = { ...options, maxTotalMinor };
      const earlierResult = isRetry ? await resumeRestore(context, name, purchaseOptions) : null;
      if (earlierResult) return earlierResult;
      const result = await context.registry.restoreDomain(name, purchaseOptions);
      if (!isRetry || result.ok || isTransientFailure(result)) return result;
      // An earlier request that timed out can complete after the look-up above.
      return (await resumeRestore(context, name, purchaseOptions)) ?? result;
    },
  });
}
