import type { Context } from '../../../infrastructure/context';
import { recordSecurityEvent } from '../record-security-event';
import { findRefreshToken } from './refresh-session';
import { revokeSessions } from './revoke-sessions';

/** Ends the session of `refreshToken`, if it still exists. */
export function signOut(context: Context, refreshToken: string, address: string): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const grant = await findRefreshToken(transaction, refreshToken);
    if (!grant) return;
    const { userId, sessionId } = grant;
    await revokeSessions(transaction, userId, { only: sessionId });
    await recordSecurityEvent(context, transaction, { userId, address }, { type: 'signed_out' });
  });
}
