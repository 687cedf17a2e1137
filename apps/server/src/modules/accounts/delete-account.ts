import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { defineExtensionPoint } from '../../infrastructure/extensions';
import { ProblemError } from '../../infrastructure/http/problem';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import { revokeSessions } from './sessions/revoke-sessions';

/** Both methods run in the deletion's transaction, which has the system scope. */
interface AccountDeletionHook {
  /** Returns a sentence that tells the user what prevents the deletion, if anything does. */
  findBlocker?(transaction: Transaction, userId: string): Promise<string | undefined>;
  /** Removes what `ON DELETE CASCADE` does not, such as records at a provider. */
  eraseData?(context: Context, transaction: Transaction, userId: string): Promise<void>;
}

export const accountDeletionHooks = defineExtensionPoint<AccountDeletionHook>();

export async function findDeletionBlockers(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const blockers = [];
  for (const hook of context.getExtensions(accountDeletionHooks)) {
    blockers.push(await hook.findBlocker?.(transaction, userId));
  }
  return blockers.filter((blocker) => blocker !== undefined);
}

export function deleteAccount(context: Context, userId: string): Promise<void> {
  const hooks = context.getExtensions(accountDeletionHooks);
  return context.database.runAsSystem(async (transaction) => {
    // This lock conflicts with foreign key checks, so no name can arrive after the blockers ran.
    const { email } = await transaction
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow();

    const detail = (await findDeletionBlockers(context, transaction, userId)).join(' ');
    if (detail) throw new ProblemError(409, 'account_not_empty', detail);

    for (const hook of hooks) await hook.eraseData?.(context, transaction, userId);
    await revokeSessions(transaction, userId);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await enqueueMail(context, transaction, {
      to: email,
      subject: 'Your account was deleted',
      paragraphs: [
        'Your Domain Manager account and its data were deleted. We keep only the records of past payments and sales that our accounts require.',
      ],
    });
  });
}
