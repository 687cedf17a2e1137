import { z } from 'zod';
import { commaSeparatedSchema, nonNegativeIntegerSchema } from '../../infrastructure/configuration';

export const dnsSettings = z.object({
  /** Where the records of forwarding and landing pages point. */
  WEB_ADDRESSES: commaSeparatedSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6()], 'expected IP addresses')).min(1),
  ),
  ZONE_RETENTION_DAYS: nonNegativeIntegerSchema.default(30),
});
