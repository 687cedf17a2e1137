import type { ZodType } from 'zod';

/** An action on the selected rows of a list, sent as one request per row. */
export interface ItemAction<Item> {
  /** An imperative, such as "Decline". */
  label: string;
  /** Tells the user what will happen. */
  description: string;
  destructive?: boolean;
  /** Adds a message field, whose text `run` receives. */
  message?: { label: string; schema: ZodType<{ message: string }> };
  appliesTo: (item: Item) => boolean;
  run: (item: Item, message: string) => Promise<unknown>;
}

export interface ItemType<Item> {
  singular: string;
  plural: string;
  /** Query key prefixes to refetch after an action. */
  invalidates: string[][];
  actions: ItemAction<Item>[];
  describeItem: (item: Item) => { name: string; message: string };
}
