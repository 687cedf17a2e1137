import { FORWARDING_TYPES } from '@domain-manager/core/domains/domain-row';
import { DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { z } from 'zod';

export const domainSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  unicodeName: z.string().nullable(),
  tld: z.string(),
  status: z.enum(DOMAIN_STATUSES),
  registeredAt: z.date().nullable(),
  expiresAt: z.date().nullable(),
  updatedAt: z.date(),
  autoRenew: z.boolean(),
  locked: z.boolean(),
  nameservers: z.array(z.string()),
  forwardingUrl: z.string().nullable(),
  forwardingType: z.enum(FORWARDING_TYPES).nullable(),
  groupId: z.string().nullable(),
  portfolioId: z.string().nullable(),
  forSale: z.boolean(),
  priceMinor: z.number().nullable(),
  currency: z.string().nullable(),
  registrar: z.string().nullable().describe('Null for a name that is registered here.'),
});

/** PostgreSQL formats a list's timestamps: as Dates they would double the cost of its rows. */
export const domainListItemSchema = domainSummarySchema.extend({
  registeredAt: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
});

export type DomainListItem = z.output<typeof domainListItemSchema>;

const restrictionSchema = z.string().nullable();

export const domainDetailSchema = domainSummarySchema.extend({
  notes: z.string(),
  forwardingKeepsPath: z.boolean(),
  contactId: z.string().nullable(),
  privacy: z.boolean(),
  renewalPriceMinor: z.number().nullable(),
  renewalCurrency: z.string(),
  acquisitionPriceMinor: z.number().nullable(),
  acquisitionCurrency: z.string().nullable(),
  acquiredAt: z.date().nullable(),
  transferHoldUntil: z.date().nullable(),
  frozen: z.boolean(),
  suspended: z.boolean(),
  usesOurNameservers: z.boolean(),
  pendingOperation: z.enum(['change', 'renewal', 'sale', 'transfer']).nullable(),
  restrictions: z
    .object({
      nameservers: restrictionSchema,
      autoRenew: restrictionSchema,
      locked: restrictionSchema,
    })
    .describe('Why each setting cannot be changed now, or null if it can.'),
});

export type DomainDetail = z.output<typeof domainDetailSchema>;
