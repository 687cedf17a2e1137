import type { Context } from '@domain-manager/server/infrastructure/context';
import { generateToken } from '@domain-manager/server/infrastructure/secret-tokens';
import { createUser } from '@domain-manager/server/modules/accounts/create-user';
import { hashPassword } from '@domain-manager/server/modules/accounts/credentials/password-hash';
import { createSession } from '@domain-manager/server/modules/accounts/sessions/create-session';

/** Creates a verified user in mode `none` and returns its id. */
export async function seedUser(
  context: Context,
  { email, password }: { email: string; password: string },
): Promise<string> {
  const passwordHash = await hashPassword(password);
  return context.database.runAsSystem((transaction) =>
    createUser(context, transaction, { email, passwordHash, emailVerifiedAt: context.clock.now() }),
  );
}

/** Starts a session as a completed sign-in does, and returns its access token. */
export async function seedSession(context: Context, userId: string): Promise<string> {
  const { tokens } = await context.database.runAsUser(userId, (transaction) =>
    createSession(context, transaction, userId, {
      deviceToken: generateToken(),
      deviceName: 'Development script',
      address: '127.0.0.1',
      refreshTokenTransport: 'body',
    }),
  );
  return tokens.accessToken;
}
