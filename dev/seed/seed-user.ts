import type { Context } from '@domain-manager/server/infrastructure/context';
import { signAccessToken } from '@domain-manager/server/modules/accounts/authentication';

/** Creates a verified user in mode `none` and returns its id. */
export async function seedUser(
  context: Context,
  { email }: { email: string; password: string },
): Promise<string> {
  const user = await context.database.runAsSystem((transaction) =>
    transaction
      .insertInto('users')
      .values({ email, createdAt: context.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  return user.id;
}

/** Starts a session as a completed sign-in does, and returns its access token. */
export function seedSession(context: Context, userId: string): Promise<string> {
  return signAccessToken(context, userId);
}
