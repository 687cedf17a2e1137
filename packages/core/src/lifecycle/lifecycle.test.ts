import { getLifecycleDates } from './lifecycle-dates';
import { countDueSteps, getNextStepDate } from './renewal-schedule';
import { splitByAmount } from './split-by-amount';
import { getTransferLockEnd } from './transfer-lock';

const expiresAt = new Date('2028-03-20T00:30:00Z');
const offsetDays = [30, 7, 1];

test('lifecycle dates count 24-hour days across a leap day and a daylight saving change', () => {
  const periods = { renewalLeadDays: 21, gracePeriodDays: 30, redemptionPeriodDays: 30 };
  expect(getLifecycleDates(expiresAt, periods)).toEqual({
    renewalDeadline: new Date('2028-02-28T00:30:00Z'),
    graceEndsAt: new Date('2028-04-19T00:30:00Z'),
    redemptionEndsAt: new Date('2028-05-19T00:30:00Z'),
  });
});

test.each([
  ['2028-02-19T00:29:59Z', 0],
  ['2028-02-19T00:30:00Z', 1],
  ['2028-03-13T00:30:00Z', 2],
  ['2028-03-22T00:00:00Z', 3],
])('at %s, %i schedule steps are due', (now, expectedCount) => {
  expect(countDueSteps(offsetDays, expiresAt, new Date(now))).toBe(expectedCount);
});

test('the next step follows the completed ones', () => {
  expect(getNextStepDate([1, 30, 7], expiresAt, 1)).toEqual(new Date('2028-03-13T00:30:00Z'));
  expect(getNextStepDate(offsetDays, expiresAt, 3)).toBeNull();
});

test('splitByAmount keeps the order and isolates an item above the maximum', () => {
  expect(splitByAmount([4, 6, 1, 20, 3], (amount) => amount, 10)).toEqual([[4, 6], [1], [20], [3]]);
});

test('the transfer lock counts from the registration or the last transfer', () => {
  const registeredAt = new Date('2027-01-01T00:00:00Z');
  const lockEnd = new Date('2027-03-02T00:00:00Z');
  const domain = { registeredAt, transferredAt: null };
  expect(getTransferLockEnd(domain, 60, new Date(lockEnd - 1))).toEqual(lockEnd);
  expect(getTransferLockEnd(domain, 60, lockEnd)).toBeNull();
  expect(getTransferLockEnd({ registeredAt, transferredAt: lockEnd }, 60, lockEnd)).toEqual(
    new Date('2027-05-01T00:00:00Z'),
  );
});
