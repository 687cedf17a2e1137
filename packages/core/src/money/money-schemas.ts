import { z } from 'zod';
import { CURRENCIES, MAX_AMOUNT_MINOR } from './currency';

export const currencySchema = z.enum(CURRENCIES);

/** A price or an offer, in minor units. */
export const amountMinorSchema = z
  .int('Enter an amount, such as 500 or 499.99.')
  .positive('Enter an amount greater than 0.')
  .max(MAX_AMOUNT_MINOR, 'Enter an amount up to 1,000,000,000.');
