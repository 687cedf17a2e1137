import { toASCII } from 'tr46';

import { APEX_HOST } from './dns-record';

export const MAX_DNS_NAME_LENGTH = 253;

// RFC 2181 allows any octet in an owner name. This excludes whitespace, zone file syntax, and the
// colon and comma of a pasted URL or list.
const OWNER_LABEL = /^[a-z0-9_\-*/+=~!#%&'?^`|]{1,63}$/;
const TARGET_LABEL = /^[a-z0-9_-]{1,63}$/;

function encodeName(text: string): string | null {
  const name = text.trim();
  if (name.length > MAX_DNS_NAME_LENGTH + 1) return null;
  return /^[ -~]*$/.test(name) ? name.toLowerCase() : toASCII(name);
}

function hasValidLabels(name: string, labelPattern: RegExp): boolean {
  return (
    name.length <= MAX_DNS_NAME_LENGTH && name.split('.').every((label) => labelPattern.test(label))
  );
}

export function removeTrailingDot(name: string): string {
  return name.endsWith('.') ? name.slice(0, -1) : name;
}

/** Returns a lowercase punycode host, with any trailing dot kept, or null when it is invalid. */
export function normalizeHost(text: string): string | null {
  const host = encodeName(text);
  if (host === '' || host === APEX_HOST) return APEX_HOST;
  return host !== null && hasValidLabels(removeTrailingDot(host), OWNER_LABEL) ? host : null;
}

/**
 * Returns a fully qualified target in lowercase punycode, `@` for the zone's apex, or null when it
 * is invalid. Only a single-label name requires, and keeps, its trailing dot.
 */
export function normalizeTarget(text: string): string | null {
  const encodedName = encodeName(text);
  if (encodedName === null || encodedName === APEX_HOST) return encodedName;
  const name = removeTrailingDot(encodedName);
  // Classless reverse delegations (RFC 2317) have a slash in a label.
  const labelPattern = name.endsWith('.arpa') ? OWNER_LABEL : TARGET_LABEL;
  const hasNumericTld = /(?:^|\.)\d+$/.test(name);
  if (hasNumericTld || !hasValidLabels(name, labelPattern)) return null;
  if (name.includes('.')) return name;
  return encodedName.endsWith('.') ? encodedName : null;
}

export function getAbsoluteName(host: string, origin: string): string {
  return host === APEX_HOST ? origin : `${host}.${origin}`;
}

/** Returns null when `name` is outside the zone `origin`. */
export function getRelativeHost(name: string, origin: string): string | null {
  if (name === origin) return APEX_HOST;
  return name.endsWith(`.${origin}`) ? name.slice(0, -origin.length - 1) : null;
}

/** Accepts `www` and `www.<origin>` alike. Returns null for an absolute name outside the zone. */
export function resolveHost(host: string, origin: string): string | null {
  return getRelativeHost(removeTrailingDot(host), origin) ?? (host.endsWith('.') ? null : host);
}
