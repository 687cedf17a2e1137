import { z } from 'zod';

function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((line) => !/\p{Cc}/u.test(line), 'Use a single line of text.');
}

/** One line of text that must not be blank. */
export function createRequiredLineSchema(maxLength: number, blankMessage: string): z.ZodString {
  return createLineSchema(maxLength).min(1, blankMessage);
}

/** One line of text. A blank or absent value parses to `null`. */
export function createOptionalLineSchema(
  maxLength: number,
): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return createLineSchema(maxLength)
    .nullable()
    .overwrite((line) => line || null)
    .default(null);
}
