import { addMinutes } from 'date-fns';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { generateToken, hashToken } from '../../infrastructure/secret-tokens';

export const TOKEN_LIFETIME_MINUTES = {
  second_factor: 30,
  webauthn: 10,
  sign_in_code: 5,
  verify_email: 24 * 60,
  reset_password: 60,
};

type TokenPurpose = keyof typeof TOKEN_LIFETIME_MINUTES;

interface TokenSubject {
  userId: string;
  email?: string | null;
}

export async function createOneTimeToken(
  context: Context,
  transaction: Transaction,
  purpose: TokenPurpose,
  { userId, email, token = generateToken() }: TokenSubject & { token?: string },
): Promise<string> {
  const expiresAt = addMinutes(context.clock.now(), TOKEN_LIFETIME_MINUTES[purpose]);
  await transaction
    .insertInto('oneTimeTokens')
    .values({ tokenHash: hashToken(token), userId, purpose, email, expiresAt })
    .execute();
  return token;
}

export function findOneTimeToken(
  context: Context,
  purpose: TokenPurpose,
  token: string,
): Promise<TokenSubject | undefined> {
  return context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('oneTimeTokens')
      .select(['userId', 'email'])
      .where('tokenHash', '=', hashToken(token))
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', context.clock.now())
      .executeTakeFirst(),
  );
}

/** Of concurrent calls with the same `token`, at most one receives its subject. */
export function consumeOneTimeToken(
  context: Context,
  transaction: Transaction,
  purpose: TokenPurpose,
  token: string,
): Promise<TokenSubject | undefined> {
  return transaction
    .deleteFrom('oneTimeTokens')
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', context.clock.now())
    .returning(['userId', 'email'])
    .executeTakeFirst();
}

/** Deletes the user's tokens for `purpose`, or all of them. */
export async function deleteOneTimeTokens(
  transaction: Transaction,
  userId: string,
  purpose?: TokenPurpose,
): Promise<void> {
  const query = transaction.deleteFrom('oneTimeTokens').where('userId', '=', userId);
  await (purpose ? query.where('purpose', '=', purpose) : query).execute();
}
