import { addUtcDays } from './lifecycle-dates';

/**
 * Returns when the waiting period after a registration or transfer ends, or `null` if the domain
 * can already move to another registrar.
 */
export function getTransferLockEnd(
  domain: { registeredAt: Date | null; transferredAt: Date | null },
  lockDays: number,
  now: Date,
): Date | null {
  const startedAt = domain.transferredAt ?? domain.registeredAt;
  const endsAt = startedAt && addUtcDays(startedAt, lockDays);
  return endsAt && endsAt > now ? endsAt : null;
}
