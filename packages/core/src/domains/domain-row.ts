import type { DomainStatus } from './domain-status';

export const FORWARDING_TYPES = ['301', '302', 'masked'] as const;
export type ForwardingType = (typeof FORWARDING_TYPES)[number];

/** A row of the domain list and of the replica. Timestamps are ISO 8601 in UTC. */
export interface DomainRow {
  /** Punycode. Unique within an account's list. */
  name: string;
  /** Null for a plain ASCII name. */
  unicodeName: string | null;
  tld: string;
  status: DomainStatus;
  /** Null while unknown. */
  expiresAt: string | null;
  updatedAt: string;
  autoRenew: boolean;
  locked: boolean;
  nameservers: string[];
  forwardingUrl: string | null;
  forwardingType: ForwardingType | null;
  groupId: string | null;
  portfolioId: string | null;
  forSale: boolean;
  /** The asking price of the active listing, in `currency`. */
  priceMinor: number | null;
  currency: string | null;
  /** Null for a name that is registered here. */
  registrar: string | null;
}
