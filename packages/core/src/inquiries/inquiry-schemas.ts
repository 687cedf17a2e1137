import { z } from 'zod';
import { emailSchema } from '../accounts/email-schema';
import { createRequiredLineSchema } from '../contacts/text-line-schema';
import { amountMinorSchema } from '../money/money-schemas';
import { MAX_MESSAGE_LENGTH } from './inquiry-message';

const messageTextSchema = z
  .string()
  // A browser submits line breaks as CRLF, but counts each as one character for `maxlength`.
  .overwrite((text) => text.replaceAll('\r\n', '\n'))
  .trim()
  .max(MAX_MESSAGE_LENGTH, 'A message can have at most 10,000 characters.')
  .refine((text) => !text.includes('\0'), 'Remove the unreadable characters from the message.');

const requiredMessageSchema = messageTextSchema.min(1, 'Write a message.');
const optionalMessageSchema = messageTextSchema.default('');

export const revisedOfferSchema = z.object({
  offerMinor: amountMinorSchema,
  message: optionalMessageSchema,
});

export const offerSchema = revisedOfferSchema.extend({ email: emailSchema });
export const replySchema = z.object({ message: requiredMessageSchema });
export const declineSchema = z.object({ message: optionalMessageSchema });

/** A counter or a checkout. */
export const priceProposalSchema = z.object({
  amountMinor: amountMinorSchema,
  message: optionalMessageSchema,
});

export const savedReplySchema = z.object({
  title: createRequiredLineSchema(60, 'Enter a title.'),
  body: requiredMessageSchema,
});

export type Offer = z.output<typeof offerSchema>;
export type RevisedOffer = z.output<typeof revisedOfferSchema>;
export type PriceProposal = z.output<typeof priceProposalSchema>;
