interface MxAnswer {
  /** Host name without the trailing dot; empty for the null MX of RFC 7505. */
  exchange: string;
  priority: number;
}

/**
 * Queries public DNS. NXDOMAIN and an empty answer resolve to an empty list. Any other failure
 * (timeout, SERVFAIL, REFUSED) rejects, because the answer is then unknown.
 */
export interface DnsResolver {
  resolveMx(name: string): Promise<MxAnswer[]>;
  /** Returns the A and AAAA answers together. */
  resolveAddresses(name: string): Promise<string[]>;
  /** Returns one string per record, with its character-strings concatenated. */
  resolveTxt(name: string): Promise<string[]>;
}
