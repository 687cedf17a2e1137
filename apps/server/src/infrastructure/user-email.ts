import type { Transaction } from './database/database';

export async function getUserEmail(transaction: Transaction, userId: string): Promise<string> {
  const { email } = await transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return email;
}
