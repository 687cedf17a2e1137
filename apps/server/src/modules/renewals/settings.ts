import { z } from 'zod';
import { commaSeparatedSchema } from '../../infrastructure/configuration';

const dayCountSchema = z.coerce.number<string>().int().min(0).max(180);
const scheduleSchema = commaSeparatedSchema.pipe(z.array(dayCountSchema.min(1)).min(1));

export const renewalSettings = z.object({
  /** Days before the renewal deadline on which auto-renewal charges. */
  AUTO_RENEW_DAYS: scheduleSchema.default([30, 7, 1]),
  EXPIRY_REMINDER_DAYS: scheduleSchema.default([30, 7]),
  GRACE_PERIOD_DAYS: dayCountSchema.default(30),
  REDEMPTION_PERIOD_DAYS: dayCountSchema.default(30),
});
