/** A null field is absent from the reply: registries differ in what they publish. */
export interface RdapRegistration {
  registrar: string | null;
  /** Lowercase, sorted and without trailing dots. */
  nameservers: string[] | null;
  /** Lowercase RFC 8056 values, such as `client transfer prohibited`. */
  statuses: string[] | null;
  registeredAt: Date | null;
  transferredAt: Date | null;
  expiresAt: Date | null;
}

/** `not_found` does not mean available: a reserved name has no record either. */
export type RdapResult =
  | { outcome: 'found'; registration: RdapRegistration }
  | { outcome: 'not_found' }
  | { outcome: 'unsupported' }
  | { outcome: 'rate_limited'; retryAfterSeconds: number }
  | { outcome: 'failed'; reason: string };

export interface RdapClient {
  /** Never rejects. `name` is in punycode. An extension without RDAP gives `unsupported`. */
  lookUpDomain(name: string): Promise<RdapResult>;
}
