import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Fakes } from '../create-fakes';
import { seedSession, seedUser } from './seed-user';

export interface AccountSeed {
  email: string;
  password: string;
  names?: string[];
  domainCount?: number;
}

export interface SeededAccount {
  userId: string;
  accessToken: string;
}

/** Creates a verified account with a contact, an approving card and active domains. */
export async function seedAccount(
  context: Context,
  fakes: Fakes,
  seed: AccountSeed,
): Promise<SeededAccount> {
  const userId = await seedUser(context, seed);
  return { userId, accessToken: await seedSession(context, userId) };
}
