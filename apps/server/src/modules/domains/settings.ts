import { nameserversSchema } from '@domain-manager/core/names/nameservers-schema';
import { z } from 'zod';
import { commaSeparatedSchema, nonNegativeIntegerSchema } from '../../infrastructure/configuration';

export const domainSettings = z.object({
  NAMESERVERS: commaSeparatedSchema.pipe(nameserversSchema),
  /** Days after a registration or transfer during which a name cannot change registrar. */
  TRANSFER_LOCK_DAYS: nonNegativeIntegerSchema.default(60),
});
