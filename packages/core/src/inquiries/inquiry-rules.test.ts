import { getAutomaticResponse } from './automatic-response';
import { offerSchema } from './inquiry-schemas';
import { getNextInquiryStatus } from './inquiry-status';

test.each([
  ['new', 'seller_message', 'replied'],
  ['countered', 'buyer_offer', 'countered'],
  ['checkout_sent', 'seller_message', 'checkout_sent'],
  ['checkout_sent', 'expire', 'expired'],
  ['expired', 'buyer_message', 'new'],
  ['declined', 'buyer_message', 'declined'],
  ['declined', 'buyer_offer', 'new'],
  ['paid', 'counter', null],
  ['completed', 'send_checkout', null],
  ['completed', 'buyer_message', 'completed'],
])('status %s and event %s give %s', (status, event, expected) => {
  expect(getNextInquiryStatus(status, event)).toBe(expected);
});

describe('getAutomaticResponse', () => {
  const now = new Date('2027-01-01T00:00:00Z');
  const rules = {
    floorPriceMinor: 3000,
    autoAccept: true,
    autoCounterMinor: 4000,
    purchasableAt: null,
  };
  const negotiation = {
    offerMinor: 3000,
    offerCount: 1,
    hasCounter: false,
    hasManualResponse: false,
  };

  test.each([
    ['accepts the floor price', {}, {}, { action: 'accept', amountMinor: 3000 }],
    ['counters below it', {}, { offerMinor: 2999 }, { action: 'counter', amountMinor: 4000 }],
    ['counters only once', {}, { offerMinor: 2999, hasCounter: true }, null],
    ['needs autoAccept to accept', { autoAccept: false }, {}, null],
    ['needs a floor price', { floorPriceMinor: null }, {}, null],
    ['respects a price hold', { purchasableAt: new Date('2027-01-01T00:01:00Z') }, {}, null],
    ['stops after a manual response', {}, { hasManualResponse: true }, null],
    ['stops after three offers', {}, { offerCount: 4 }, null],
  ])('%s', (_, ruleOverrides, overrides, expected) => {
    expect(
      getAutomaticResponse({ ...rules, ...ruleOverrides }, { ...negotiation, ...overrides }, now),
    ).toEqual(expected);
  });
});

describe('offerSchema', () => {
  const offer = { email: ' Buyer@Example.com ', offerMinor: 500 };

  test('normalizes the address and defaults the message', () => {
    expect(offerSchema.parse(offer)).toEqual({ ...offer, email: 'buyer@example.com', message: '' });
  });

  test.each([
    { email: 'a@example.com\r\nBcc: b@example.com' },
    { email: '<b>a</b>@example.com' },
    { offerMinor: 0 },
    { message: 'x'.repeat(10_001) },
    { message: 'a\0b' },
  ])('rejects invalid input %#', (overrides) => {
    expect(offerSchema.safeParse({ ...offer, ...overrides }).success).toBe(false);
  });
});
