import { MAX_BATCH_ITEM_COUNT } from '@domain-manager/core/bulk/batch-limit';
import { getErrorMessage } from '@/query/get-error-message';
import type { BatchResult } from './item-action';
import type { RunResult } from './run-for-each';

/**
 * Sends one batch at a time. Batches after an abort or a failed request are not started.
 * A failed item takes the `current` values of its failure, so that a retry refers to them.
 */
export async function runInBatches<Item extends { id: string }>(
  items: readonly Item[],
  runBatch: (items: Item[]) => Promise<BatchResult>,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (processedCount: number) => void },
): Promise<RunResult<Item>> {
  const result: RunResult<Item> = { succeededItems: [], failures: [] };
  for (let offset = 0; offset < items.length && !signal.aborted; offset += MAX_BATCH_ITEM_COUNT) {
    const batch = items.slice(offset, offset + MAX_BATCH_ITEM_COUNT);
    try {
      const { succeededIds, failures } = await runBatch(batch);
      for (const item of batch) {
        const failure = failures.find(({ id }) => id === item.id);
        if (failure)
          result.failures.push({ item: { ...item, ...failure.current }, message: failure.message });
        else if (succeededIds.includes(item.id)) result.succeededItems.push(item);
      }
    } catch (error) {
      const message = getErrorMessage(error);
      result.failures.push(...batch.map((item) => ({ item, message })));
      break;
    }
    onProgress(offset + batch.length);
  }
  return result;
}
