import { domainFilterSchema } from '@domain-manager/core/domains/domain-filter-schema';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { CASH_FLOW_KINDS } from '@domain-manager/core/reports/cash-flow-kind';
import { RENEWAL_SUGGESTIONS } from '@domain-manager/core/reports/suggest-renewal';
import { z } from 'zod';

export const scopeQuerySchema = domainFilterSchema.pick({ portfolioId: true });
export type ReportScope = z.output<typeof scopeQuerySchema> & { userId: string };

export const periodQuerySchema = scopeQuerySchema.extend({
  year: z.coerce.number().int().min(1000).max(9998),
  quarter: z.coerce.number().int().min(1).max(4).optional(),
  currency: currencySchema.optional(),
});
export type PeriodQuery = z.output<typeof periodQuerySchema>;

export const queueQuerySchema = domainFilterSchema
  .pick({ portfolioId: true, groupId: true, autoRenew: true })
  .extend({ dayCount: z.coerce.number().int().min(1).max(366).default(30) });
export type QueueQuery = z.output<typeof queueQuerySchema>;

const moneySchema = z.object({ amountMinor: z.number(), currency: currencySchema });
const lifetimeCostSchema = z.array(moneySchema).describe('One amount per currency');

const figureSchema = z.object({
  domainCount: z.number(),
  renewalMinor: z.number().describe('The price of renewing these domains for one year, in USD'),
  filter: z.record(z.string(), z.string()).describe('The query of GET /v1/domains that lists them'),
});
export type Figure = z.output<typeof figureSchema>;

const breakdownSchema = z.array(figureSchema.extend({ label: z.string() }));

export const RISK_KINDS = [
  'redemption',
  'expired',
  'renewalOverdue',
  'expiring',
  'unlocked',
] as const;
export type RiskKind = (typeof RISK_KINDS)[number];

const holdingsSchema = z.object({
  total: figureSchema,
  unpricedCount: z.number().describe('Domains without a known renewal price'),
  upcomingRenewals: figureSchema,
  months: z.array(figureSchema.extend({ month: z.string(), autoRenewMinor: z.number() })),
  extensions: breakdownSchema,
  registrars: breakdownSchema,
  risks: z.array(figureSchema.omit({ renewalMinor: true }).extend({ kind: z.enum(RISK_KINDS) })),
});
export type Holdings = z.output<typeof holdingsSchema>;

const cashFlowSchema = z.object({
  purchaseMinor: z.number(),
  renewalMinor: z.number(),
  expenseCount: z.number(),
  salesMinor: z.number().describe('Payments received less those reversed, after fees'),
  saleCount: z.number(),
});
export type CashFlow = z.output<typeof cashFlowSchema>;

const yearSchema = cashFlowSchema.extend({
  year: z.number(),
  currency: currencySchema,
  quarters: z.array(cashFlowSchema),
  soldCount: z.number().describe('Names sold or leased out in the year, in any currency'),
  heldCount: z.number().describe('Names held at any time in the year'),
});
export type YearReport = z.output<typeof yearSchema>;

export const insightsSchema = holdingsSchema.extend({ asOf: z.date(), years: z.array(yearSchema) });

export const expenseSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(CASH_FLOW_KINDS).describe('The amount of a refund or a chargeback is negative'),
  paidAt: z.date(),
  ...moneySchema.shape,
});
export type Expense = z.output<typeof expenseSchema>;

export const saleProfitSchema = z.object({
  id: z.string(),
  name: z.string(),
  soldAt: z.date(),
  isLease: z.boolean(),
  isReversed: z.boolean().describe('Every payment has since gone back to the buyer'),
  currency: currencySchema,
  receivedMinor: z.number().describe('Received in the period, after fees'),
  lifetimeCost: lifetimeCostSchema,
  profitMinor: z.number().nullable().describe('All payments so far, less fees and lifetime cost'),
});
export type SaleProfit = z.output<typeof saleProfitSchema>;

export const queueItemSchema = z.object({
  name: z.string(),
  registrar: z.string().nullable(),
  expiresAt: z.date(),
  viewCount: z.number(),
  offerCount: z.number(),
  bestOffer: moneySchema.nullable(),
  lifetimeCost: lifetimeCostSchema,
  renewalPriceMinor: z.number().nullable(),
  suggestion: z.enum(RENEWAL_SUGGESTIONS),
});
export type QueueItem = z.output<typeof queueItemSchema>;

export const domainCostsSchema = z.object({
  acquisitionPriceMinor: z.number().nullable(),
  acquisitionCurrency: z.string().nullable(),
  acquiredOn: z.string().nullable(),
  externalRenewalsMinor: z.number().nullable(),
  orderedRenewalsMinor: z.number(),
  renewalPriceMinor: z.number().nullable().describe("Null where the extension's price applies"),
  lifetimeCost: lifetimeCostSchema,
});
export type DomainCosts = z.output<typeof domainCostsSchema>;
