import type { Contact } from '@domain-manager/core/contacts/contact';

/**
 * The registry back end: an EPP registry, a reseller API, or a router over several of them.
 *
 * Names are lowercase punycode. Prices are what the user pays, in minor units. Methods resolve
 * with a typed failure instead of rejecting, and they queue internally, so a caller can start a
 * whole batch with `Promise.all`. Call them outside database transactions.
 */
export interface Registry {
  getCapabilities(tld: string): RegistryCapabilities;

  check(name: string, options?: CheckOptions): Promise<DomainCheck>;
  /** Returns one result per name, in the order of `names`. */
  checkDomains(names: readonly string[], options?: CheckOptions): Promise<DomainCheck[]>;
  /** Fails with `not_found` or `not_sponsored` unless the name is in our registrar account. */
  getDomainInfo(name: string, options?: CallOptions): RegistryCall<{ domain: DomainInfo }>;

  /**
   * Creates the domain and locks it where the extension has a lock. Store the returned
   * `domain.locked`: on some providers locking is a second command, which can fail on its own.
   */
  register(
    name: string,
    years: number,
    options: RegisterOptions,
  ): RegistryCall<{ domain: DomainInfo }>;
  /** Fails with `expiry_mismatch` when `currentExpiresAt` is stale, so a retry cannot renew twice. */
  renewDomain(
    name: string,
    years: number,
    options: RenewOptions,
  ): RegistryCall<{ expiresAt: Date }>;
  /** Restores a name from redemption and adds one year if its expiry would still be in the past. */
  restoreDomain(name: string, options?: PurchaseOptions): RegistryCall<{ expiresAt: Date }>;
  /** Starts redemption and reverses a registry's automatic renewal. */
  deleteDomain(name: string, options?: CallOptions): RegistryCall;

  // These setters are idempotent, so repeating one after a `timeout` is safe.
  updateNameservers(
    name: string,
    nameservers: readonly string[],
    options?: NameserverOptions,
  ): RegistryCall;
  setLock(name: string, locked: boolean, options?: CallOptions): RegistryCall;
  updateContacts(name: string, contacts: DomainContacts, options?: CallOptions): RegistryCall;
  /** Replaces all DS records. An empty list makes the delegation unsigned. */
  setDsRecords(name: string, records: readonly DsRecord[], options?: CallOptions): RegistryCall;
  /** Replaces the provider-hosted zone. Requires `RegistryCapabilities.hostedDns`. */
  upsertDns(name: string, records: readonly HostedDnsRecord[], options?: CallOptions): RegistryCall;

  getDsRecords(name: string, options?: CallOptions): RegistryCall<{ records: DsRecord[] }>;
  /** A registry that stores only a hash (RFC 9154) gets a new code on each call. */
  getAuthCode(name: string, options?: CallOptions): RegistryCall<{ authCode: string }>;
  regenerateAuthCode(name: string, options?: CallOptions): RegistryCall<{ authCode: string }>;

  /** Requests a transfer in. The name arrives unlocked, with its previous nameservers and contacts. */
  transfer(
    name: string,
    authCode: string,
    options?: PurchaseOptions,
  ): RegistryCall<{ transfer: TransferInfo }>;
  /** Returns the latest transfer in either direction, or fails with `no_transfer`. */
  getTransfer(name: string, options?: CallOptions): RegistryCall<{ transfer: TransferInfo }>;
  /** Withdraws our pending transfer in. */
  cancelTransfer(name: string, options?: CallOptions): RegistryCall;
  /** Approves a pending transfer out. */
  approveTransfer(name: string, options?: CallOptions): RegistryCall;
  /** Rejects a pending transfer out. */
  rejectTransfer(name: string, options?: CallOptions): RegistryCall;

  /**
   * Returns the oldest unacknowledged messages; EPP yields one at a time. Process and acknowledge
   * them, and repeat until the list is empty. A provider without a queue always returns none, so
   * pending transfers also need `getTransfer`.
   */
  pollMessages(options?: CallOptions): RegistryCall<{ messages: RegistryMessage[] }>;
  acknowledgeMessage(messageId: string, options?: CallOptions): RegistryCall;

  /** Returns standard one-year prices. Extensions that the provider does not quote are omitted. */
  getTldPrices(tlds: readonly string[]): RegistryCall<{ prices: TldPrices[] }>;
  /** Lists the names in our registrar account. EPP has no such command: `unsupported`. */
  listDomains(): RegistryCall<{ domains: DomainInfo[] }>;
  verifyCredentials(): RegistryCall;
}

export type RegistryErrorCode =
  /** The outcome is unknown: the provider may have acted. Query it before any retry or refund. */
  | 'timeout'
  /** The provider did not act (unreachable, rate limit, refused login). A later retry is safe. */
  | 'unavailable'
  | 'name_unavailable'
  /** The name is not registered or, where the provider cannot tell, not in our account. */
  | 'not_found'
  /** Another registrar holds the name. */
  | 'not_sponsored'
  | 'price_exceeded'
  | 'expiry_mismatch'
  | 'invalid_auth_code'
  /** The name's status forbids the operation: locked, in redemption, or being transferred. */
  | 'status_prohibited'
  /** For example, within 60 days of a registration or transfer. */
  | 'transfer_ineligible'
  | 'transfer_pending'
  | 'no_transfer'
  | 'unsupported'
  /** Any other definite refusal. */
  | 'rejected';

