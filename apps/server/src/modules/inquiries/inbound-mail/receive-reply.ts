import { replySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import type { Context } from '../../../infrastructure/context';
import { createNotFoundError, createValidationError } from '../../../infrastructure/http/problem';
import { hashToken } from '../../../infrastructure/secret-tokens';
import { addBuyerMessage, runBuyerAction } from '../buyer-actions';
import { parseReplyToken } from '../buyer-links';
import { listMessages } from '../inquiry-rows';
import { extractReply } from './extract-reply';

export async function getInquiryIdByAddress(context: Context, address: string): Promise<string> {
  const replyToken = parseReplyToken(address);
  const inquiry =
    replyToken &&
    (await context.database.runAsSystem((transaction) =>
      transaction
        .selectFrom('inquiries')
        .select('id')
        .where('replyTokenHash', '=', hashToken(replyToken))
        .executeTakeFirst(),
    ));
  if (!inquiry) throw createNotFoundError('conversation');
  return inquiry.id;
}

/** The secret `recipient` address authenticates the buyer, who may write from any address. */
export async function receiveReply(
  context: Context,
  recipient: string,
  rawMessage: Buffer,
): Promise<void> {
  const inquiryId = await getInquiryIdByAddress(context, recipient);
  await runBuyerAction(context, inquiryId, async (transaction, inquiry) => {
    const reply = await extractReply(rawMessage);
    if (!reply) return;
    const [issue] = replySchema.safeParse({ message: reply.body }).error?.issues ?? [];
    if (issue) throw createValidationError('message', issue.message);

    // A sending server repeats a message whose acknowledgement it did not receive.
    const lastMessage = (await listMessages(transaction, inquiry)).at(-1);
    if (lastMessage?.mailText !== reply.mailText) {
      await addBuyerMessage(context, transaction, inquiry, reply);
    }
  });
}
