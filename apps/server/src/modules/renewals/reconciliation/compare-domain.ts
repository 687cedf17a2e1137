import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { addHours } from 'date-fns';
import { xor } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import type { DomainInfo } from '../../../interfaces/registry';
import type { Domain, DomainFields } from '../../domains/domain';

interface Difference {
  fields: Partial<DomainFields>;
  /** Text for the user. */
  description: string;
}

/** A moved name's settings are written here first and reach the registry within this period. */
const PUBLICATION_HOURS = 1;

export function isDeleted({ phase }: DomainInfo): boolean {
  return phase === 'redemption' || phase === 'pending_delete';
}

/**
 * Tells whether a domain that is past its expiry here was renewed or restored directly at the
 * provider. The registry's automatic renewal does not count: the user has not paid for that year.
 */
export function isRenewedElsewhere(context: Context, domain: Domain, info: DomainInfo): boolean {
  const now = context.clock.now();
  if (info.phase !== 'active' || info.expiresAt <= now) return false;
  const { autoRenewRefundDays } = context.registry.getCapabilities(domain.tld);
  if (autoRenewRefundDays === null || !domain.expiresAt || domain.status === 'redemption')
    return true;
  // After its refund period, an automatic renewal is indistinguishable from a requested one.
  return now < addUtcDays(domain.expiresAt, autoRenewRefundDays);
}

function compareExpiry(context: Context, domain: Domain, info: DomainInfo): Difference[] {
  const storedDate = domain.expiresAt ? formatUtcDate(domain.expiresAt) : 'unknown';
  const registryDate = formatUtcDate(info.expiresAt);
  const hasLapsed = domain.status === 'expired' || domain.status === 'redemption';
  const isPastExpiry =
    hasLapsed || (domain.expiresAt !== null && domain.expiresAt <= context.clock.now());
  if (isPastExpiry ? !isRenewedElsewhere(context, domain, info) : storedDate === registryDate)
    return [];
  return [
    {
      fields: { expiresAt: info.expiresAt, ...(hasLapsed && { status: 'active' }) },
      description: hasLapsed
        ? `It is active until ${registryDate}.`
        : `Its expiry date is ${registryDate}, not ${storedDate}.`,
    },
  ];
}

/** Returns the corrections that make `domain` agree with the registry. */
export function findDifferences(context: Context, domain: Domain, info: DomainInfo): Difference[] {
  const differences = compareExpiry(context, domain, info);
  if (domain.acquiredAt && addHours(domain.acquiredAt, PUBLICATION_HOURS) > context.clock.now())
    return differences;

  const { nameservers, locked } = info;
  if (xor(domain.nameservers, nameservers).length > 0) {
    const formatList = (hostnames: string[]): string => hostnames.join(', ') || 'none';
    differences.push({
      fields: { nameservers },
      description: `Its nameservers are ${formatList(nameservers)} (we had ${formatList(domain.nameservers)}).`,
    });
  }
  if (domain.locked !== locked && context.registry.getCapabilities(domain.tld).supportsLock) {
    differences.push({
      fields: { locked },
      description: `It is ${locked ? 'locked' : 'unlocked'}.`,
    });
  }
  return differences;
}
