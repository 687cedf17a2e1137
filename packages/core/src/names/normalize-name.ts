import { splitName } from './display-name';
import { extractHost } from './extract-host';
import { createNameError, type NameError } from './name-error';
import { normalizeHostname, type HostnameResult } from './normalize-hostname';

export type NameResult = { ok: true; name: string; label: string; tld: string } | NameError;

/**
 * Normalizes a typed or pasted name without checking its extension, so a single label passes.
 * Use it for search keywords and to look up stored names.
 */
export function normalizeNameSyntax(input: string): HostnameResult {
  const result = normalizeHostname(extractHost(input));
  // In "www.com", "www" is the registered label.
  return result.ok && /^www\.[^.]+\./.test(result.name)
    ? { ok: true, name: result.name.slice('www.'.length) }
    : result;
}

/** Normalizes a registrable name. Its extension is its longest suffix in `supportedTlds`. */
export function normalizeName(
  input: string,
  supportedTlds: { has(tld: string): boolean },
): NameResult {
  const result = normalizeNameSyntax(input);
  if (!result.ok) return result;

  const { name } = result;
  const { label, tld } = splitName(name);
  if (tld === '') return createNameError('missing_tld');
  if (supportedTlds.has(name)) return createNameError('missing_label');
  if (supportedTlds.has(tld)) return { ok: true, name, label, tld };

  for (let suffix = splitName(tld).tld; suffix !== ''; suffix = splitName(suffix).tld) {
    if (supportedTlds.has(suffix)) return createNameError('subdomain');
  }
  return createNameError('unsupported_tld');
}
