import { normalizeHostname } from '@domain-manager/core/names/normalize-hostname';
import { SUPPORTED_TLDS } from '@domain-manager/core/tlds/tld-codes';
import { z } from 'zod';

/** Accepts a supported extension in Unicode or punycode, with or without a leading dot. */
export const tldCodeSchema = z.string().transform((input, context) => {
  const result = normalizeHostname(input.trim().replace(/^\./, ''));
  if (result.ok && SUPPORTED_TLDS.has(result.name)) return result.name;
  context.addIssue(`The extension "${input}" isn't supported.`);
  return z.NEVER;
});
