import { ApiError } from '@/api/api-error';
import { runForEach } from './run-for-each';

const items = Array.from({ length: 50 }, (_, index) => index);

function createRunner(failingItem, status) {
  return jest.fn(async (item) => {
    if (item === failingItem) throw new ApiError({ status, code: 'refused', detail: 'Refused' });
  });
}

test('a refused item does not stop the others, and each item runs once', async () => {
  const runItem = createRunner(7, 409);
  const { succeededItems, failures } = await runForEach(items, runItem);
  expect(runItem.mock.calls.flat()).toEqual(items);
  expect(succeededItems).toHaveLength(49);
  expect(failures).toEqual([{ item: 7, message: 'Refused' }]);
});

test.each([0, 401])('status %d starts no further item', async (status) => {
  const runItem = createRunner(0, status);
  await runForEach(items, runItem);
  expect(runItem.mock.calls.flat()).toEqual([0, 1, 2, 3]);
});
