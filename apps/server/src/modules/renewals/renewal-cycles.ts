import { addUtcDays, type LifecycleDates } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { pick } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ESCROW_USER_ID } from '../../infrastructure/escrow-user';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import type { Domain } from '../domains/domain';
import { hasDisputedSale } from '../domains/sync-freezes';
import { getDomainDates, getWindowDays } from './domain-dates';

interface CycleRow extends Pick<
  Domain,
  'userId' | 'name' | 'tld' | 'status' | 'autoRenew' | 'registrar' | 'underLease'
> {
  domainId: string;
  expiresAt: Date;
  attemptCount: number;
  reminderCount: number;
  paymentProfileId: string | null;
  failureReason: string | null;
  /** When the renewal or restore that has no result yet was ordered. */
  orderedAt: Date | null;
}

/** A domain with the progress made towards its current expiry. */
export type RenewalCycle = CycleRow & LifecycleDates;

/** Matches the domains near or past expiry. The sales module renews unclaimed and disputed purchases. */
export function isInLifecycleWindow(context: Context): RawBuilder<boolean> {
  const windowEnd = addUtcDays(context.clock.now(), getWindowDays(context));
  return sql`domains.expires_at <= ${windowEnd} AND domains.left_at IS NULL
    AND NOT domains.hidden AND domains.user_id <> ${ESCROW_USER_ID}
    AND NOT (domains.frozen AND ${hasDisputedSale})`;
}

/** Returns the cycles of the user's domains that match `condition`, earliest expiry first. */
export async function listCycles(
  context: Context,
  transaction: Transaction,
  userId: string,
  condition: RawBuilder<boolean>,
): Promise<RenewalCycle[]> {
  const { rows } = await sql<CycleRow>`
    SELECT domains.user_id, domains.id AS domain_id, domains.expires_at,
      name, tld, status, auto_renew, registrar, under_lease, payment_profile_id, failure_reason,
      coalesce(attempt_count, 0) AS attempt_count, coalesce(reminder_count, 0) AS reminder_count,
      (SELECT max(orders.created_at)
       FROM order_items AS item JOIN orders ON orders.id = item.order_id
       WHERE item.user_id = domains.user_id AND item.name = domains.name COLLATE "default"
         AND item.status = 'pending' AND item.kind IN ('renew', 'restore')) AS ordered_at
    FROM domains
    -- LIMIT forces one index look-up per domain. For a user that the table's statistics lack, a
    -- plain join is planned as a scan of all the user's cycles per domain.
    LEFT JOIN LATERAL (
      SELECT * FROM renewal_cycles
      WHERE (user_id, domain_id, expires_at) = (domains.user_id, domains.id, domains.expires_at)
      LIMIT 1) AS cycle ON true
    WHERE domains.user_id = ${hideFromPlanner(userId)} AND domains.expires_at IS NOT NULL AND ${condition}
    ORDER BY domains.expires_at, name
  `.execute(transaction);
  return rows.map((row) => ({ ...row, ...getDomainDates(context, row) }));
}

const STORED_FIELDS = [
  'userId',
  'domainId',
  'expiresAt',
  'attemptCount',
  'reminderCount',
  'paymentProfileId',
  'failureReason',
] as const;

export async function saveCycles(
  transaction: Transaction,
  cycles: readonly RenewalCycle[],
): Promise<void> {
  if (cycles.length === 0) return;
  await sql`
    INSERT INTO renewal_cycles (user_id, domain_id, expires_at,
      attempt_count, reminder_count, payment_profile_id, failure_reason)
    SELECT * FROM json_to_recordset(${JSON.stringify(cycles.map((cycle) => pick(cycle, STORED_FIELDS)))})
      AS cycle("userId" uuid, "domainId" uuid, "expiresAt" timestamptz,
        "attemptCount" integer, "reminderCount" integer, "paymentProfileId" uuid, "failureReason" text)
    ON CONFLICT (user_id, domain_id) DO UPDATE
    SET (expires_at, attempt_count, reminder_count, payment_profile_id, failure_reason) =
      (excluded.expires_at, excluded.attempt_count, excluded.reminder_count,
       excluded.payment_profile_id, excluded.failure_reason)
  `.execute(transaction);
}

export function isRegisteredHere({ registrar, status }: RenewalCycle): boolean {
  return registrar === null && status !== 'transfer_in' && status !== 'pending';
}

export function isAutoRenewing(cycle: RenewalCycle): boolean {
  return cycle.autoRenew && isRegisteredHere(cycle) && cycle.status !== 'redemption';
}
