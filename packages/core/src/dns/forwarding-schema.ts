import { z } from 'zod';

import { FORWARDING_TYPES } from '../domains/domain-row';

const MAX_URL_LENGTH = 2000;

/** Returns the serialized URL, assuming https when `text` has no scheme; null when invalid. */
function normalizeForwardingUrl(text: string): string | null {
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i.test(text);
  const absoluteUrl = hasScheme ? text : `https://${text}`;
  if (/\p{Cc}/u.test(text) || text.startsWith('/') || !URL.canParse(absoluteUrl)) return null;
  const url = new URL(absoluteUrl);
  const isValid =
    (url.protocol === 'http:' || url.protocol === 'https:') &&
    /[^.]\.[^.]|^\[/.test(url.hostname) &&
    url.username === '' &&
    url.password === '';
  return isValid ? url.href : null;
}

export const forwardingUrlSchema = z
  .string()
  .trim()
  .refine(normalizeForwardingUrl, 'Enter a web address, such as https://example.com.')
  .overwrite((text) => normalizeForwardingUrl(text) ?? text)
  .max(MAX_URL_LENGTH, 'Use at most 2,000 characters.');

/** An absent field keeps the domain's current value. A null URL turns forwarding off. */
export const forwardingParamsSchema = z.object({
  forwardingUrl: forwardingUrlSchema.nullish(),
  forwardingType: z.enum(FORWARDING_TYPES).nullish(),
  forwardingKeepsPath: z.boolean().optional(),
});
