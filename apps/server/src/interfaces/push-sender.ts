export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The app route that the notification opens. */
  path: string;
  badgeCount: number;
}

export interface PushFailure {
  /** `token_invalid` is permanent: the token must not be used again. */
  status: 'token_invalid' | 'failed';
  reason: string;
}

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Returns one ticket per message, in the order of `messages`. A ticket is not a delivery. */
  sendMessages(messages: readonly PushMessage[]): Promise<PushTicket[]>;
  /** Returns receipts by id. A receipt that is not available yet is absent from the result. */
  getReceipts(receiptIds: readonly string[]): Promise<Map<string, PushReceipt>>;
}
