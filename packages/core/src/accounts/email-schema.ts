import { z } from 'zod';

/** Normalizes to lower case, the form in which addresses are stored and compared. */
export const emailSchema = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.email, 'Enter an e-mail address, like you@example.com.');
