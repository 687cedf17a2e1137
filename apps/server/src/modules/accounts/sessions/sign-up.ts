import type { Context } from '../../../infrastructure/context';
import { ProblemError } from '../../../infrastructure/http/problem';
import { createUser } from '../create-user';
import { hashPassword } from '../credentials/password-hash';
import { requireStrongPassword } from '../credentials/password-strength';
import { sendVerificationLink } from '../credentials/verify-email';
import { recordSecurityEvent } from '../record-security-event';
import { accountSettings } from '../settings';
import { createSession, type SignInClient } from './create-session';
import type { SessionTokens } from './session-tokens';

export async function signUp(
  context: Context,
  { email, password }: { email: string; password: string },
  client: SignInClient,
): Promise<SessionTokens> {
  if (!context.getSettings(accountSettings).isSignUpEnabled) {
    throw new ProblemError(403, 'sign_up_closed', "This service isn't taking new accounts.");
  }
  await requireStrongPassword(context, password, email);
  const passwordHash = await hashPassword(password);
  return context.database.runAsSystem(async (transaction) => {
    const userId = await createUser(context, transaction, { email, passwordHash });
    await sendVerificationLink(context, transaction, userId, email);
    await recordSecurityEvent(
      context,
      transaction,
      { ...client, userId },
      { type: 'account_created' },
    );
    return (await createSession(context, transaction, userId, client)).tokens;
  });
}
