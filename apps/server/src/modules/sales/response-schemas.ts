import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { PAYOUT_STATUSES } from '@domain-manager/core/sales/payout-status';
import { SALE_STATUSES } from '@domain-manager/core/sales/sale-status';
import { z } from 'zod';

const commonSaleSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  status: z.enum(SALE_STATUSES),
  priceMinor: z.number(),
  currency: currencySchema,
  disputed: z.boolean(),
  createdAt: z.date(),
});

export const saleSchema = commonSaleSchema.extend({
  inquiryId: z.uuid(),
  feeMinor: z.number(),
  leaseMonthCount: z.number().nullable(),
  buyerEmail: z.string(),
  deliveryDueAt: z
    .date()
    .nullable()
    .describe('For a name at another registrar, the deadline for starting its transfer in'),
  deliveredAt: z.date().nullable(),
  claimedAt: z.date().nullable(),
  refundRequestedAt: z.date().nullable(),
});

export const payoutSchema = z.object({
  id: z.uuid(),
  saleId: z.uuid(),
  name: z.string(),
  amountMinor: z.number().describe('After the fee'),
  currency: currencySchema,
  status: z.enum(PAYOUT_STATUSES),
  dueAt: z.date(),
  paidAt: z.date().nullable(),
});

export const balanceSchema = z.object({
  currency: currencySchema,
  upcomingMinor: z.number().describe('Earned, and neither paid out nor frozen'),
  frozenMinor: z.number(),
  paidMinor: z.number(),
});

const installmentSchema = z.object({
  number: z.number(),
  amountMinor: z.number(),
  dueAt: z.date(),
  paidAt: z.date().nullable(),
});

const leaseProgressSchema = z.object({
  installments: z.array(installmentSchema),
  paidMinor: z.number(),
  nextInstallment: installmentSchema.nullable(),
  defaultsAt: z
    .date()
    .nullable()
    .describe('When the name returns to the seller, if a payment is overdue'),
});

export const leaseSchema = commonSaleSchema.extend({
  ...leaseProgressSchema.shape,
  role: z.enum(['seller', 'buyer']),
});

export type Payout = z.output<typeof payoutSchema>;
export type Balance = z.output<typeof balanceSchema>;
export type LeaseProgress = z.output<typeof leaseProgressSchema>;
export type Lease = z.output<typeof leaseSchema>;
