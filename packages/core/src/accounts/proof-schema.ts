import { z } from 'zod';
import { passwordSchema } from './credential-schemas';

const base64UrlSchema = z.string().max(16_384);

const webauthnCredentialSchema = z.object({
  id: base64UrlSchema.regex(/^[\w-]+$/),
  rawId: base64UrlSchema,
  type: z.literal('public-key'),
});

const keychainCredentialSchema = z.object({
  kind: z.literal('keychain'),
  secret: z.string().min(43).max(128),
});

export const biometricEnrollmentSchema = z.discriminatedUnion('kind', [
  keychainCredentialSchema,
  z.object({
    kind: z.literal('webauthn'),
    credential: webauthnCredentialSchema.extend({
      response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
    }),
  }),
]);

const biometricProofSchema = z.discriminatedUnion('kind', [
  keychainCredentialSchema,
  z.object({
    kind: z.literal('webauthn'),
    credential: webauthnCredentialSchema.extend({
      response: z.object({
        clientDataJSON: base64UrlSchema,
        authenticatorData: base64UrlSchema,
        signature: base64UrlSchema,
      }),
    }),
  }),
]);

/** Codes are displayed in groups, so separators and letter case are not significant. */
const codeSchema = z.string().overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase());

export const totpCodeSchema = codeSchema.regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** Recovery codes are base32, which has no 0, 1 or 8, so those digits are misread letters. */
const recoveryCodeSchema = codeSchema
  .overwrite((code) => code.replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'))
  .regex(/^[A-Z\d]{24}$/, 'Enter all 24 characters of one recovery code.');

/** Evidence of identity. The account's second-factor mode determines the required fields. */
export const proofSchema = z.object({
  password: passwordSchema.optional(),
  totpCode: totpCodeSchema.optional(),
  biometric: biometricProofSchema.optional(),
  signInCode: codeSchema.regex(/^\d{8}$/, 'Enter the 8-digit sign-in code.').optional(),
  recoveryCode: recoveryCodeSchema.optional(),
  secondRecoveryCode: recoveryCodeSchema.optional(),
});

export type BiometricEnrollment = z.infer<typeof biometricEnrollmentSchema>;
export type BiometricProof = z.infer<typeof biometricProofSchema>;
export type Proof = z.infer<typeof proofSchema>;
