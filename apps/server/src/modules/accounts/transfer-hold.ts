import { addHours } from 'date-fns';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { formatUtcTime } from '../../infrastructure/format-utc';
import { ProblemError } from '../../infrastructure/http/problem';
import { defineTask } from '../../infrastructure/queue/tasks';
import { accountSettings } from './settings';

/** Handled by the transfers module, which rejects the user's pending transfers out. */
export const recheckTransfersOutTask = defineTask<{ userId: string }>('recheck-transfers-out');

/** Prevents names from leaving the account after a password reset or a recovery code. */
export async function startTransferHold(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { recoveryHoldHours } = context.getSettings(accountSettings);
  await transaction
    .updateTable('users')
    .set({ transferHoldUntil: addHours(context.clock.now(), recoveryHoldHours) })
    .where('id', '=', userId)
    .execute();
  await recheckTransfersOutTask.enqueue(transaction, { userId });
}

/** Returns the end of the user's hold, or null if none is in effect. */
export async function getTransferHoldEnd(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<Date | null> {
  const user = await transaction
    .selectFrom('users')
    .select('transferHoldUntil')
    .where('id', '=', userId)
    .where('transferHoldUntil', '>', context.clock.now())
    .executeTakeFirst();
  return user?.transferHoldUntil ?? null;
}

/** Throws 409 `transfer_hold`, with text for the account's owner, while a hold is in effect. */
export async function requireNoTransferHold(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const holdEnd = await getTransferHoldEnd(context, transaction, userId);
  if (!holdEnd) return;
  throw new ProblemError(
    409,
    'transfer_hold',
    `Names can't leave your account until ${formatUtcTime(holdEnd)}, because its password was reset or a recovery code was used.`,
  );
}
