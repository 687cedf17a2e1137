export const CARD_EXPIRY_STATES = ['valid', 'expiring', 'expired'] as const;
export const CARD_EXPIRY_WARNING_MS = 30 * 24 * 60 * 60 * 1000;

interface CardExpiry {
  cardExpiryMonth: number;
  cardExpiryYear: number;
}

/** A card is valid through the last day of its expiry month. */
export function getCardExpiryState(
  card: CardExpiry,
  now: Date,
): (typeof CARD_EXPIRY_STATES)[number] {
  // `cardExpiryMonth` is one-based and Date.UTC is zero-based, which gives the following month.
  const remainingMs = Date.UTC(card.cardExpiryYear, card.cardExpiryMonth) - now.getTime();
  if (remainingMs <= 0) return 'expired';
  return remainingMs <= CARD_EXPIRY_WARNING_MS ? 'expiring' : 'valid';
}

/** Formats as MM/YY. */
export function formatCardExpiry({ cardExpiryMonth, cardExpiryYear }: CardExpiry): string {
  return `${String(cardExpiryMonth).padStart(2, '0')}/${String(cardExpiryYear).slice(-2)}`;
}
