import { readFileSync } from 'node:fs';

import { createForSaleRecords } from './for-sale-records';
import { listingParamsSchema } from './listing-schemas';
import { parsePriceList } from './parse-price-list';
import { adjustPrice, applyPrice, findPriceWarning } from './price-rules';

const terms = {
  method: 'buy_now',
  currency: 'USD',
  priceMinor: 100_000,
  minOfferMinor: null,
  floorPriceMinor: null,
  autoAccept: false,
  autoCounterMinor: null,
};

test.each([
  [{ priceMinor: 0 }, 'priceMinor'],
  [{ priceMinor: null }, 'priceMinor'],
  [{ method: 'lease_to_own', priceMinor: null }, 'priceMinor'],
  [{ method: 'lease_to_own', leaseMonthCount: 61 }, 'leaseMonthCount'],
  [{ method: 'lease_to_own', leaseMonthCount: 12, priceMinor: 500 }, 'leaseMonthCount'],
  [{ currency: 'JPY' }, 'currency'],
  [{ minOfferMinor: 100_001 }, 'minOfferMinor'],
  [{ autoAccept: true }, 'floorPriceMinor'],
  [{ floorPriceMinor: 60_000, autoCounterMinor: 50_000 }, 'autoCounterMinor'],
])('listingParamsSchema rejects %j', (override, expectedField) => {
  const { error } = listingParamsSchema.safeParse({ ...terms, ...override });
  expect(error.issues.map((issue) => issue.path[0])).toEqual([expectedField]);
});

test.each([
  [480_000, -10, 'nearest_1', 432_000],
  [123_400, 7.5, 'nearest_10', 133_000],
  [480_000, -10, 'nearest_100', 430_000],
  [480_000, -10, 'ending_99', 429_900],
  [2000, -10, 'nearest_100', 1800],
  [14_000, 5, 'ending_99', 14_700],
])('adjustPrice(%i, %d, %s) is %i', (priceMinor, percent, rounding, expected) => {
  expect(adjustPrice(priceMinor, percent, rounding)).toBe(expected);
});

test('applyPrice lowers a minimum offer that would exceed the price', () => {
  expect(applyPrice({ ...terms, minOfferMinor: 90_000 }, 80_000).minOfferMinor).toBe(80_000);
});

test.each([
  [{ priceMinor: 50_000 }, null],
  [{ priceMinor: 49_999 }, 'Cut by more than half'],
  [{ priceMinor: 1000 }, 'Below its cost of $12'],
  [{ floorPriceMinor: 2000 }, null],
  [{ floorPriceMinor: 2000, autoAccept: true }, 'Cut by more than half'],
  [{ floorPriceMinor: 2000, autoCounterMinor: 2000 }, 'Cut by more than half'],
])('findPriceWarning after %j is %j', (override, expected) => {
  const cost = { amountMinor: 1200, currency: 'USD' };
  expect(findPriceWarning(terms, { ...terms, ...override }, cost)).toBe(expected);
});

test('createForSaleRecords writes one tag per record', () => {
  const records = createForSaleRecords({ priceMinor: 99_950, currency: 'EUR' }, 'https://m.test/a');
  expect(records.map(({ host, value }) => `${host} ${value}`)).toEqual([
    '_for-sale v=FORSALE1;furi=https://m.test/a',
    '_for-sale v=FORSALE1;fval=EUR999.50',
  ]);
});

describe('parsePriceList', () => {
  const readSample = (fileName) => readFileSync(`test/samples/${fileName}`, 'utf8');
  const expectedResults = JSON.parse(readSample('expected.json'));

  test.each(['afternic-upload.csv', 'dan-upload.csv', 'sedo-export.csv'])(
    'reads %s',
    (fileName) => {
      const expectedEntries = expectedResults[fileName].rows
        .filter((row) => row.priceMinor)
        .map(({ name, priceMinor, currency }) => [name, { priceMinor, currency }]);
      expect(parsePriceList(readSample(fileName)).prices).toEqual(
        Object.fromEntries(expectedEntries),
      );
    },
  );

  test('reads pasted lines and reports the rows that it skips', () => {
    const { prices, rejectedRows } = parsePriceList(
      'Möwe.de\t€1.299,50\na.com\t1.299\nb.com\t\nxn--mwe-sna.de\t5',
    );
    expect(prices).toEqual({ 'xn--mwe-sna.de': { priceMinor: 129_950, currency: 'EUR' } });
    expect(rejectedRows.map((row) => row.line)).toEqual([2, 3, 4]);
  });

  test('never reads an unquoted 1,299 as 1', () => {
    expect(parsePriceList('a.com,1,299').ok).toBe(false);
    expect(parsePriceList('Domain,Price\na.com,1,299').prices).toEqual({});
  });

  test('does not take a renewal price or an appraisal for the asking price', () => {
    expect(parsePriceList('Domain,Renewal Price,Estimated Value\na.com,10,900').ok).toBe(false);
  });
});