export interface RegistryError {
  code: RegistryErrorCode;
  /** A sentence that can be shown to the user. Contains no secret. */
  message: string;
}

export interface RegistryFailure {
  ok: false;
  registryId: null;
  error: RegistryError;
}

/** `registryId` is the provider's reference for the transaction, order or object. */
export type RegistrySuccess<Data = unknown> = {
  ok: true;
  registryId: string;
  error?: undefined;
} & Data;

export type RegistryResult<Data = unknown> = RegistrySuccess<Data> | RegistryFailure;
export type RegistryCall<Data = unknown> = Promise<RegistryResult<Data>>;

/** A free connection goes to `interactive` calls first, then `search`, then `background`. */
export type RegistryPriority = 'interactive' | 'search' | 'background';

export interface CallOptions {
  /** Defaults to `interactive`. Jobs, large orders and schedules pass `background`. */
  priority?: RegistryPriority;
}

export const BACKGROUND_CALL = { priority: 'background' } as const satisfies CallOptions;

export interface CheckOptions extends CallOptions {
  /** The term to quote. Defaults to the extension's minimum. */
  years?: number;
  /** Also quotes names that are registered, which costs some providers one request per name. */
  quoteRegistered?: boolean;
}

export interface PurchaseOptions extends CallOptions {
  /** What the user paid for the whole term. A higher cost fails with `price_exceeded`. */
  maxTotalMinor?: number;
}

export interface RegisterOptions extends PurchaseOptions, DomainContacts {
  nameservers: readonly string[];
  /** Defaults to true. Pass false for an extension that has no lock. */
  locked?: boolean;
}

export interface RenewOptions extends PurchaseOptions {
  /** Compared with the registry's expiry by UTC date. */
  currentExpiresAt: Date;
}

export interface NameserverOptions extends CallOptions {
  /** The stored nameservers. EPP updates are differences, so this saves an info command. */
  currentNameservers?: readonly string[];
}

/** Prices are per year of the quoted term. A null price means the extension's standard price. */
export interface DomainCheck {
  name: string;
  /** Null when the check failed. */
  available: boolean | null;
  premium: boolean;
  price: number | null;
  renewPrice: number | null;
  transferPrice: number | null;
  currency: string;
}

export interface DomainInfo {
  name: string;
  /** `auto_renew_grace`: the registry added a year at expiry, which `expiresAt` includes. */
  phase: 'pending_create' | 'active' | 'auto_renew_grace' | 'redemption' | 'pending_delete';
  registeredAt: Date;
  expiresAt: Date;
  transferredAt: Date | null;
  nameservers: string[];
  locked: boolean;
  transferPending: boolean;
}

export interface DomainContacts {
  /** Also serves as the administrative, technical and billing contact. */
  registrant: Contact;
  /** Ignored where the extension has no contact privacy. */
  privacy: boolean;
}

export interface DsRecord {
  keyTag: number;
  algorithm: number;
  digestType: number;
  /** Uppercase hexadecimal. */
  digest: string;
}

/** `host` and `value` have the API's formats: `@` is the apex, and a TXT value is unquoted. */
export interface HostedDnsRecord {
  type: string;
  host: string;
  value: string;
  ttl: number;
  priority?: number | null;
}

export interface TransferInfo {
  direction: 'in' | 'out';
  status: 'pending' | 'completed' | 'rejected' | 'cancelled';
  /** When the registry approves an unanswered transfer, or when it ended. */
  actionAt: Date | null;
  otherRegistrar: string | null;
  reason: string | null;
}

export type RegistryMessage = { id: string; text: string } & (
  | { kind: 'transfer'; name: string; transfer: TransferInfo }
  /** The registry renewed, deleted or otherwise changed the name: read it with `getDomainInfo`. */
  | { kind: 'domain_changed'; name: string }
  /** For the operator, such as a low balance. */
  | { kind: 'notice' }
);

export interface TldPrices {
  tld: string;
  registerPriceMinor: number;
  renewPriceMinor: number;
  transferPriceMinor: number;
  restoreFeeMinor: number | null;
  currency: string;
}

export interface RegistryCapabilities {
  /** The provider's configured name, or null when no provider serves the extension. */
  provider: string | null;
  supportsLock: boolean;
  supportsPrivacy: boolean;
  supportsDsRecords: boolean;
  supportsAuthCodeRegeneration: boolean;
  supportsRestore: boolean;
  supportsDelete: boolean;
  supportsTransferApproval: boolean;
  /** Set when the provider hosts zones. A domain on these nameservers needs `upsertDns`. */
  hostedDns: { nameserverSuffix: string; recordTypes: readonly string[] } | null;
  /** Every limit applies at once. Empty when only latency bounds the throughput. */
  rateLimits: readonly { commandCount: number; intervalSeconds: number }[];
  /** Days before expiry by which a renewal must reach the provider. */
  renewalLeadDays: number;
  /** Null when the configured default applies. */
  gracePeriodDays: number | null;
  redemptionPeriodDays: number | null;
  /**
   * Set when the registry renews at expiry on its own: the days after expiry during which
   * `deleteDomain` refunds that renewal.
   */
  autoRenewRefundDays: number | null;
}
