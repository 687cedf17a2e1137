import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { deleteOneTimeTokens } from '../one-time-tokens';
import type { SessionActor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';
import { revokeSessions } from '../sessions/revoke-sessions';
import { hashPassword } from './password-hash';
import { requireStrongPassword } from './password-strength';
import { verifyCurrentPassword } from './verify-password';

/** Also ends what the previous password started: sessions, sign-in challenges and mailed links. */
export async function replacePasswordHash(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
  retainedSessionId?: string,
): Promise<void> {
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await deleteOneTimeTokens(transaction, userId);
  await revokeSessions(transaction, userId, { except: retainedSessionId });
}

export async function changePassword(
  context: Context,
  actor: SessionActor,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  await verifyCurrentPassword(context, actor, currentPassword, 'currentPassword');
  await requireStrongPassword(context, password, actor.email);
  const passwordHash = await hashPassword(password);
  await context.database.runAsUser(actor.userId, async (transaction) => {
    await replacePasswordHash(transaction, actor.userId, passwordHash, actor.sessionId);
    await recordSecurityEvent(context, transaction, actor, { type: 'password_changed' });
  });
}
