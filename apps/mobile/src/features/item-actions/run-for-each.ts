import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/query/get-error-message';

const CONCURRENCY = 4;

export interface RunResult<Item> {
  succeededItems: Item[];
  failures: { item: Item; message: string }[];
}

/** A lost connection, an ended session or a dismissed proof would fail every later item too. */
function isFatalError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status === 401);
}

/** Calls `runItem` for each item, a few at a time. Items after a fatal error are not started. */
export async function runForEach<Item>(
  items: readonly Item[],
  runItem: (item: Item) => Promise<unknown>,
): Promise<RunResult<Item>> {
  const result: RunResult<Item> = { succeededItems: [], failures: [] };
  const sharedIterator = items.values();
  let hasFatalError = false;

  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) {
      if (hasFatalError) return;
      try {
        await runItem(item);
        result.succeededItems.push(item);
      } catch (error) {
        hasFatalError ||= isFatalError(error);
        result.failures.push({ item, message: getErrorMessage(error) });
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return result;
}
