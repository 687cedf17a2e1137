import { z } from 'zod';
import { emailSchema } from './email-schema';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

const boundedPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const passwordSchema = boundedPasswordSchema.min(1, 'Enter your password.');

/** The server also estimates strength, with dictionaries that are too large for the app. */
const newPasswordSchema = boundedPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const emailInputSchema = z.object({ email: emailSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const passwordResetSchema = z.object({ password: newPasswordSchema });
export const passwordChangeSchema = passwordResetSchema.extend({ currentPassword: passwordSchema });
