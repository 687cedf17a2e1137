import { MAX_BATCH_ITEM_COUNT } from '@domain-manager/core/bulk/batch-limit';
import { forEachAsync, uniqBy } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { convertToProblem } from './error-handler';

const CONCURRENCY = 4;

export function createBatchSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1)
    .max(MAX_BATCH_ITEM_COUNT, `A request can have at most ${MAX_BATCH_ITEM_COUNT} items.`);
}

export const batchResultSchema = z.object({
  succeededIds: z.array(z.string()),
  failures: z.array(
    z.object({
      id: z.string(),
      code: z.string(),
      message: z.string(),
      current: z
        .record(z.string(), z.unknown())
        .optional()
        .describe("The item's current values, if they differ from its `expected` values."),
    }),
  ),
});

type BatchResult = z.output<typeof batchResultSchema>;

/** Calls `runItem` once per id. An item's failure does not affect the others. */
export async function runBatch<Item extends { id: string }>(
  context: Context,
  request: FastifyRequest,
  items: Item[],
  runItem: (item: Item) => Promise<unknown>,
): Promise<BatchResult> {
  const result: BatchResult = { succeededIds: [], failures: [] };
  await forEachAsync(
    uniqBy(items, ({ id }) => id.toLowerCase()),
    async (item) => {
      try {
        await runItem(item);
        result.succeededIds.push(item.id);
      } catch (error) {
        const { code, detail, members } = convertToProblem(context, error, request);
        const current = members.current as Record<string, unknown> | undefined;
        result.failures.push({ id: item.id, code, message: detail, current });
      }
    },
    { concurrency: CONCURRENCY },
  );
  return result;
}
