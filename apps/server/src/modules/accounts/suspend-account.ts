import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { recordSecurityEvent } from './record-security-event';
import { revokeSessions } from './sessions/revoke-sessions';

/** A suspended account has no sessions, cannot sign in, and its API tokens are refused. */
export async function setAccountSuspended(
  context: Context,
  transaction: Transaction,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ suspendedAt: isSuspended ? context.clock.now() : null })
    .where('id', '=', userId)
    .execute();
  if (isSuspended) await revokeSessions(transaction, userId);
  const type = isSuspended ? 'account_suspended' : 'account_reinstated';
  await recordSecurityEvent(context, transaction, { userId }, { type });
}
