import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { defineExtensionPoint } from '../../../infrastructure/extensions';
import { enqueueMail } from '../../../infrastructure/mail/outbox';
import { defineTask } from '../../../infrastructure/queue/tasks';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { createExpiredLinkError } from '../errors';
import { consumeOneTimeToken, createOneTimeToken, findOneTimeToken } from '../one-time-tokens';
import { MAILED_LINK_LIMIT } from '../rate-limits';
import { recordSecurityEvent } from '../record-security-event';
import { startTransferHold } from '../transfer-hold';
import { replacePasswordHash } from './change-password';
import { hashPassword } from './password-hash';
import { requireStrongPassword } from './password-strength';

/** Revokes another module's credentials, in the transaction of a password reset. */
export const passwordResetHooks =
  defineExtensionPoint<(transaction: Transaction, userId: string) => Promise<void>>();

const sendResetLinkTask = defineTask<{ email: string }>('send-password-reset-link');

/** The task looks the account up, so neither the response nor its timing depends on one existing. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await consumeRateLimit(context, MAILED_LINK_LIMIT, email);
  await context.database.runAsSystem((transaction) =>
    sendResetLinkTask.enqueue(transaction, { email }),
  );
}

export const sendResetLinkHandler = sendResetLinkTask.createHandler((context, { email }) =>
  context.database.runAsSystem(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select(['id as userId', 'email'])
      .where('email', '=', email)
      .where('passwordHash', 'is not', null)
      .executeTakeFirst();
    if (!user) return;
    const token = await createOneTimeToken(context, transaction, 'reset_password', user);
    await enqueueMail(context, transaction, {
      to: email,
      subject: 'Reset your password',
      paragraphs: [
        'This link works once, for one hour.',
        "If you didn't ask for it, ignore this message. Your password stays the same.",
      ],
      // A browser does not send the fragment, so the token reaches no proxy log.
      action: {
        label: 'Choose a new password',
        url: `${context.configuration.appUrl}/reset-password#${token}`,
      },
    });
  }),
);

/** Starts no session, so the next sign-in still requires the second factor. */
export async function resetPassword(
  context: Context,
  { token, password }: { token: string; password: string },
  address: string,
): Promise<void> {
  const { userId, email } = (await findOneTimeToken(context, 'reset_password', token)) ?? {};
  if (!userId || !email) throw createExpiredLinkError();
  await requireStrongPassword(context, password, email);
  const passwordHash = await hashPassword(password);

  await context.database.runAsUser(userId, async (transaction) => {
    if (!(await consumeOneTimeToken(context, transaction, 'reset_password', token))) {
      throw createExpiredLinkError();
    }
    await replacePasswordHash(transaction, userId, passwordHash);
    await transaction
      .updateTable('users')
      .set({ emailVerifiedAt: sql`coalesce(email_verified_at, ${context.clock.now()})` })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('apiTokens').where('userId', '=', userId).execute();
    for (const runHook of context.getExtensions(passwordResetHooks)) {
      await runHook(transaction, userId);
    }
    await startTransferHold(context, transaction, userId);
    await recordSecurityEvent(
      context,
      transaction,
      { userId, address },
      { type: 'password_reset' },
    );
  });
}
