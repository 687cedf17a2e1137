import { randomUUID } from 'node:crypto';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { createOrder } from '@domain-manager/server/modules/orders/create-order';
import { quoteItems } from '@domain-manager/server/modules/orders/quote-items';
import { listPaymentProfiles } from '@domain-manager/server/modules/payments/read-profiles';
import {
  enqueueLifecycleTasks,
  reconcileNamesTask,
} from '@domain-manager/server/modules/renewals/tasks';
import { createTransfers } from '@domain-manager/server/modules/transfers/incoming/create-transfers';
import { createPush } from '@domain-manager/server/modules/transfers/pushes/create-push';
import type { Fakes } from '../create-fakes';
import { seedAccount } from '../seed/seed-account';
import { seedContact } from '../seed/seed-contact';

const TRANSFER_PAIRS = [
  { name: 'plumledger.app', authCode: 'k4#Tq9!vLm2x' },
  { name: 'quarrylane.com', authCode: 'Zr8&pW1$hd6N' },
  { name: 'tidewaterpress.net', authCode: 'wrong-7Hs2' },
];

async function seedTransfersIn(context: Context, userId: string): Promise<void> {
  const { names } = await createTransfers(context, userId, TRANSFER_PAIRS);
  const { quotedItems } = await quoteItems(
    context,
    userId,
    names.map((name) => ({ name, kind: 'transfer' })),
  );
  await context.database.runAsSystem(async (transaction) => {
    const [profile] = await listPaymentProfiles(transaction, userId);
    if (!profile) throw new Error(`User ${userId} has no payment profile`);
    await createOrder(context, transaction, {
      userId,
      paymentProfileId: profile.id,
      idempotencyKey: 'demo-transfers',
      source: 'cart',
      items: quotedItems,
    });
  });
}

async function seedTransferOut(context: Context, fakes: Fakes, userId: string): Promise<void> {
  const { name } = await context.database.runAsUser(userId, (transaction) =>
    transaction
      .selectFrom('domains')
      .select('name')
      .where((builder) =>
        builder.and({
          userId,
          tld: 'com',
          status: 'active',
          locked: false,
          forSale: false,
          registrar: null,
        }),
      )
      .orderBy('registeredAt')
      .limit(1)
      .executeTakeFirstOrThrow(),
  );
  await fakes.registry.startTransferOut(name);
  await context.database.runAsSystem((transaction) =>
    reconcileNamesTask.enqueue(transaction, { names: [name] }),
  );
}

async function seedPush(context: Context, fakes: Fakes, recipientEmail: string): Promise<void> {
  const email = 'studio@example.org';
  const names = ['lanternfield.studio', 'lanternfield.design'];
  const { userId } = await seedAccount(context, fakes, { email, password: randomUUID(), names });
  await createPush(
    context,
    { userId, email, isEmailVerified: true },
    { recipientEmail, selection: { names } },
  );
}

/** Starts transfers, a push and reminders. The worker carries them out and sends the notifications. */
export async function seedDemoTransfers(
  context: Context,
  fakes: Fakes,
  { userId, email }: { userId: string; email: string },
): Promise<void> {
  await seedContact(context, userId, { organization: 'Ellery Holdings LLC' });
  await seedTransfersIn(context, userId);
  await seedTransferOut(context, fakes, userId);
  await seedPush(context, fakes, email);
  await context.database.runAsSystem((transaction) =>
    enqueueLifecycleTasks(transaction, [{ userId }]),
  );
}
