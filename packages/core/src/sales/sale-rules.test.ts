import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '../money/currency';
import { createLeaseSchedule } from './create-lease-schedule';
import { formatNetProceeds } from './format-net-proceeds';
import {
  calculateFirstInstallment,
  calculateInstallmentAmounts,
  MAX_LEASE_MONTH_COUNT,
  MIN_LEASE_MONTH_COUNT,
} from './lease-schedule';
import { getPurchaseOptions } from './purchase-options';
import { calculateFeeShare, calculateSaleProceeds } from './sale-fee';

const policy = { feePercent: 5, minFeeMinor: 100 };

test.each([
  [50000, 2500, 47500],
  [2010, 101, 1909],
  [1000, 100, 900],
  [60, 60, 0],
])('a price of %i has a fee of %i and nets %i', (priceMinor, feeMinor, netMinor) => {
  expect(calculateSaleProceeds(priceMinor, policy)).toEqual({ feeMinor, netMinor });
});

test.each([
  ['USD', null, '$475.00'],
  ['USD', 1217, '$462.83'],
  ['EUR', 1217, '€475.00 − $12.17'],
])('net proceeds in %s with transfer price %s are %s', (currency, transferPriceMinor, expected) => {
  expect(formatNetProceeds(47500, currency, transferPriceMinor)).toBe(expected);
});

test('installments sum to the price, and their fee shares to the fee', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: MAX_AMOUNT_MINOR }),
      fc.integer({ min: MIN_LEASE_MONTH_COUNT, max: MAX_LEASE_MONTH_COUNT }),
      (priceMinor, monthCount) => {
        const sale = { priceMinor, ...calculateSaleProceeds(priceMinor, policy) };
        const amounts = calculateInstallmentAmounts(priceMinor, monthCount);
        let paidMinor = 0;
        let withheldMinor = 0;
        for (const amountMinor of amounts) {
          withheldMinor += calculateFeeShare(sale, paidMinor, amountMinor);
          paidMinor += amountMinor;
        }
        expect(amounts).toHaveLength(monthCount);
        expect(amounts[0]).toBe(calculateFirstInstallment(priceMinor, monthCount));
        expect(amounts[0] - amounts.at(-1)).toBeLessThanOrEqual(1);
        expect([paidMinor, withheldMinor]).toEqual([priceMinor, sale.feeMinor]);
      },
    ),
    { seed: 6 },
  );
});

test('due dates keep the starting day after a short month', () => {
  const schedule = createLeaseSchedule(1000, 3, new Date('2028-01-31T23:30:00Z'));
  expect(schedule.map(({ dueAt }) => dueAt.toISOString())).toEqual([
    '2028-01-31T23:30:00.000Z',
    '2028-02-29T23:30:00.000Z',
    '2028-03-31T23:30:00.000Z',
  ]);
});

test.each([
  ['buy_now', 500, null, { canBuy: true, canLease: false, canOffer: false }],
  ['buy_now', 500, 100, { canBuy: true, canLease: false, canOffer: true }],
  ['lease_to_own', 500, null, { canBuy: true, canLease: true, canOffer: false }],
  ['make_offer', 500, null, { canBuy: false, canLease: false, canOffer: true }],
])('options of %s at %s with minimum offer %s', (method, priceMinor, minOfferMinor, expected) => {
  expect(getPurchaseOptions({ method, priceMinor, minOfferMinor })).toEqual(expected);
});
