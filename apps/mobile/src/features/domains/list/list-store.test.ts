import { formatListParams, parseListParams } from './list-params';
import { createListStore } from './list-store';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T23:59:00Z') }));
afterEach(() => jest.useRealTimers());

test('an expiry window follows the date, except while the filter is the selection', () => {
  const { getState } = createListStore(parseListParams({ expiresWithinDays: '7' }));
  const { actions } = getState();
  actions.selectAll();
  jest.setSystemTime(new Date('2027-01-02T00:00:00Z'));
  actions.refreshExpiryBound();
  expect(getState().filter.expiresBefore).toBe('2027-01-08');

  actions.clearSelection();
  actions.refreshExpiryBound();
  expect(getState().filter.expiresBefore).toBe('2027-01-09');
  expect(formatListParams(getState())).toEqual({ expiresWithinDays: '7' });
});

test('only a change of expiresBefore clears the expiry window', () => {
  const { getState } = createListStore(parseListParams({ expiresWithinDays: '7' }));
  getState().actions.updateFilter({ locked: true });
  expect(formatListParams(getState())).toEqual({ locked: 'true', expiresWithinDays: '7' });
  getState().actions.updateFilter({ expiresBefore: '2027-05-01' });
  expect(formatListParams(getState())).toEqual({ locked: 'true', expiresBefore: '2027-05-01' });
});

test.each(['', '0', '1.5', '3651', 'soon'])('ignores expiresWithinDays=%s', (expiresWithinDays) => {
  expect(formatListParams(parseListParams({ expiresWithinDays }))).toEqual({});
});
