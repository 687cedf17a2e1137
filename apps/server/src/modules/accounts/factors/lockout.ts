import { addMinutes } from 'date-fns';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { DB } from '../../../infrastructure/database/schema.generated';
import { ProblemError } from '../../../infrastructure/http/problem';
import { describeRetryDelay } from '../../../infrastructure/rate-limit';
import { createWrongCredentialError } from '../errors';
import type { Actor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_MINUTES = 15;

/** A transaction that holds the lock on the user's `settings` row. */
export interface FactorAttempt {
  context: Context;
  transaction: Transaction;
  actor: Actor;
  settings: Selectable<DB['securitySettings']>;
}

/** A wrong code or biometric proof in body field `path`. It counts toward the lockout. */
export class WrongFactorError extends Error {
  constructor(
    readonly path: string,
    message: string,
  ) {
    super(message);
  }
}

function createLockoutError(lockedUntil: Date, now: Date): ProblemError {
  const { delay, retryAfterSeconds } = describeRetryDelay(lockedUntil, now);
  return new ProblemError(
    429,
    'sign_in_locked',
    `Sign-in is locked after five wrong codes. Try again in ${delay}.`,
    { lockedUntil, retryAfterSeconds },
  );
}

export function requireNoLockout(context: Context, lockedUntil: Date | null): void {
  const now = context.clock.now();
  if (lockedUntil && lockedUntil > now) throw createLockoutError(lockedUntil, now);
}

export async function updateSettings(
  { transaction, actor }: FactorAttempt,
  changes: Updateable<DB['securitySettings']>,
): Promise<void> {
  await transaction
    .updateTable('securitySettings')
    .set(changes)
    .where('userId', '=', actor.userId)
    .execute();
}

async function recordFailure(
  attempt: FactorAttempt,
  error: WrongFactorError,
): Promise<ProblemError> {
  const { context, transaction, actor, settings } = attempt;
  const failedAttemptCount = settings.failedAttemptCount + 1;
  const remainingCount = MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount;
  await recordSecurityEvent(context, transaction, actor, { type: 'wrong_code' });
  if (remainingCount > 0) {
    await updateSettings(attempt, { failedAttemptCount });
    const remainder = `${remainingCount} ${remainingCount === 1 ? 'try' : 'tries'} left.`;
    return createWrongCredentialError(error.path, `${error.message} ${remainder}`);
  }
  const now = context.clock.now();
  const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
  await updateSettings(attempt, { failedAttemptCount: 0, lockedUntil });
  await recordSecurityEvent(context, transaction, actor, { type: 'sign_in_locked' });
  return createLockoutError(lockedUntil, now);
}

/**
 * Runs `operation` under a row lock, so that a user's attempts are serial across processes. If it
 * throws `WrongFactorError`, its writes are rolled back, which leaves a correct code that came with
 * the wrong one unused, and only the failure is committed.
 */
export async function runFactorAttempt<Result>(
  context: Context,
  actor: Actor,
  operation: (attempt: FactorAttempt) => Promise<Result>,
): Promise<Result> {
  const outcome = await context.database.runAsUser(actor.userId, async (transaction) => {
    const settings = await transaction
      .selectFrom('securitySettings')
      .selectAll()
      .where('userId', '=', actor.userId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    requireNoLockout(context, settings.lockedUntil);
    const attempt = { context, transaction, actor, settings };
    await sql`SAVEPOINT factor_attempt`.execute(transaction);
    try {
      return await operation(attempt);
    } catch (error) {
      if (!(error instanceof WrongFactorError)) throw error;
      await sql`ROLLBACK TO SAVEPOINT factor_attempt`.execute(transaction);
      return recordFailure(attempt, error);
    }
  });
  if (outcome instanceof ProblemError) throw outcome;
  return outcome;
}
