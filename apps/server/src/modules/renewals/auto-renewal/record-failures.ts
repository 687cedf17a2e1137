import { getNextStepDate } from '@domain-manager/core/lifecycle/renewal-schedule';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import { createNotifications } from '../../notifications/create-notifications';
import { createRenewalEvent } from '../create-renewal-event';
import { saveCycles, type RenewalCycle } from '../renewal-cycles';
import { renewalSettings } from '../settings';

/** Stores cycles that have a `failureReason` and the failed attempt's count, and notifies the user. */
export async function recordFailures(
  context: Context,
  transaction: Transaction,
  cycles: readonly RenewalCycle[],
): Promise<void> {
  if (cycles.length === 0) return;
  const { AUTO_RENEW_DAYS } = context.getSettings(renewalSettings);
  await saveCycles(transaction, cycles);
  await publishUserEvent(
    transaction,
    cycles.map(({ userId }) => userId),
    { type: 'domains' },
  );
  await createNotifications(
    context,
    transaction,
    cycles.map((cycle) => {
      const nextAttemptAt = getNextStepDate(
        AUTO_RENEW_DAYS,
        cycle.renewalDeadline,
        cycle.attemptCount,
      );
      const nextStep = nextAttemptAt
        ? `We'll try again on ${formatUtcDate(nextAttemptAt)}, or as soon as you choose another default card.`
        : 'This was the last attempt. Renew it yourself, or choose another default card.';
      return createRenewalEvent(cycle, {
        title: "We couldn't renew {name}",
        digestTitle: "We couldn't renew {count} names",
        body: `${cycle.failureReason} Its expiry date is ${formatUtcDate(cycle.expiresAt)}. ${nextStep}`,
      });
    }),
  );
}
