import {
  INQUIRY_KINDS,
  MESSAGE_KINDS,
  MESSAGE_SENDERS,
} from '@domain-manager/core/inquiries/inquiry-message';
import { INQUIRY_STATUSES } from '@domain-manager/core/inquiries/inquiry-status';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { z } from 'zod';

const inquirySchema = z.object({
  id: z.uuid(),
  listingId: z.uuid(),
  name: z.string(),
  kind: z.enum(INQUIRY_KINDS),
  status: z.enum(INQUIRY_STATUSES),
  unread: z.boolean(),
  buyerEmail: z.string(),
  offerMinor: z.number(),
  currency: currencySchema,
  createdAt: z.date(),
  updatedAt: z.date(),
});

export const inquirySummarySchema = inquirySchema.extend({
  preview: z.string().nullable().describe('The start of the latest message that has text'),
});

export const checkoutLinkSchema = z.object({
  id: z.uuid(),
  inquiryId: z.uuid(),
  amountMinor: z.number(),
  leaseMonthCount: z.number().nullable(),
  url: z.string(),
  expiresAt: z.date(),
  paid: z.boolean(),
});

export const feePolicySchema = z.object({ feePercent: z.number(), minFeeMinor: z.number() });

const messageSchema = z.object({
  id: z.number(),
  from: z.enum(MESSAGE_SENDERS),
  kind: z.enum(MESSAGE_KINDS),
  body: z.string(),
  priceMinor: z.number().nullable(),
  automatic: z.boolean(),
  mailText: z.string().nullable().describe('The whole text of a reply that came by e-mail'),
  sentAt: z.date(),
});

export const inquiryThreadSchema = inquirySchema.extend({
  buyerUnsubscribed: z.boolean(),
  counterExpiresAt: z.date().nullable().describe('Until when the latest counter can be accepted'),
  listing: z.object({
    priceMinor: z.number().nullable(),
    minOfferMinor: z.number().nullable(),
    currency: currencySchema,
    isExternal: z
      .boolean()
      .describe('The name is at another registrar, so the seller pays for its transfer in'),
  }),
  messages: z.array(messageSchema),
  // The app stores threads on the device, so the link's URL is omitted.
  checkoutLink: checkoutLinkSchema.omit({ url: true }).nullable().describe('The open link'),
  otherOffers: z.array(
    inquirySchema.pick({
      id: true,
      buyerEmail: true,
      offerMinor: true,
      currency: true,
      status: true,
      createdAt: true,
    }),
  ),
  saleRestriction: z.string().nullable().describe('Why the name cannot be sold now'),
  saleId: z.uuid().nullable(),
  costMinor: z
    .number()
    .nullable()
    .describe("What the name cost, if known in the inquiry's currency"),
  feePolicy: feePolicySchema,
  checkoutLinkDays: z.number(),
});

export type InquirySummary = z.output<typeof inquirySummarySchema>;
export type CheckoutLinkView = z.output<typeof checkoutLinkSchema>;
export type InquiryThread = z.output<typeof inquiryThreadSchema>;
