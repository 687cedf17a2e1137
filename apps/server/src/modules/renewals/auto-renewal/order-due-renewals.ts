import { randomUUID } from 'node:crypto';
import { selectDueItems } from '@domain-manager/core/lifecycle/renewal-schedule';
import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import { takeWhile } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { AutoRenewalRuns } from '../../../infrastructure/database/schema.generated';
import { createOrder } from '../../orders/create-order';
import { quoteItems, type QuotedItem } from '../../orders/quote-items';
import { isAutoRenewing, saveCycles, type RenewalCycle } from '../renewal-cycles';
import { renewalSettings } from '../settings';
import { enqueueLifecycleTasks } from '../tasks';
import { recordFailures } from './record-failures';
import { MAX_SPLIT_CHARGE_COUNT } from './split-limits';

type Run = Selectable<AutoRenewalRuns>;

export interface AccountState {
  userId: string;
  cycles: RenewalCycle[];
  run: Run | undefined;
  /** The default profile. */
  paymentProfileId: string | null;
}

/** Returns the cycles that are due, as they are to be stored after this attempt. */
function selectAttempts(
  context: Context,
  { cycles, run, paymentProfileId }: AccountState,
): RenewalCycle[] {
  const dueItems = selectDueItems(
    cycles.filter((cycle) => isAutoRenewing(cycle) && !cycle.orderedAt),
    {
      offsetDays: context.getSettings(renewalSettings).AUTO_RENEW_DAYS,
      getDoneCount: (cycle) =>
        cycle.paymentProfileId === paymentProfileId ? cycle.attemptCount : 0,
      now: context.clock.now(),
      hasStarted: run !== undefined,
    },
  );
  return dueItems.map(({ item, dueCount }) => ({
    ...item,
    attemptCount: dueCount,
    paymentProfileId,
    failureReason: null,
  }));
}

function getStopReason({ run, paymentProfileId }: AccountState): string | null {
  if (!paymentProfileId) return 'You have no saved card.';
  const isExhausted =
    run && (run.maxItemCount === 0 || run.splitChargeCount >= MAX_SPLIT_CHARGE_COUNT);
  return isExhausted ? run.declineReason : null;
}

/** Returns the first items that fit into one charge. */
function selectChargeItems(
  context: Context,
  items: QuotedItem[],
  run: Run | undefined,
): QuotedItem[] {
  let remainingMinor = context.paymentGateway.limits.maxChargeMinor;
  return takeWhile(items.slice(0, run?.maxItemCount ?? undefined), (item, index) => {
    remainingMinor -= calculateItemTotal(item);
    return remainingMinor >= 0 || index === 0;
  });
}

/**
 * Places one order for the user's due renewals, earliest expiry first, and reports those that
 * cannot be charged. Returns true if the run continues: the order's result enqueues its next step.
 */
export async function orderDueRenewals(context: Context, account: AccountState): Promise<boolean> {
  const { userId, run, paymentProfileId } = account;
  const attempts = selectAttempts(context, account);
  if (attempts.length === 0 && !run) return false;

  const stopReason = getStopReason(account);
  const requests = stopReason ? [] : attempts.map(({ name }) => ({ name, kind: 'renew' as const }));
  const { quotedItems, rejectedItems } = await quoteItems(context, userId, requests);
  const reasonByName = new Map(rejectedItems.map(({ name, message }) => [name, message]));
  const failures = attempts.flatMap((cycle) => {
    const failureReason = stopReason ?? reasonByName.get(cycle.name);
    return failureReason ? { ...cycle, failureReason } : [];
  });
  const items = selectChargeItems(context, quotedItems, run);

  return context.database.runAsSystem(async (transaction) => {
    await recordFailures(context, transaction, failures);
    await transaction.deleteFrom('autoRenewalRuns').where('userId', '=', userId).execute();
    if (items.length === 0 || !paymentProfileId) return false;

    const cycleByName = new Map(attempts.map((cycle) => [cycle.name, cycle]));
    const { orderId } = await createOrder(context, transaction, {
      userId,
      paymentProfileId,
      idempotencyKey: `auto-renew:${randomUUID()}`,
      source: 'auto_renew',
      // The order expects the expiry that was due, so it omits a name that was renewed since.
      items: items.map((item) => {
        const cycle = cycleByName.get(item.name);
        return {
          ...item,
          data: { domainId: cycle?.domainId, expectedExpiresAt: cycle?.expiresAt },
        };
      }),
    });
    await saveCycles(
      transaction,
      items.flatMap(({ name }) => cycleByName.get(name) ?? []),
    );
    await transaction
      .insertInto('autoRenewalRuns')
      .values({
        ...run,
        userId,
        orderedAt: orderId ? context.clock.now() : null,
        splitChargeCount: run?.declineCount ? run.splitChargeCount + 1 : 0,
      })
      .execute();
    if (!orderId) await enqueueLifecycleTasks(transaction, [{ userId }]);
    return true;
  });
}
