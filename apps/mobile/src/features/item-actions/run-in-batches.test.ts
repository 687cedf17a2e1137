import { ApiError } from '@/api/api-error';
import { runInBatches } from './run-in-batches';

const items = Array.from({ length: 250 }, (_, index) => ({ id: String(index) }));
const options = { signal: new AbortController().signal, onProgress() {} };

async function refuseFirstItem([firstItem, ...otherItems]) {
  return {
    succeededIds: otherItems.map(({ id }) => id),
    failures: [{ id: firstItem.id, message: 'Refused' }],
  };
}

test('sends 100 items per request, and a refused item does not stop the others', async () => {
  const { succeededItems, failures } = await runInBatches(items, refuseFirstItem, options);
  expect(succeededItems).toHaveLength(247);
  expect(failures.map(({ item }) => item.id)).toEqual(['0', '100', '200']);
});

test('a failed request fails its items and starts no further batch', async () => {
  const error = new ApiError({ status: 0, code: 'unreachable', detail: 'Offline' });
  const runBatch = jest.fn().mockImplementationOnce(refuseFirstItem).mockRejectedValue(error);
  const { succeededItems, failures } = await runInBatches(items, runBatch, options);
  expect([succeededItems.length, failures.length]).toEqual([99, 101]);
});

test('an abort reports the batch that was in flight', async () => {
  const controller = new AbortController();
  const { succeededItems } = await runInBatches(items, refuseFirstItem, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(succeededItems).toHaveLength(99);
});
