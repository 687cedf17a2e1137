import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Fakes } from '../create-fakes';
import { seedContact } from '../seed/seed-contact';
import { seedPaymentProfile } from '../seed/seed-payment-profile';
import { seedUser } from '../seed/seed-user';
import { seedDemoDomains } from './domains';
import { seedDemoExternalDomains } from './external-domains';
import { seedDemoInsights } from './insights';
import { seedDemoPayments } from './payments';
import { seedDemoSales } from './sales';
import { seedDemoZonesAndListings } from './zones-and-listings';
import { seedDemoTransfers } from './transfers';

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'ten-thousand-names' };

/** Creates the demo account unless it exists. */
export async function seedDemoAccount(context: Context, fakes: Fakes): Promise<void> {
  const existingUser = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', DEMO_CREDENTIALS.email)
      .executeTakeFirst(),
  );
  if (existingUser) return;
  console.log('Creating the demo account...');
  const userId = await seedUser(context, DEMO_CREDENTIALS);
  const contactId = await seedContact(context, userId);
  await seedPaymentProfile(context, fakes, userId);
  await seedDemoPayments(context, fakes, userId);
  const seedRemainingDomains = await seedDemoDomains(context, fakes, userId, contactId);
  await seedDemoZonesAndListings(context, userId);
  await seedDemoSales(context, fakes, userId, DEMO_CREDENTIALS);
  await seedDemoInsights(context, userId);
  await seedDemoExternalDomains(context, fakes, userId);
  await seedDemoTransfers(context, fakes, { userId, email: DEMO_CREDENTIALS.email });
  await seedRemainingDomains();
}
