import type { DeclineCode } from '../../interfaces/payment-gateway';

const DECLINE_MESSAGES: Record<DeclineCode, string> = {
  card_declined: 'Your card was declined.',
  insufficient_funds: 'Your card was declined for insufficient funds.',
  expired_card: 'Your card has expired.',
  authentication_required: "The payment wasn't confirmed with your bank.",
};

/** A charge that ended without a `declineCode` was voided while it awaited authentication. */
export function getDeclineMessage(declineCode: DeclineCode | null): string {
  return DECLINE_MESSAGES[declineCode ?? 'authentication_required'];
}
