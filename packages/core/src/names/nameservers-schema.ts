import { z } from 'zod';
import { MAX_NAMESERVER_COUNT, MIN_NAMESERVER_COUNT } from './nameservers';
import { normalizeHostname } from './normalize-hostname';

/** Matches a last label that is not numeric, which excludes IPv4 addresses and single labels. */
const ALPHABETIC_TLD = /\.[a-z][^.]*$/;

const nameserverSchema = z.string().transform((input, context) => {
  const result = normalizeHostname(input);
  if (result.ok && ALPHABETIC_TLD.test(result.name)) return result.name;
  const message =
    result.ok || result.code === 'empty'
      ? 'Enter a full server name, such as ns1.example.com.'
      : result.message;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

export const nameserversSchema = z
  .array(nameserverSchema)
  .min(MIN_NAMESERVER_COUNT, `Enter at least ${MIN_NAMESERVER_COUNT} nameservers.`)
  .max(MAX_NAMESERVER_COUNT, `Enter at most ${MAX_NAMESERVER_COUNT} nameservers.`)
  .refine(
    (hostnames) => new Set(hostnames).size === hostnames.length,
    'Each nameserver must be different.',
  );
