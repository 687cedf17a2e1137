const MILLISECONDS_PER_DAY = 86_400_000;

export interface LifecyclePeriods {
  /** Days before expiry by which a renewal must reach the provider. */
  renewalLeadDays: number;
  gracePeriodDays: number;
  redemptionPeriodDays: number;
}

export interface LifecycleDates {
  renewalDeadline: Date;
  graceEndsAt: Date;
  redemptionEndsAt: Date;
}

/** Adds 24-hour days, so the result does not depend on the process's time zone. */
export function addUtcDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

export function getLifecycleDates(expiresAt: Date, periods: LifecyclePeriods): LifecycleDates {
  const graceEndsAt = addUtcDays(expiresAt, periods.gracePeriodDays);
  return {
    renewalDeadline: addUtcDays(expiresAt, -periods.renewalLeadDays),
    graceEndsAt,
    redemptionEndsAt: addUtcDays(graceEndsAt, periods.redemptionPeriodDays),
  };
}
