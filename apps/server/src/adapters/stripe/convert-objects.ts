import type { Currency, Money } from '@domain-manager/core/money/currency';
import { sumBy } from 'es-toolkit';
import type Stripe from 'stripe';
import type {
  DeclineCode,
  GatewayDispute,
  GatewayPayment,
  GatewayRefund,
  SavedCard,
} from '../../interfaces/payment-gateway';

const PAYMENT_STATUSES: Partial<Record<string, GatewayPayment['status']>> = {
  requires_payment_method: 'declined',
  requires_action: 'requires_action',
  requires_capture: 'authorized',
  succeeded: 'succeeded',
  canceled: 'voided',
};
const REFUND_STATUSES: Partial<Record<string, GatewayRefund['status']>> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};
const DISPUTE_STATUSES: Partial<Record<string, GatewayDispute['status']>> = {
  won: 'won',
  warning_closed: 'won',
  lost: 'lost',
};
const SPECIFIC_DECLINE_CODES: DeclineCode[] = [
  'insufficient_funds',
  'expired_card',
  'authentication_required',
];

/** Stripe prunes idempotency keys after 24 hours, so each object also carries its key. */
export function createMetadata(idempotencyKey: string): Stripe.MetadataParam {
  return { idempotency_key: idempotencyKey };
}

export function getIdempotencyKey(object: { metadata: Stripe.Metadata | null }): string | null {
  return object.metadata?.idempotency_key ?? null;
}

/** Scans a list, because Stripe's search API can lag behind writes. */
export async function findByIdempotencyKey<Item extends { metadata: Stripe.Metadata | null }>(
  list: AsyncIterable<Item>,
  idempotencyKey: string,
): Promise<Item | null> {
  for await (const item of list) {
    if (getIdempotencyKey(item) === idempotencyKey) return item;
  }
  return null;
}

export function getExpandedObject<Value extends object>(
  value: Value | string | null | undefined,
  fieldName: string,
): Value {
  if (!value || typeof value === 'string')
    throw new Error(`Stripe's response has no expanded ${fieldName}`);
  return value;
}

function getId(value: { id: string } | string | null, fieldName: string): string {
  return typeof value === 'string' ? value : getExpandedObject(value, fieldName).id;
}

export function convertMoney({ amount, currency }: { amount: number; currency: string }): Money {
  return { amountMinor: amount, currency: currency.toUpperCase() as Currency };
}

export function convertCard(
  session: Stripe.Checkout.Session,
  intent: Stripe.SetupIntent | Stripe.PaymentIntent,
): SavedCard {
  const paymentMethod = getExpandedObject(intent.payment_method, 'payment_method');
  const card = getExpandedObject(paymentMethod.card, 'card');
  return {
    customerRef: getId(session.customer, 'customer'),
    paymentMethodRef: paymentMethod.id,
    brand: card.brand,
    last4: card.last4,
    expiryMonth: card.exp_month,
    expiryYear: card.exp_year,
  };
}

function getDeclineCode({ last_payment_error: error }: Stripe.PaymentIntent): DeclineCode {
  if (error?.code === 'payment_intent_authentication_failure') return 'authentication_required';
  return (
    SPECIFIC_DECLINE_CODES.find((code) => code === error?.decline_code || code === error?.code) ??
    'card_declined'
  );
}

export function convertPayment(intent: Stripe.PaymentIntent): GatewayPayment {
  const instructions = intent.next_action?.display_bank_transfer_instructions;
  const status = instructions ? 'pending' : (PAYMENT_STATUSES[intent.status] ?? 'pending');
  return {
    ...convertMoney(intent),
    paymentRef: intent.id,
    status,
    actionUrl:
      instructions?.hosted_instructions_url ?? intent.next_action?.redirect_to_url?.url ?? null,
    declineCode: status === 'declined' ? getDeclineCode(intent) : null,
  };
}

export function convertRefund(refund: Stripe.Refund): GatewayRefund {
  return { refundRef: refund.id, status: REFUND_STATUSES[refund.status ?? ''] ?? 'pending' };
}

export function convertDispute(dispute: Stripe.Dispute): GatewayDispute {
  const withdrawnMinor = -sumBy(dispute.balance_transactions, ({ amount }) => amount);
  // A dispute is prevented either by blocking it or by refunding the cardholder.
  const preventedStatus = withdrawnMinor > 0 ? 'lost' : 'won';
  const status =
    dispute.status === 'prevented' ? preventedStatus : (DISPUTE_STATUSES[dispute.status] ?? 'open');
  // A partly won dispute is `lost` and keeps its `amount`. Only its balance transactions show the loss.
  const isLossKnown =
    status === 'lost' &&
    withdrawnMinor > 0 &&
    dispute.balance_transactions.every(({ currency }) => currency === dispute.currency);
  return {
    ...convertMoney(dispute),
    ...(isLossKnown && { amountMinor: withdrawnMinor }),
    disputeRef: dispute.id,
    paymentRef: getId(dispute.payment_intent, 'payment_intent'),
    status,
  };
}

export function getSessionUrl(session: Stripe.Checkout.Session): string {
  if (!session.url) throw new Error(`Checkout Session ${session.id} has no url`);
  return session.url;
}
