import { z } from 'zod';

const MAX_AUTH_CODE_LENGTH = 255;

/** Registries allow any printable character, so only surrounding whitespace is removed. */
export const authCodeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the auth code.')
  .max(MAX_AUTH_CODE_LENGTH, `An auth code has at most ${MAX_AUTH_CODE_LENGTH} characters.`)
  .refine((code) => !/[\p{Cc}\uFFFD]/u.test(code), "This auth code has a character we can't read.");
