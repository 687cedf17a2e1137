import type { Context } from '../../../infrastructure/context';
import { isConstraintViolation, type Transaction } from '../../../infrastructure/database/database';
import { enqueueMail } from '../../../infrastructure/mail/outbox';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { getUserEmail } from '../../../infrastructure/user-email';
import { createEmailTakenError } from '../create-user';
import { createExpiredLinkError } from '../errors';
import { consumeOneTimeToken, createOneTimeToken, deleteOneTimeTokens } from '../one-time-tokens';
import type { SessionActor } from '../principal';
import { MAILED_LINK_LIMIT } from '../rate-limits';
import { recordSecurityEvent } from '../record-security-event';

/** Mails the link that makes `email` the user's verified address. Earlier links stop working. */
export async function sendVerificationLink(
  context: Context,
  transaction: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  await deleteOneTimeTokens(transaction, userId, 'verify_email');
  const token = await createOneTimeToken(context, transaction, 'verify_email', { userId, email });
  await enqueueMail(context, transaction, {
    to: email,
    subject: 'Confirm your e-mail address',
    paragraphs: [
      'Confirm that this is the address for your Domain Manager account. The link works for 24 hours.',
      "If you didn't ask for it, ignore this message.",
    ],
    action: {
      label: 'Confirm address',
      url: `${context.configuration.appUrl}/verify-email#${token}`,
    },
  });
}

/** @param email The current address, to verify it, or another one, to change to it. */
export async function requestEmailVerification(
  context: Context,
  actor: SessionActor,
  email: string,
): Promise<void> {
  await consumeRateLimit(context, MAILED_LINK_LIMIT, actor.userId);
  await consumeRateLimit(context, MAILED_LINK_LIMIT, email);
  await context.database.runAsUser(actor.userId, async (transaction) => {
    await sendVerificationLink(context, transaction, actor.userId, email);
    if (email === actor.email) return;
    await recordSecurityEvent(context, transaction, actor, {
      type: 'email_change_requested',
      detail: email,
    });
  });
}

export function verifyEmail(
  context: Context,
  token: string,
  address: string,
): Promise<{ email: string }> {
  return context.database.runAsSystem(async (transaction) => {
    const { userId, email } =
      (await consumeOneTimeToken(context, transaction, 'verify_email', token)) ?? {};
    if (!userId || !email) throw createExpiredLinkError();

    const isChange = email !== (await getUserEmail(transaction, userId));
    if (isChange) await deleteOneTimeTokens(transaction, userId, 'reset_password');
    // Recorded before the update, so that the mail goes to the previous address.
    const type = isChange ? 'email_changed' : 'email_verified';
    await recordSecurityEvent(context, transaction, { userId, address }, { type, detail: email });
    await transaction
      .updateTable('users')
      .set({ email, emailVerifiedAt: context.clock.now() })
      .where('id', '=', userId)
      .execute()
      .catch((error: unknown) => {
        throw isConstraintViolation(error, 'users_email_key') ? createEmailTakenError() : error;
      });
    return { email };
  });
}
