import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context';
import { consumeRateLimit, getAddressKey, type RateLimit } from '../../infrastructure/rate-limit';

function defineLimit(name: string, maxCount: number, windowSeconds: number): RateLimit {
  return { name: `inquiries-${name}`, maxCount, windowSeconds };
}

const ADDRESS_AND_NAME_LIMIT = defineLimit('address-and-name', 25, secondsInHour);
const ADDRESS_LIMIT = defineLimit('address', 100, secondsInHour);
const MAILBOX_AND_NAME_LIMIT = defineLimit('mailbox-and-name', 5, secondsInDay);
const MAILBOX_LIMIT = defineLimit('mailbox', 20, secondsInDay);
const NAME_LIMIT = defineLimit('name', 100, secondsInHour);

/** Keyed by inquiry. */
export const BUYER_ACTION_LIMIT = defineLimit('buyer-actions', 20, secondsInHour);
export const SELLER_MESSAGE_LIMIT = defineLimit('seller-messages', 40, secondsInDay);

/** Limits new inquiries by client address only, so that nobody can keep others from buying. */
export async function consumePurchaseLimits(
  context: Context,
  { address, name }: { address: string; name: string },
): Promise<void> {
  const addressKey = getAddressKey(address);
  await consumeRateLimit(context, ADDRESS_AND_NAME_LIMIT, `${addressKey} ${name}`);
  await consumeRateLimit(context, ADDRESS_LIMIT, addressKey);
}

/** An offer causes mail, so it is also limited by the recipient's mailbox and by name. */
export async function consumeOfferLimits(
  context: Context,
  { address, email, name }: { address: string; email: string; name: string },
): Promise<void> {
  // Most providers deliver "a.b+tag@" and "ab@" to one mailbox.
  const mailbox = email.replace(/\+.*@/, '@').replaceAll('.', '');
  // A request that one limit refuses does not count towards the later, shared ones.
  await consumePurchaseLimits(context, { address, name });
  await consumeRateLimit(context, MAILBOX_AND_NAME_LIMIT, `${mailbox} ${name}`);
  await consumeRateLimit(context, MAILBOX_LIMIT, mailbox);
  await consumeRateLimit(context, NAME_LIMIT, name);
}
