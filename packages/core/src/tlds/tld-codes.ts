import tldCodes from './tld-codes.json' with { type: 'json' };

/** The supported extensions in punycode: the popular ones first, then the rest alphabetically. */
export const TLD_CODES: readonly string[] = tldCodes;

export const SUPPORTED_TLDS: ReadonlySet<string> = new Set(TLD_CODES);

export const POPULAR_TLD_CODES = TLD_CODES.slice(0, 30);
