export const MAX_MESSAGE_LENGTH = 10_000;

/** How the buyer started the inquiry. */
export const INQUIRY_KINDS = ['offer', 'buy_now', 'lease', 'cart'] as const;
export const MESSAGE_SENDERS = ['buyer', 'seller', 'system'] as const;
export const MESSAGE_KINDS = ['text', 'offer', 'counter', 'checkout', 'decline'] as const;

export type MessageKind = (typeof MESSAGE_KINDS)[number];
