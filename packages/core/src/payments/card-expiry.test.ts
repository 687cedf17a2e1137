import { formatCardExpiry, getCardExpiryState } from './card-expiry';

const card = { cardExpiryMonth: 2, cardExpiryYear: 2028 };

test.each([
  ['2028-01-30T23:59:59Z', 'valid'],
  ['2028-01-31T00:00:00Z', 'expiring'],
  ['2028-02-29T23:59:59Z', 'expiring'],
  ['2028-03-01T00:00:00Z', 'expired'],
])('at %s a card that expires in February 2028 is %s', (now, expected) => {
  expect(getCardExpiryState(card, new Date(now))).toBe(expected);
});

test('formatCardExpiry pads the month', () => {
  expect(formatCardExpiry(card)).toBe('02/28');
});
