import { defineTask } from '../../infrastructure/queue/tasks';

/** Cancels the payments of checkout links that are no longer open. Handled by `sales`. */
export const cancelLinkPaymentsTask = defineTask<{ checkoutLinkId: string }>(
  'cancel-link-payments',
);
