import { createHmac } from 'node:crypto';
import type { Context } from '../../infrastructure/context';
import { generateToken, hashToken } from '../../infrastructure/secret-tokens';
import type { Inquiry } from './inquiry-rows';
import { inboundMailSettings } from './settings';

const REPLY_ADDRESS_PATTERN = /^reply\+([0-9a-f]{32})@/;

/** A private path, a reply address, or a token that line wrapping separated from its path. */
const SECRET_PATTERN =
  /(?<=\/(?:buyer\/threads|buyer\/checkouts|claim)\/|reply\+)[\w-]+|(?<=^[> ]{0,8})[\w-]{43}(?![\w-])/gm;

export function getThreadUrl(context: Context, inquiry: Inquiry): string {
  const threadToken = context.encryption.decrypt(inquiry.threadTokenCiphertext);
  return `${context.configuration.publicUrl}/buyer/threads/${threadToken}`;
}

export function getCheckoutUrl(context: Context, link: { tokenCiphertext: string }): string {
  const token = context.encryption.decrypt(link.tokenCiphertext);
  return `${context.configuration.publicUrl}/buyer/checkouts/${token}`;
}

/** Lowercase, since mail servers may fold case. It allows writing to the thread but not reading. */
function deriveReplyToken(threadToken: string): string {
  return createHmac('sha256', threadToken).update('reply').digest('hex').slice(0, 32);
}

/** Returns the columns of a new private link and reply address. */
export function createThreadTokenFields(
  context: Context,
): Pick<Inquiry, 'threadTokenHash' | 'threadTokenCiphertext' | 'replyTokenHash'> {
  const threadToken = generateToken();
  return {
    threadTokenHash: hashToken(threadToken),
    threadTokenCiphertext: context.encryption.encrypt(threadToken),
    replyTokenHash: hashToken(deriveReplyToken(threadToken)),
  };
}

export function getReplyAddress(context: Context, inquiry: Inquiry): string | undefined {
  const { port, mailDomain } = context.getSettings(inboundMailSettings);
  if (port === undefined) return undefined;
  const replyToken = deriveReplyToken(context.encryption.decrypt(inquiry.threadTokenCiphertext));
  return `reply+${replyToken}@${mailDomain ?? new URL(context.configuration.publicUrl).hostname}`;
}

export function parseReplyToken(address: string): string | undefined {
  return REPLY_ADDRESS_PATTERN.exec(address.toLowerCase())?.[1];
}

/** A mailed reply quotes the buyer's private links, which the seller must not see. */
export function redactBuyerTokens(text: string): string {
  return text.replace(SECRET_PATTERN, '[private]');
}
