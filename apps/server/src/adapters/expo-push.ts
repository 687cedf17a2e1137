import {
  Expo,
  type ExpoClientOptions,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
} from 'expo-server-sdk';

import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../interfaces/push-sender';

function toExpoMessage({ token, title, body, path, badgeCount }: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data: { path },
    badge: badgeCount,
    sound: 'default',
    channelId: 'default',
    // Android holds a message of normal priority while the device is idle.
    priority: 'high',
  };
}

function toPushFailure({ details, message }: ExpoPushErrorReceipt): PushFailure {
  return {
    status: details?.error === 'DeviceNotRegistered' ? 'token_invalid' : 'failed',
    reason: details?.error ?? message,
  };
}

/** `options.accessToken` is required when the Expo project has enhanced push security enabled. */
export function createExpoPushSender(options: Partial<ExpoClientOptions>): PushSender {
  const expo = new Expo(options);
  return {
    async sendMessages(messages) {
      const ticketChunks = await Promise.all(
        expo
          .chunkPushNotifications(messages.map(toExpoMessage))
          .map((chunk) => expo.sendPushNotificationsAsync(chunk)),
      );
      return ticketChunks
        .flat()
        .map((ticket): PushTicket =>
          ticket.status === 'ok'
            ? { status: 'accepted', receiptId: ticket.id }
            : toPushFailure(ticket),
        );
    },

    async getReceipts(receiptIds) {
      const receiptChunks = await Promise.all(
        expo
          .chunkPushNotificationReceiptIds([...receiptIds])
          .map((chunk) => expo.getPushNotificationReceiptsAsync(chunk)),
      );
      return new Map<string, PushReceipt>(
        receiptChunks
          .flatMap((receipts) => Object.entries(receipts))
          .map(([receiptId, receipt]) => [
            receiptId,
            receipt.status === 'ok' ? { status: 'delivered' } : toPushFailure(receipt),
          ]),
      );
    },
  };
}
