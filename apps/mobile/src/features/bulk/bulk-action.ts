import type { ComponentType } from 'react';
import type { IconComponent } from '@/ui/icon';

export interface BulkActionFormProps<Params> {
  /** The params that were submitted before, when the user returns from the review. */
  initialParams: Params | undefined;
  /** Creates the plan. It rejects with the server's field errors, whose paths are within `params`. */
  onSubmit: (params: Params) => Promise<unknown>;
}

export const BULK_ACTION_CATEGORIES = ['Settings', 'DNS', 'Organise', 'Selling'] as const;

/** The app's side of a server action. `bulk-actions.ts` lists them all. */
export interface BulkAction<Params = unknown> {
  /** The name of the server action. */
  name: string;
  category: (typeof BULK_ACTION_CATEGORIES)[number];
  icon: IconComponent;
  /** An imperative, such as "Set nameservers". */
  title: string;
  description: string;
  /** Renders its fields inside `ActionForm`. */
  Form: ComponentType<BulkActionFormProps<Params>>;
  /** Returns one line for the review and the job. */
  describeParams: (params: Params) => string;
  /** For params that name their domains. Opened without a selection, the action then needs none. */
  selectNames?: (params: Params) => string[];
  /** Shortens a before or after value of the review. */
  summarizeValue?: (text: string) => string;
  /** Shows values in the monospace face, as for DNS. */
  isMonospace?: boolean;
}

export function defineBulkAction<Params>(action: BulkAction<Params>): BulkAction {
  return action as BulkAction;
}
