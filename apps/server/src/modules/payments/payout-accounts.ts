import type { Context } from '../../infrastructure/context';
import { publishUserEvent } from '../../infrastructure/events';
import { callGateway } from './call-gateway';
import { syncPayoutTask } from './tasks';

interface PayoutAccount {
  accountRef: string;
  payoutsEnabled: boolean;
}

interface OnboardingRequest {
  userId: string;
  email: string;
  /** ISO 3166-1 alpha-2. Ignored once the account exists. */
  countryCode: string;
  /** An HTTP URL; see `resolveReturnUrl`. */
  returnUrl: string;
}

async function findAccountRef(context: Context, userId: string): Promise<string | undefined> {
  const account = await context.database.runAsUser(userId, (transaction) =>
    transaction
      .selectFrom('payoutAccounts')
      .select('accountRef')
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
  return account?.accountRef;
}

async function createAccount(
  context: Context,
  { userId, email, countryCode }: OnboardingRequest,
): Promise<string> {
  const { accountRef } = await callGateway(context, (gateway) =>
    gateway.createPayoutAccount({
      idempotencyKey: `payout-account:${userId}:${countryCode}`,
      email,
      countryCode,
    }),
  );
  // The no-op update makes the statement return the row of a concurrent request.
  const account = await context.database.runAsUser(userId, (transaction) =>
    transaction
      .insertInto('payoutAccounts')
      .values({ userId, accountRef })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
      .returning('accountRef')
      .executeTakeFirstOrThrow(),
  );
  return account.accountRef;
}

/** Returns the URL of the gateway's page where the seller enters identity and bank details. */
export async function startPayoutOnboarding(
  context: Context,
  request: OnboardingRequest,
): Promise<string> {
  const accountRef =
    (await findAccountRef(context, request.userId)) ?? (await createAccount(context, request));
  const { url } = await callGateway(context, (gateway) =>
    gateway.createOnboardingLink({ accountRef, returnUrl: request.returnUrl }),
  );
  return url;
}

/** Reads the account from the gateway, and resumes waiting payouts when it becomes enabled. */
export async function syncPayoutAccount(
  context: Context,
  userId: string,
): Promise<PayoutAccount | undefined> {
  const accountRef = await findAccountRef(context, userId);
  if (!accountRef) return undefined;
  const { payoutsEnabled } = await context.paymentGateway.getPayoutAccount(accountRef);

  await context.database.runAsUser(userId, async (transaction) => {
    const changedAccount = await transaction
      .updateTable('payoutAccounts')
      .set({ payoutsEnabled })
      .where('userId', '=', userId)
      .where('payoutsEnabled', '<>', payoutsEnabled)
      .returning('userId')
      .executeTakeFirst();
    if (!changedAccount) return;
    await publishUserEvent(transaction, userId, { type: 'payouts' });
    if (!payoutsEnabled) return;
    const payouts = await transaction
      .selectFrom('payouts')
      .select('id')
      .where('userId', '=', userId)
      .where('status', '=', 'requested')
      .execute();
    await syncPayoutTask.enqueueMany(
      transaction,
      payouts.map(({ id }) => ({ payload: { payoutId: id } })),
    );
  });
  return { accountRef, payoutsEnabled };
}
