import { getLifecycleDates } from './lifecycle-dates';
import { getNextStepDate, selectDueItems } from './renewal-schedule';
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
  ['2028-02-19T00:29:59Z', 0, []],
  ['2028-02-19T00:30:00Z', 0, [1, 1]],
  ['2028-03-12T23:00:00Z', 1, []],
  ['2028-03-13T00:30:00Z', 1, [2, 2]],
  ['2028-03-25T00:00:00Z', 1, [3, 3, 3]],
])('at %s with %i steps done, the due counts are %j', (now, doneCount, expectedCounts) => {
  const deadlines = [expiresAt, '2028-03-20T23:59:00Z', '2028-03-21T00:00:00Z'];
  const dueItems = selectDueItems(
    deadlines.map((deadline) => ({ renewalDeadline: new Date(deadline) })),
    { offsetDays, now: new Date(now), getDoneCount: () => doneCount },
  );
  expect(dueItems.map(({ dueCount }) => dueCount)).toEqual(expectedCounts);
});

test('the next step follows the completed ones', () => {
  expect(getNextStepDate([1, 30, 7], expiresAt, 1)).toEqual(new Date('2028-03-13T00:30:00Z'));
  expect(getNextStepDate(offsetDays, expiresAt, 3)).toBeNull();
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
