import { MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import { normalizeHostname } from '@domain-manager/core/names/normalize-hostname';
import { z } from 'zod';
import type { DomainInfo } from '../../interfaces/registry';

// The parts of Name.com's replies that the adapter reads. Prices become minor units.

const costSchema = z
  .number()
  .nullish()
  .transform((dollars) =>
    dollars == null ? null : Math.round(dollars * MINOR_UNITS_PER_MAJOR_UNIT),
  );

const hostnameSchema = z.string().transform((text) => {
  const result = normalizeHostname(text);
  return result.ok ? result.name : text;
});

export const domainSchema = z
  .object({
    domainName: hostnameSchema,
    createDate: z.coerce.date(),
    expireDate: z.coerce.date(),
    locked: z.boolean(),
    nameservers: z.array(hostnameSchema).default([]),
  })
  .transform((domain): DomainInfo => ({
    name: domain.domainName,
    phase: 'active',
    registeredAt: domain.createDate,
    expiresAt: domain.expireDate,
    transferredAt: null,
    nameservers: domain.nameservers,
    locked: domain.locked,
    transferPending: false,
  }));

export const domainListSchema = z.object({ domains: z.array(domainSchema).default([]) });

export const domainOrderSchema = z.object({ order: z.number(), domain: domainSchema });

export const availabilitySchema = z.object({
  results: z
    .array(
      z.object({
        domainName: hostnameSchema,
        purchasable: z.boolean().default(false),
        premium: z.boolean().default(false),
        purchasePrice: costSchema,
        renewalPrice: costSchema,
        reason: z.string().nullish(),
      }),
    )
    .default([]),
});

export const pricingSchema = z.object({
  premium: z.boolean(),
  purchasePrice: costSchema,
  renewalPrice: costSchema,
  transferPrice: costSchema,
});

export const priceListSchema = z.object({
  pricing: z.array(
    z.object({
      tld: hostnameSchema,
      duration: z.number(),
      registrationPrice: costSchema,
      renewalPrice: costSchema,
      transferInPrice: costSchema,
      domainRestorationPrice: costSchema,
    }),
  ),
});

export const authCodeSchema = z.object({ authCode: z.string() });

export const transferSchema = z.object({ status: z.string() });

export const transferOrderSchema = z.object({ order: z.number(), transfer: transferSchema });

export const dsRecordListSchema = z.object({
  dnssec: z
    .array(
      z.object({
        keyTag: z.number(),
        algorithm: z.number(),
        digestType: z.number(),
        digest: z.string(),
      }),
    )
    .default([]),
});

export const recordListSchema = z.object({
  records: z
    .array(
      z.object({
        id: z.number(),
        type: z.string(),
        host: z.string().nullish(),
        answer: z.string(),
        ttl: z.number(),
        priority: z.number().nullish(),
      }),
    )
    .default([]),
});
