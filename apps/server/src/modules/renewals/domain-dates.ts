import {
  getLifecycleDates,
  type LifecycleDates,
} from '@domain-manager/core/lifecycle/lifecycle-dates';
import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import type { Context } from '../../infrastructure/context';
import { renewalSettings } from './settings';

/** Leaves time for downtime and retries before a registry stops refunding its automatic renewal. */
const REFUND_MARGIN_DAYS = 4;

/** The registry's own periods override the configured ones. */
export function getDomainDates(
  context: Context,
  domain: { tld: string; expiresAt: Date; registrar: string | null },
): LifecycleDates {
  const settings = context.getSettings(renewalSettings);
  const capabilities = context.registry.getCapabilities(domain.tld);
  const maxGraceDays = Math.max(
    0,
    (capabilities.autoRenewRefundDays ?? Infinity) - REFUND_MARGIN_DAYS,
  );
  return getLifecycleDates(domain.expiresAt, {
    renewalLeadDays: domain.registrar === null ? capabilities.renewalLeadDays : 0,
    gracePeriodDays: Math.min(
      capabilities.gracePeriodDays ?? settings.GRACE_PERIOD_DAYS,
      maxGraceDays,
    ),
    redemptionPeriodDays: capabilities.redemptionPeriodDays ?? settings.REDEMPTION_PERIOD_DAYS,
  });
}

/** Returns how many days before its expiry a domain can first need a charge or a reminder. */
export function getWindowDays(context: Context): number {
  const { AUTO_RENEW_DAYS, EXPIRY_REMINDER_DAYS } = context.getSettings(renewalSettings);
  const leadDays = TLD_CODES.map((tld) => context.registry.getCapabilities(tld).renewalLeadDays);
  // The extra day covers the steps that are due later on the same day.
  return Math.max(...AUTO_RENEW_DAYS, ...EXPIRY_REMINDER_DAYS) + Math.max(...leadDays) + 1;
}
