import { z } from 'zod';

const MAX_DS_RECORD_COUNT = 8;

/** Hexadecimal digits per digest type: SHA-1 (RFC 4034), SHA-256 (RFC 4509), SHA-384 (RFC 6605). */
const DIGEST_LENGTHS: Partial<Record<number, number>> = { 1: 40, 2: 64, 4: 96 };

function createIntegerSchema(minimum: number, maximum: number): z.ZodInt {
  const message = `Enter a number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

export const dsRecordSchema = z
  .object({
    keyTag: createIntegerSchema(0, 65_535),
    algorithm: createIntegerSchema(1, 255),
    digestType: createIntegerSchema(1, 255),
    digest: z
      .string()
      .overwrite((digest) => digest.replace(/\s/g, '').toUpperCase())
      .regex(/^(?:[\dA-Fa-f]{2}){1,128}$/, 'Enter the digest, using 0–9 and A–F.'),
  })
  .superRefine(({ digestType, digest }, context) => {
    const expectedLength = DIGEST_LENGTHS[digestType];
    if (expectedLength === undefined || digest.length === expectedLength) return;
    const message = `A digest of type ${digestType} has ${expectedLength} characters.`;
    context.addIssue({ code: 'custom', path: ['digest'], message });
  });

export const dsRecordsParamsSchema = z.object({
  records: z
    .array(dsRecordSchema)
    .max(MAX_DS_RECORD_COUNT, `A domain can have at most ${MAX_DS_RECORD_COUNT} DS records.`)
    .refine(
      (records) => new Set(records.map((record) => record.digest)).size === records.length,
      'This DS record already exists.',
    ),
});
