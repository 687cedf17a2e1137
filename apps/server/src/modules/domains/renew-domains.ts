import { secondsInYear } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context';
import type { CallOptions, Registry, RegistryCall } from '../../interfaces/registry';
import {
  extendRegistrations,
  type RegistrationItem,
  type RegistrationResult,
} from './extend-registrations';
import { getRenewalRestriction } from './restrictions';

interface RenewalItem extends RegistrationItem {
  years: number;
  /** The expiry that the user saw when they paid; the term extends from it. */
  expectedExpiresAt: Date;
}

function countYearsBetween(start: Date, end: Date): number {
  return Math.max(0, Math.round((end.getTime() - start.getTime()) / 1000 / secondsInYear));
}

/** Adopts years that an earlier attempt or the registry's automatic renewal added, and buys the rest. */
async function renewRemainingYears(
  registry: Registry,
  name: string,
  item: RenewalItem,
  options: CallOptions,
): RegistryCall<{ expiresAt: Date }> {
  const info = await registry.getDomainInfo(name, options);
  if (!info.ok) return info;
  const currentExpiresAt = info.domain.expiresAt;
  const years = item.years - countYearsBetween(item.expectedExpiresAt, currentExpiresAt);
  if (years <= 0) return { ok: true, registryId: info.registryId, expiresAt: currentExpiresAt };
  return registry.renewDomain(name, years, {
    ...options,
    currentExpiresAt,
    maxTotalMinor: item.maxTotalMinor,
  });
}

/** Renews paid items. Call it outside a transaction; results are in the order of `items`. */
export function renewDomains(
  context: Context,
  items: readonly RenewalItem[],
  options: CallOptions = {},
): Promise<RegistrationResult[]> {
  const { registry } = context;
  return extendRegistrations(context, items, {
    getRestriction(domain, { expectedExpiresAt }) {
      if (domain.expiresAt && countYearsBetween(expectedExpiresAt, domain.expiresAt) > 0) {
        return { code: 'already_renewed', message: 'This name was renewed in the meantime.' };
      }
      return getRenewalRestriction('renew', domain);
    },
    async callRegistry({ name, status }, item, isRetry) {
      const result =
        isRetry || status === 'expired'
          ? await renewRemainingYears(registry, name, item, options)
          : await registry.renewDomain(name, item.years, {
              ...options,
              currentExpiresAt: item.expectedExpiresAt,
              maxTotalMinor: item.maxTotalMinor,
            });
      // On a retry, this means that an earlier request completed after the look-up.
      return result.error?.code === 'expiry_mismatch'
        ? renewRemainingYears(registry, name, item, options)
        : result;
    },
  });
}
