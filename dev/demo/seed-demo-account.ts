import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Fakes } from '../create-fakes';
import { seedUser } from '../seed/seed-user';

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
}
