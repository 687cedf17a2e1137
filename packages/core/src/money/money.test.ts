import fc from 'fast-check';
import { CURRENCIES, MAX_AMOUNT_MINOR } from './currency';
import { formatMajorUnits, formatMoney } from './format-money';
import { amountMinorSchema } from './money-schemas';
import { parseMajorUnits } from './parse-major-units';

describe('formatMoney', () => {
  test.each([
    [129900, 'USD', '$1,299.00'],
    [5, 'EUR', '€0.05'],
    [-2598, 'GBP', '-£25.98'],
    [-0, 'USD', '$0.00'],
  ])('formats %i %s as %s', (amountMinor, currency, expected) => {
    expect(formatMoney(amountMinor, currency)).toBe(expected);
  });

  test('omitZeroFraction keeps a non-zero fraction', () => {
    expect(formatMoney(480000, 'USD', { omitZeroFraction: true })).toBe('$4,800');
    expect(formatMoney(480050, 'USD', { omitZeroFraction: true })).toBe('$4,800.50');
    expect(formatMajorUnits(480000, { omitZeroFraction: true })).toBe('4800');
  });
});

describe('parseMajorUnits', () => {
  test.each([
    ['500', 50000],
    ['0', 0],
    ['19.99', 1999],
    ['12,5', 1250],
    ['.99', 99],
    ['500.', 50000],
    [' $1,299.00 ', 129900],
    ['1,299', 129900],
    ['1.299,50 €', 129950],
    ['1\u202f299,50', 129950],
    ['1.299.000', 129900000],
    ['USD 2500', 250000],
  ])('parses %j as %i', (text, expected) => {
    expect(parseMajorUnits(text)).toBe(expected);
  });

  test.each(['', '$', '.', '-5', '1.299', '0,299', '1e3', '5k', '12,34,5', '9'.repeat(20)])(
    'rejects %j',
    (text) => {
      expect(parseMajorUnits(text)).toBeNull();
    },
  );

  test('inverts both formatters', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom(...CURRENCIES),
        fc.record({ omitZeroFraction: fc.boolean() }),
        (amountMinor, currency, options) => {
          expect(parseMajorUnits(formatMoney(amountMinor, currency, options))).toBe(amountMinor);
          expect(parseMajorUnits(formatMajorUnits(amountMinor, options))).toBe(amountMinor);
        },
      ),
      { seed: 1 },
    );
  });
});

test.each([0, -1, 1.5, MAX_AMOUNT_MINOR + 1])('amountMinorSchema rejects %d', (amountMinor) => {
  expect(amountMinorSchema.safeParse(amountMinor).success).toBe(false);
});
