import type { IncomingHttpHeaders } from 'node:http';
import type { PostalAddress } from '@domain-manager/core/contacts/contact';
import type { Money } from '@domain-manager/core/money/currency';

/**
 * The gateway refused a request and did not act on it. Any other thrown error, such as a timeout,
 * is an unknown outcome: look the operation up before retrying or compensating.
 */
export class GatewayRejectionError extends Error {
  override readonly name = 'GatewayRejectionError';
}

/** Repeating a request with the same key returns the first request's object. */
interface IdempotentRequest {
  idempotencyKey: string;
}

/** Where a hosted page redirects the browser. */
interface ReturnUrls {
  successUrl: string;
  cancelUrl: string;
}

/** Every `*Ref` is an opaque identifier issued by the gateway. */
export interface CardRef {
  customerRef: string;
  paymentMethodRef: string;
}

export interface SavedCard extends CardRef {
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export interface GatewayBillingDetails {
  name: string;
  address: PostalAddress;
}

export interface SaveProfileRequest extends IdempotentRequest, ReturnUrls {
  email: string;
  billingDetails: GatewayBillingDetails;
}

export type ProfileSetup =
  { status: 'open' | 'expired' } | { status: 'completed'; card: SavedCard };

export type DeclineCode =
  'card_declined' | 'insufficient_funds' | 'expired_card' | 'authentication_required';

export interface GatewayPayment extends Money {
  paymentRef: string;
  /** `pending` is a delayed confirmation or an awaited bank transfer. */
  status: 'requires_action' | 'pending' | 'authorized' | 'succeeded' | 'declined' | 'voided';
  /** The page where the customer authenticates or reads bank transfer instructions. */
  actionUrl: string | null;
  declineCode: DeclineCode | null;
}

export interface ChargeRequest extends IdempotentRequest, Money {
  card: CardRef;
  description: string;
  /**
   * Where the customer returns after authenticating. Null makes the charge off-session: it is
   * declined with `authentication_required` instead of waiting for the customer.
   */
  returnUrl: string | null;
}

export interface RefundRequest extends IdempotentRequest {
  paymentRef: string;
  amountMinor: number;
}

/** A `succeeded` refund can still become `failed`, which a `refund` event announces. */
export interface GatewayRefund {
  refundRef: string;
  status: 'pending' | 'succeeded' | 'failed';
}

export interface CheckoutRequest extends IdempotentRequest, ReturnUrls, Money {
  description: string;
  buyerEmail: string;
  /** A card is only authorized. A bank transfer is `pending` until the funds arrive. */
  method: 'card' | 'bank_transfer';
  /** Saves the card for later off-session charges, such as lease instalments. */
  saveCard: boolean;
}

export type GatewayCheckout =
  | { status: 'open' | 'expired' }
  | { status: 'completed'; payment: GatewayPayment; card: SavedCard | null };

/** `amountMinor` can differ from the payment's. For a `lost` dispute, it is what the payer got back. */
export interface GatewayDispute extends Money {
  disputeRef: string;
  paymentRef: string;
  status: 'open' | 'won' | 'lost';
}

interface PayoutAccountRequest extends IdempotentRequest {
  email: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
}

interface PayoutRequest extends IdempotentRequest, Money {
  accountRef: string;
  /** The buyer's payment that funds the payout. */
  sourcePaymentRef: string;
  description: string;
}

export interface GatewayMovement extends Money {
  type: 'charge' | 'refund' | 'payout';
  ref: string;
  /** Null for an object that was created outside this service. */
  idempotencyKey: string | null;
}

/**
 * Announces that an object changed, without its state. Consumers read the current state from the
 * gateway, which makes duplicated and reordered events harmless.
 */
export interface GatewayEvent {
  eventRef: string;
  objectType: 'setup' | 'payment' | 'checkout' | 'refund' | 'dispute' | 'payout_account';
  objectRef: string;
}

export interface PayoutGateway {
  createPayoutAccount(request: PayoutAccountRequest): Promise<{ accountRef: string }>;
  /** Returns a single-use URL where the seller enters identity and bank details. */
  createOnboardingLink(request: {
    accountRef: string;
    returnUrl: string;
  }): Promise<{ url: string }>;
  getPayoutAccount(accountRef: string): Promise<{ payoutsEnabled: boolean }>;
  createPayout(request: PayoutRequest): Promise<{ payoutRef: string }>;
  findPayout(
    query: IdempotentRequest & { accountRef: string },
  ): Promise<{ payoutRef: string } | null>;
  /** Reverses the whole payout. Succeeds if it is already reversed. */
  reversePayout(payoutRef: string): Promise<void>;
}

/** Card numbers are entered on the gateway's hosted pages only. A decline is a result, not an error. */
export interface PaymentGateway extends PayoutGateway {
  /** Inclusive bounds of one charge or checkout. */
  readonly limits: { minChargeMinor: number; maxChargeMinor: number };

  /** Starts hosted card entry at `url`. */
  saveProfile(request: SaveProfileRequest): Promise<{ setupRef: string; url: string }>;
  getProfileSetup(setupRef: string): Promise<ProfileSetup>;
  updateProfile(card: CardRef, billingDetails: GatewayBillingDetails): Promise<void>;
  /** Succeeds if the card is already deleted. */
  deleteProfile(card: CardRef): Promise<void>;

  charge(request: ChargeRequest): Promise<GatewayPayment>;
  /** Each `find*` method returns null if the gateway has no object for `idempotencyKey`. */
  findCharge(query: IdempotentRequest & { customerRef: string }): Promise<GatewayPayment | null>;
  getPayment(paymentRef: string): Promise<GatewayPayment>;
  /** Captures an `authorized` payment. In any other status, returns the payment unchanged. */
  capturePayment(paymentRef: string): Promise<GatewayPayment>;
  /** Cancels a payment. If it is too late to cancel, returns the payment unchanged. */
  voidPayment(paymentRef: string): Promise<GatewayPayment>;

  refund(request: RefundRequest): Promise<GatewayRefund>;
  findRefund(query: IdempotentRequest & { paymentRef: string }): Promise<GatewayRefund | null>;

  /** Creates a hosted payment page that stays open for at most 24 hours. */
  createCheckoutLink(request: CheckoutRequest): Promise<{ checkoutRef: string; url: string }>;
  getCheckout(checkoutRef: string): Promise<GatewayCheckout>;
  /** Expires an `open` checkout. In any other status, returns the checkout unchanged. */
  expireCheckout(checkoutRef: string): Promise<GatewayCheckout>;

  getDispute(disputeRef: string): Promise<GatewayDispute>;

  /**
   * Verifies the signature of a confirmation request. Returns null for an irrelevant event type.
   * @throws GatewayRejectionError if the signature is missing, invalid or expired.
   */
  parseEvent(rawBody: Buffer, headers: IncomingHttpHeaders): GatewayEvent | null;
  /** Lists the events created at or after `since`, to recover those that were not delivered. */
  listEvents(since: Date): Promise<GatewayEvent[]>;
  /** Lists the captured charges, refunds and payouts created at or after `since`. */
  listMovements(since: Date): Promise<GatewayMovement[]>;

  /** Throws unless the gateway is reachable and accepts the configured credentials. */
  checkCredentials(): Promise<void>;
}
