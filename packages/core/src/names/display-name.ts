import punycode from 'punycode/punycode.js';

/** Returns the Unicode form of a normalized name, or null if the name is plain ASCII. */
export function toUnicodeName(name: string): string | null {
  if (!name.includes('xn--')) return null;
  try {
    const unicodeName = punycode.toUnicode(name);
    return unicodeName === name ? null : unicodeName;
  } catch {
    // A host in a DNS record may start with "xn--" without being valid punycode.
    return null;
  }
}

export function toDisplayName(name: string): string {
  return toUnicodeName(name) ?? name;
}

/** Splits a registrable name, in either form, at its first dot. `tld` has no leading dot. */
export function splitName(name: string): { label: string; tld: string } {
  const dotIndex = name.indexOf('.');
  if (dotIndex < 0) return { label: name, tld: '' };
  return { label: name.slice(0, dotIndex), tld: name.slice(dotIndex + 1) };
}
