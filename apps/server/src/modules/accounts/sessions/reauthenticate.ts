import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import type { Context } from '../../../infrastructure/context';
import { generateToken } from '../../../infrastructure/secret-tokens';
import { verifyFreshProof } from '../factors/verify-proof';
import type { SessionActor } from '../principal';
import { lockSession, rotateSessionTokens, type SessionTokens } from './session-tokens';

/** Only the returned tokens are recently authenticated; the session's earlier ones are not. */
export async function reauthenticateSession(
  context: Context,
  actor: SessionActor,
  { retryToken, ...proof }: Proof & { retryToken?: string },
): Promise<SessionTokens> {
  await verifyFreshProof(context, actor, proof);
  return context.database.runAsUser(actor.userId, async (transaction) =>
    rotateSessionTokens(context, transaction, await lockSession(context, transaction, actor), {
      refreshToken: generateToken(),
      authenticatedAt: context.clock.now(),
      retryToken,
    }),
  );
}
