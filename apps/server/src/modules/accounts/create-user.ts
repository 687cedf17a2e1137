import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createFieldError, ProblemError } from '../../infrastructure/http/problem';

interface NewUser {
  email: string;
  passwordHash: string;
  emailVerifiedAt?: Date;
}

export function createEmailTakenError(): ProblemError {
  const message = 'An account already uses this e-mail address.';
  return createFieldError(409, 'email_taken', { path: 'email', message });
}

/** Creates a user in mode `none` and returns its id. `transaction` must have the system scope. */
export async function createUser(
  context: Context,
  transaction: Transaction,
  newUser: NewUser,
): Promise<string> {
  const user = await transaction
    .insertInto('users')
    .values({ ...newUser, email: newUser.email.toLowerCase(), createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) throw createEmailTakenError();
  await transaction.insertInto('securitySettings').values({ userId: user.id }).execute();
  return user.id;
}
