import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { ProblemError } from '../../../infrastructure/http/problem';
import { hashToken } from '../../../infrastructure/secret-tokens';
import { attemptPassword } from '../credentials/verify-password';
import { createWrongCredentialError } from '../errors';
import { requireNoLockout, runFactorAttempt } from '../factors/lockout';
import { verifySecondFactor } from '../factors/verify-proof';
import { consumeOneTimeToken, createOneTimeToken, findOneTimeToken } from '../one-time-tokens';
import { recordSecurityEvent } from '../record-security-event';
import { createSession, type SignInClient } from './create-session';
import type { SessionTokens } from './session-tokens';

function createWrongPasswordError(): ProblemError {
  return createWrongCredentialError('password', "That e-mail address and password don't match.");
}

function createExpiredChallengeError(): ProblemError {
  return new ProblemError(
    401,
    'challenge_expired',
    'That took too long. Enter your password again.',
  );
}

async function completeSignIn(
  context: Context,
  transaction: Transaction,
  userId: string,
  client: SignInClient,
): Promise<SessionTokens> {
  const { tokens, isNewDevice } = await createSession(context, transaction, userId, client);
  const type = isNewDevice ? 'new_device' : 'signed_in';
  await recordSecurityEvent(context, transaction, { ...client, userId }, { type });
  return tokens;
}

/** Until the password matches, every response is the same whether or not the account exists. */
export async function signIn(
  context: Context,
  { email, password }: { email: string; password: string },
  client: SignInClient,
): Promise<SessionTokens | { challengeToken: string }> {
  const user = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('users')
      .leftJoin('devices', (join) =>
        join.onRef('userId', '=', 'users.id').on('tokenHash', '=', hashToken(client.deviceToken)),
      )
      .select(['users.id', 'passwordHash', 'devices.id as deviceId'])
      .where('email', '=', email)
      .executeTakeFirst(),
  );
  // A known device has its own counter, so that guesses from elsewhere cannot lock the owner out.
  const isMatch = await attemptPassword(
    context,
    user?.deviceId ?? email,
    user?.passwordHash,
    password,
  );
  if (!user || !isMatch) throw createWrongPasswordError();

  return context.database.runAsUser(user.id, async (transaction) => {
    // The lock orders this sign-in against a password change, which revokes sessions.
    const account = await transaction
      .selectFrom('users')
      .innerJoin('securitySettings', 'userId', 'users.id')
      .select(['userId', 'suspendedAt', 'mode', 'lockedUntil'])
      .where('users.id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare('users')
      .executeTakeFirstOrThrow(() => createWrongPasswordError());
    if (account.suspendedAt) {
      throw new ProblemError(
        403,
        'account_suspended',
        'This account is suspended. Contact support.',
      );
    }
    requireNoLockout(context, account.lockedUntil);
    return account.mode === 'none'
      ? completeSignIn(context, transaction, user.id, client)
      : {
          challengeToken: await createOneTimeToken(context, transaction, 'second_factor', account),
        };
  });
}

export async function getChallengeUserId(
  context: Context,
  challengeToken: string,
): Promise<string> {
  const challenge = await findOneTimeToken(context, 'second_factor', challengeToken);
  if (!challenge) throw createExpiredChallengeError();
  return challenge.userId;
}

export async function completeSecondFactor(
  context: Context,
  { challengeToken, ...proof }: Proof & { challengeToken: string },
  client: SignInClient,
): Promise<SessionTokens> {
  const userId = await getChallengeUserId(context, challengeToken);
  return runFactorAttempt(context, { ...client, userId }, async (attempt) => {
    if (
      !(await consumeOneTimeToken(context, attempt.transaction, 'second_factor', challengeToken))
    ) {
      throw createExpiredChallengeError();
    }
    await verifySecondFactor(attempt, proof);
    return completeSignIn(context, attempt.transaction, userId, client);
  });
}
