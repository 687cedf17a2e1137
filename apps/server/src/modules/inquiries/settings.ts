import { z } from 'zod';
import {
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from '../../infrastructure/configuration';

export const marketSettings = z
  .object({
    SALE_FEE_PERCENT: z.coerce.number().min(0).max(100).default(5),
    SALE_MIN_FEE_MINOR: nonNegativeIntegerSchema.default(100),
    MAX_CARD_PAYMENT_MINOR: positiveIntegerSchema.default(1_000_000),
    CHECKOUT_LINK_DAYS: positiveIntegerSchema.default(7),
    CLAIM_LINK_DAYS: positiveIntegerSchema.default(14),
    TRANSFER_DELIVERY_DAYS: positiveIntegerSchema.default(14),
    PAYOUT_DELAY_DAYS: nonNegativeIntegerSchema.default(7),
    CARD_TRANSFER_HOLD_DAYS: positiveIntegerSchema.default(60),
    LEASE_DEFAULT_DAYS: positiveIntegerSchema.default(14),
    LEASE_NOTICE_DAYS: positiveIntegerSchema.default(7),
  })
  .transform((variables) => ({
    feePolicy: {
      feePercent: variables.SALE_FEE_PERCENT,
      minFeeMinor: variables.SALE_MIN_FEE_MINOR,
    },
    maxCardPaymentMinor: variables.MAX_CARD_PAYMENT_MINOR,
    checkoutLinkDays: variables.CHECKOUT_LINK_DAYS,
    claimLinkDays: variables.CLAIM_LINK_DAYS,
    transferDeliveryDays: variables.TRANSFER_DELIVERY_DAYS,
    payoutDelayDays: variables.PAYOUT_DELAY_DAYS,
    cardTransferHoldDays: variables.CARD_TRANSFER_HOLD_DAYS,
    leaseDefaultDays: variables.LEASE_DEFAULT_DAYS,
    leaseNoticeDays: variables.LEASE_NOTICE_DAYS,
  }));

/** Without a port, no listener starts and mail to buyers has no reply address. */
export const inboundMailSettings = z
  .object({
    INBOUND_SMTP_PORT: positiveIntegerSchema.max(65_535).optional(),
    INBOUND_SMTP_HOST: z.string().default('127.0.0.1'),
    INBOUND_SMTP_PEM_FILE: z.string().optional(),
    INBOUND_MAIL_DOMAIN: z.hostname().optional(),
  })
  .transform((variables) => ({
    port: variables.INBOUND_SMTP_PORT,
    host: variables.INBOUND_SMTP_HOST,
    /** The private key and certificate chain for STARTTLS. */
    pemFile: variables.INBOUND_SMTP_PEM_FILE,
    mailDomain: variables.INBOUND_MAIL_DOMAIN,
  }));
