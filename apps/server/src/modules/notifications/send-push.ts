import { subHours, subMinutes } from 'date-fns';
import { truncate } from 'es-toolkit/compat';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { matchAny } from '../../infrastructure/match-any';
import type { PushReceipt, PushTicket } from '../../interfaces/push-sender';
import {
  MAX_SEPARATE_MESSAGE_COUNT,
  formatNotification,
  formatSummary,
} from './format-notification';
import { countUnreadNotifications } from './read-state';

/** Expo advises reading receipts after 15 minutes and deletes them after 24 hours. */
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;
const RECEIPT_BATCH_SIZE = 3000;
/** Keeps the payload under the 4,096 bytes that Apple and Google accept. */
const MAX_TEXT_LENGTH = 300;

async function handleFailures(
  context: Context,
  transaction: Transaction,
  outcomes: { token: string; result: PushTicket | PushReceipt | undefined }[],
): Promise<void> {
  const invalidTokens: string[] = [];
  for (const { token, result } of outcomes) {
    if (result?.status === 'token_invalid') invalidTokens.push(token);
    if (result?.status === 'failed') context.logger.warn({ reason: result.reason }, 'Push failed');
  }
  if (invalidTokens.length > 0) {
    await transaction.deleteFrom('pushTokens').where('token', 'in', invalidTokens).execute();
  }
}

export async function sendPush(
  context: Context,
  { userId, notificationIds }: { userId: string; notificationIds: string[] },
): Promise<void> {
  const messages = await context.database.runAsUser(userId, async (transaction) => {
    const devices = await transaction
      .selectFrom('pushTokens')
      .select('token')
      .where('userId', '=', userId)
      .execute();
    if (devices.length === 0) return [];
    const rows = await transaction
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', matchAny(notificationIds))
      .orderBy('sequenceNumber')
      .execute();
    const { unreadCount } = await countUnreadNotifications(transaction, userId);
    const contents =
      rows.length > MAX_SEPARATE_MESSAGE_COUNT
        ? [formatSummary(rows)]
        : rows.map(formatNotification);
    return devices.flatMap(({ token }) =>
      contents.map(({ title, body, link }) => ({
        token,
        title: truncate(title, { length: MAX_TEXT_LENGTH }),
        body: truncate(body, { length: MAX_TEXT_LENGTH }),
        path: link,
        badgeCount: unreadCount,
      })),
    );
  });
  if (messages.length === 0) return;

  const tickets = await context.pushSender.sendMessages(messages);
  const outcomes = messages.map(({ token }, index) => ({ token, result: tickets[index] }));
  const sentAt = context.clock.now();
  const acceptedTickets = outcomes.flatMap(({ token, result }) =>
    result?.status === 'accepted' ? { receiptId: result.receiptId, token, sentAt } : [],
  );
  await context.database.runAsSystem(async (transaction) => {
    if (acceptedTickets.length > 0) {
      await transaction.insertInto('pushTickets').values(acceptedTickets).execute();
    }
    await handleFailures(context, transaction, outcomes);
  });
}

/** Reads the due receipts and deletes the tokens of devices that no longer accept messages. */
export async function checkPushReceipts(context: Context): Promise<void> {
  const now = context.clock.now();
  let lastReceiptId: string | undefined = '';
  while (lastReceiptId !== undefined) {
    const cursor: string = lastReceiptId;
    const tickets = await context.database.runAsSystem((transaction) =>
      transaction
        .selectFrom('pushTickets')
        .selectAll()
        .where('sentAt', '<=', subMinutes(now, RECEIPT_DELAY_MINUTES))
        .where('receiptId', '>', cursor)
        .orderBy('receiptId')
        .limit(RECEIPT_BATCH_SIZE)
        .execute(),
    );
    lastReceiptId = tickets[RECEIPT_BATCH_SIZE - 1]?.receiptId;
    if (tickets.length === 0) return;

    const receipts = await context.pushSender.getReceipts(tickets.map((row) => row.receiptId));
    const outcomes = tickets
      .map((ticket) => ({ ...ticket, result: receipts.get(ticket.receiptId) }))
      .filter(({ result, sentAt }) => result ?? sentAt < subHours(now, RECEIPT_RETENTION_HOURS));
    if (outcomes.length === 0) continue;
    await context.database.runAsSystem(async (transaction) => {
      await handleFailures(context, transaction, outcomes);
      const receiptIds = outcomes.map((outcome) => outcome.receiptId);
      await transaction.deleteFrom('pushTickets').where('receiptId', 'in', receiptIds).execute();
    });
  }
}
