import type { ZodType } from 'zod';

/** A batch of transfers makes one registry call per item. */
export const BATCH_TIMEOUT_MS = 120_000;

export interface BatchResult {
  succeededIds: string[];
  failures: { id: string; message: string; current?: Record<string, unknown> }[];
}

/** An action on the selected rows of a list. */
export interface ItemAction<Item> {
  /** An imperative, such as "Decline". */
  label: string;
  /** Tells the user what will happen. */
  description: string;
  destructive?: boolean;
  /** Adds a message field, whose text `runBatch` receives. */
  message?: { label: string; schema: ZodType<{ message: string }> };
  appliesTo: (item: Item) => boolean;
  runBatch: (items: Item[], message: string) => Promise<BatchResult>;
}

export interface ItemType<Item> {
  singular: string;
  plural: string;
  /** Query key prefixes to refetch after an action. */
  invalidates: string[][];
  actions: ItemAction<Item>[];
  describeItem: (item: Item) => { name: string; message: string };
}
