import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { selectDueItems } from '@domain-manager/core/lifecycle/renewal-schedule';
import { partition } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import {
  createNotifications,
  type NotificationEvent,
} from '../../notifications/create-notifications';
import { createRenewalEvent } from '../create-renewal-event';
import { isAutoRenewing, isRegisteredHere, saveCycles, type RenewalCycle } from '../renewal-cycles';
import { renewalSettings } from '../settings';

/** A name that is imported later than this after its expiry gets no reminder. */
const MAX_OVERDUE_DAYS = 5;

function describeRenewal(cycle: RenewalCycle): string {
  if (isAutoRenewing(cycle))
    return "Auto-renew is on, so we'll charge your default card before then.";
  return isRegisteredHere(cycle)
    ? `Auto-renew is off. Renew it by ${formatUtcDate(cycle.renewalDeadline)} to keep it.`
    : `We can't renew it for you. Check that it is renewed at ${cycle.registrar ?? 'its current registrar'}.`;
}

function createReminder(cycle: RenewalCycle, now: Date): NotificationEvent {
  const date = formatUtcDate(cycle.expiresAt);
  const titles =
    cycle.expiresAt > now
      ? { title: `{name} expires on ${date}`, digestTitle: '{count} names expire soon' }
      : {
          title: `{name} was due to expire on ${date}`,
          digestTitle: '{count} names at other registrars were due to expire',
        };
  return createRenewalEvent(cycle, { ...titles, body: describeRenewal(cycle) });
}

/**
 * Reminds the user of names that expire. Once auto-renewal has started, the report of each attempt
 * is the reminder. The last reminder for a name registered here is the notice that it expired.
 */
export async function sendReminders(
  context: Context,
  cycles: readonly RenewalCycle[],
): Promise<void> {
  const { EXPIRY_REMINDER_DAYS: offsetDays, AUTO_RENEW_DAYS } =
    context.getSettings(renewalSettings);
  const now = context.clock.now();
  // The extra day covers the attempts that are due later on the same day.
  const attemptWindowEnd = addUtcDays(now, Math.max(...AUTO_RENEW_DAYS) + 1);
  const isReportedByAttempts = (cycle: RenewalCycle): boolean =>
    isAutoRenewing(cycle) && cycle.renewalDeadline <= attemptWindowEnd;
  const [upcomingCycles, overdueCycles] = partition(
    cycles.filter((cycle) => !isReportedByAttempts(cycle) && !cycle.orderedAt),
    (cycle) => cycle.expiresAt > now,
  );
  const dueCycles = [
    ...selectDueItems(upcomingCycles, {
      offsetDays,
      now,
      getDoneCount: (cycle) => cycle.reminderCount,
    }).map(({ item, dueCount }) => ({ ...item, reminderCount: dueCount })),
    ...overdueCycles
      .filter((cycle) => !isRegisteredHere(cycle) && cycle.reminderCount <= offsetDays.length)
      .filter((cycle) => addUtcDays(cycle.expiresAt, MAX_OVERDUE_DAYS) >= now)
      .map((cycle) => ({ ...cycle, reminderCount: offsetDays.length + 1 })),
  ];
  if (dueCycles.length === 0) return;
  await context.database.runAsSystem(async (transaction) => {
    await saveCycles(transaction, dueCycles);
    await createNotifications(
      context,
      transaction,
      dueCycles.map((cycle) => createReminder(cycle, now)),
    );
  });
}
