import { subHours } from 'date-fns';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { listPaymentProfiles } from '../payments/read-profiles';
import { orderDueRenewals, type AccountState } from './auto-renewal/order-due-renewals';
import { endGracePeriods } from './expiry/end-grace-periods';
import { lapseDomains } from './expiry/lapse-domains';
import { lockUnchangedDomains } from './expiry/lock-unchanged-domains';
import { sendReminders } from './expiry/send-reminders';
import {
  isInLifecycleWindow,
  isRegisteredHere,
  listCycles,
  type RenewalCycle,
} from './renewal-cycles';
import { enqueueLifecycleTasks } from './tasks';

const BATCH_SIZE = 100;
/** After this, an order without a result no longer delays other renewals or an expiry. */
const ORDER_TIMEOUT_HOURS = 1;

interface ExpiryStage {
  isDue(cycle: RenewalCycle, now: Date): boolean;
  apply(context: Context, cycles: RenewalCycle[]): Promise<void>;
}

function isAwaitingOrder(orderedAt: Date | null | undefined, now: Date): boolean {
  return orderedAt != null && orderedAt > subHours(now, ORDER_TIMEOUT_HOURS);
}

function setStatus(
  context: Context,
  cycles: RenewalCycle[],
  status: 'expired' | 'released',
): Promise<void> {
  return context.database.runAsSystem(async (transaction) =>
    lapseDomains(context, transaction, await lockUnchangedDomains(transaction, cycles), status),
  );
}

const EXPIRY_STAGES: ExpiryStage[] = [
  {
    isDue: ({ status, expiresAt, orderedAt }, now) =>
      (status === 'active' || status === 'leased') &&
      expiresAt <= now &&
      !isAwaitingOrder(orderedAt, now),
    apply: (context, cycles) => setStatus(context, cycles, 'expired'),
  },
  {
    // The sales module renews a leased name, so it is never deleted.
    isDue: ({ status, graceEndsAt, orderedAt, underLease }, now) =>
      status === 'expired' && graceEndsAt <= now && !orderedAt && !underLease,
    apply: endGracePeriods,
  },
  {
    isDue: ({ status, redemptionEndsAt, orderedAt }, now) =>
      status === 'redemption' && redemptionEndsAt <= now && !orderedAt,
    apply: (context, cycles) => setStatus(context, cycles, 'released'),
  },
];

function readAccountState(context: Context, userId: string): Promise<AccountState> {
  return context.database.runAsUser(userId, async (transaction) => ({
    userId,
    // Read first: the order listener changes the run and its cycles in one transaction.
    run: await transaction
      .selectFrom('autoRenewalRuns')
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirst(),
    cycles: await listCycles(context, transaction, userId, isInLifecycleWindow(context)),
    paymentProfileId: (await listPaymentProfiles(transaction, userId))[0]?.id ?? null,
  }));
}

/** Does what is due for one user. Auto-renewal comes first, so that downtime makes no name lapse. */
export async function advanceLifecycle(
  context: Context,
  { userId }: { userId: string },
): Promise<void> {
  const now = context.clock.now();
  let account = await readAccountState(context, userId);
  if (isAwaitingOrder(account.run?.orderedAt, now) || (await orderDueRenewals(context, account)))
    return;

  await sendReminders(context, account.cycles);
  for (const stage of EXPIRY_STAGES) {
    const dueCycles = account.cycles.filter(
      (cycle) => isRegisteredHere(cycle) && stage.isDue(cycle, now),
    );
    for (const batch of chunk(dueCycles, BATCH_SIZE)) await stage.apply(context, batch);
    if (dueCycles.length > 0) account = await readAccountState(context, userId);
  }
}

export function enqueueDueAccounts(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const users = await transaction
      .selectFrom('domains')
      .select('userId')
      .distinct()
      .where(isInLifecycleWindow(context))
      .execute();
    await enqueueLifecycleTasks(transaction, users);
  });
}

/** Finds failed auto-renewals whose user has since chosen another default profile. */
export function enqueueProfileRetries(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const { rows } = await sql<{ userId: string }>`
      SELECT DISTINCT cycle.user_id
      FROM renewal_cycles AS cycle
      JOIN domains ON (domains.id, domains.expires_at) = (cycle.domain_id, cycle.expires_at)
      JOIN payment_profiles AS profile ON profile.user_id = cycle.user_id AND profile.is_default
      WHERE cycle.failure_reason IS NOT NULL AND cycle.payment_profile_id IS DISTINCT FROM profile.id
        AND domains.auto_renew AND domains.status <> 'redemption' AND ${isInLifecycleWindow(context)}
    `.execute(transaction);
    await enqueueLifecycleTasks(transaction, rows);
  });
}
