import fc from 'fast-check';
import { applyMarkup, calculateRetailPrice } from './calculate-retail-price';
import { calculateItemTotal, calculateOrderTotal } from './calculate-total';
import { getYearRange } from './get-year-range';

describe('calculateOrderTotal', () => {
  test('multiplies prices by years and adds each surcharge once', () => {
    const items = [
      { priceMinor: 1299, years: 2, surchargeMinor: 0 },
      { priceMinor: 1500, years: 3, surchargeMinor: 88500 },
    ];
    expect(calculateOrderTotal(items)).toBe(95598);
  });

  test('returns 0 for an empty cart', () => {
    expect(calculateOrderTotal([])).toBe(0);
  });
});

describe('calculateRetailPrice', () => {
  test('averages a first-year promotion over the term and rounds up', () => {
    const quote = { standardCostMinor: 199 + 2 * 3000, years: 3, markupPercent: 10 };
    expect(calculateRetailPrice(quote)).toEqual({ priceMinor: 2273, surchargeMinor: 0 });
  });

  test('returns the excess of a premium quote as the surcharge', () => {
    const quote = { standardCostMinor: 3000, premiumCostMinor: 97000, years: 2, markupPercent: 0 };
    expect(calculateRetailPrice(quote)).toEqual({ priceMinor: 1500, surchargeMinor: 94000 });
  });

  test('does not round up an exact result', () => {
    expect(applyMarkup(1000, 10)).toBe(1100);
  });

  test('never sells below cost', () => {
    const quotes = fc.record({
      standardCostMinor: fc.nat(1_000_000),
      premiumCostMinor: fc.nat(100_000_000),
      years: fc.integer({ min: 1, max: 10 }),
      markupPercent: fc.nat(100),
    });
    fc.assert(
      fc.property(quotes, (quote) => {
        const totalMinor = calculateItemTotal({
          ...calculateRetailPrice(quote),
          years: quote.years,
        });
        expect(totalMinor).toBeGreaterThanOrEqual(
          Math.max(quote.standardCostMinor, quote.premiumCostMinor),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getYearRange', () => {
  const now = new Date('2027-01-07T12:00:00Z');

  test('applies the limits of the extension to a registration', () => {
    expect(getYearRange({ minYears: 2, maxYears: 20 })).toEqual({ minYears: 2, maxYears: 10 });
  });

  test.each([
    ['4 years remain of 10', '2031-01-07T12:00:00Z', 10, 6],
    ['4 years and 1 second remain of 10', '2031-01-07T12:00:01Z', 10, 5],
    ['1 month remains of 5', '2027-02-07T12:00:00Z', 5, 4],
    ['1 month remains of a fixed 1-year term', '2027-02-07T12:00:00Z', 1, 1],
    ['13 months remain of a fixed 1-year term', '2028-02-07T12:00:00Z', 1, 0],
    ['the name has expired', '2027-01-01T00:00:00Z', 10, 10],
    ['more than 9 years remain', '2036-06-01T00:00:00Z', 10, 0],
  ])('limits a renewal when %s', (_description, expiresAt, maxYears, expected) => {
    const range = getYearRange({ minYears: 1, maxYears }, { expiresAt: new Date(expiresAt), now });
    expect(range.maxYears).toBe(expected);
  });
});
