import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import { findReservations } from '../reservations';
import { resumeChangeTask, type ResumeChangePayload } from '../tasks';
import { getRetryDelayMs, type ChangeResult } from './change-request';
import { runChanges } from './run-changes';

/** Longer than a registry call, so that only the attempt of a dead process is resumed. */
const CRASH_RECOVERY_DELAY_MS = 120_000;

/** Makes one attempt at a single edit, and schedules the next if its outcome stays unknown. */
export async function runSingleChange(
  context: Context,
  { request, target, attemptCount }: ResumeChangePayload,
): Promise<ChangeResult> {
  function scheduleAttempt(transaction: Transaction, delayMs: number): Promise<void> {
    const payload = { request, target, attemptCount: attemptCount + 1 };
    return resumeChangeTask.enqueue(transaction, payload, { key: request.ownerKey, delayMs });
  }

  const [result] = await runChanges(context, request, [target], {
    attemptCount,
    recordIntent: (transaction) => scheduleAttempt(transaction, CRASH_RECOVERY_DELAY_MS),
    async recordResults(transaction, results) {
      const outcome = results[0]?.outcome;
      if (outcome === 'pending') await scheduleAttempt(transaction, getRetryDelayMs(attemptCount));
      if (outcome !== 'busy')
        await publishUserEvent(transaction, request.userId, { type: 'domains' });
    },
  });
  if (!result) throw new Error(`runChanges returned no result for domain ${target.domainId}`);
  return result;
}

export async function resumeSingleChange(
  context: Context,
  payload: ResumeChangePayload,
): Promise<void> {
  const { request, target } = payload;
  const reservations = await context.database.runAsUser(request.userId, (transaction) =>
    findReservations(transaction, [target.domainId]),
  );
  if (reservations.get(target.domainId)?.ownerKey === request.ownerKey) {
    await runSingleChange(context, payload);
  }
}
