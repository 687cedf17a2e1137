import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Transaction } from '../database/database';
import { defineTask } from '../queue/tasks';
import { renderMail, type MailContent } from './render-mail';

const sendMailTask = defineTask<{ mailId: string }>('send-mail');

/** Sends the messages if the transaction commits. Works in either scope. */
export async function enqueueMail(
  context: Context,
  transaction: Transaction,
  contents: MailContent | MailContent[],
): Promise<void> {
  const ciphertexts = [contents]
    .flat()
    .map((content) => context.encryption.encrypt(JSON.stringify(content)));
  const mailIds = ciphertexts.map(() => randomUUID());
  await sql`
    INSERT INTO outgoing_mail (id, content_ciphertext)
    SELECT * FROM unnest(${mailIds}::uuid[], ${ciphertexts}::text[])
  `.execute(transaction);
  await sendMailTask.enqueueMany(
    transaction,
    mailIds.map((mailId) => ({ payload: { mailId } })),
  );
}

export const sendMailHandler = sendMailTask.createHandler(async (context, { mailId }) => {
  const row = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('outgoingMail')
      .select('contentCiphertext')
      .where('id', '=', mailId)
      .executeTakeFirst(),
  );
  if (!row) return;
  const content = JSON.parse(context.encryption.decrypt(row.contentCiphertext)) as MailContent;
  if ((await context.mailer.sendMail(renderMail(content))) === 'refused') {
    context.logger.warn({ mailId }, 'The SMTP server refused the message permanently');
  }
  await context.database.runAsSystem((transaction) =>
    transaction.deleteFrom('outgoingMail').where('id', '=', mailId).execute(),
  );
});
