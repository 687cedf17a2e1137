import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Fakes } from '../create-fakes';
import { seedContact } from './seed-contact';
import { seedDomains } from './seed-domains';
import { seedPaymentProfile } from './seed-payment-profile';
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
  const contactId = await seedContact(context, userId);
  await seedPaymentProfile(context, fakes, userId);
  await seedDomains(context, fakes, userId, { ...seed, getFields: () => ({ contactId }) });
  return { userId, accessToken: await seedSession(context, userId) };
}
