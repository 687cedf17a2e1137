import { z } from 'zod';
import { MAX_AMOUNT_MINOR } from '../money/currency';
import { currencySchema } from '../money/money-schemas';

const costMinorSchema = z
  .int('Enter an amount, such as 500 or 499.99.')
  .nonnegative('Enter 0 or more.')
  .max(MAX_AMOUNT_MINOR, 'Enter an amount up to 1,000,000,000.')
  .nullable();

/** An omitted field is kept, and null clears it. */
export const costChangesSchema = z
  .strictObject({
    acquisitionPriceMinor: costMinorSchema,
    acquisitionCurrency: currencySchema,
    acquiredOn: z.iso
      .date('Enter the date as year-month-day, such as 2024-03-14.')
      .refine((date) => date >= '1985', 'Enter a date in 1985 or later.')
      .nullable(),
    externalRenewalsMinor: costMinorSchema.describe(
      'Paid to other registrars, in acquisitionCurrency',
    ),
    renewalPriceMinor: costMinorSchema.describe('Per year in USD, for a name at another registrar'),
  })
  .partial();

export type CostChanges = z.output<typeof costChangesSchema>;
