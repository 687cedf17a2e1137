import { api } from '@/api/client';
import {
  BATCH_TIMEOUT_MS,
  type ItemAction,
  type ItemType,
} from '@/features/item-actions/item-action';
import { describeTransfer } from './describe-transfer';
import type { Transfer } from './transfer-queries';

export function isRetryable({ direction, status }: Transfer): boolean {
  return direction === 'in' && (status === 'rejected' || status === 'cancelled');
}

export function isCancellable({ direction, status }: Transfer): boolean {
  return direction === 'in' && (status === 'awaiting_payment' || status === 'pending_approval');
}

function isAnswerable({ direction, status, supportsApproval }: Transfer): boolean {
  return direction === 'out' && status === 'pending_approval' && supportsApproval;
}

function createBatchRunner(
  action: 'approve' | 'reject' | 'cancel',
): ItemAction<Transfer>['runBatch'] {
  return (transfers) =>
    api.post('/v1/transfers/batch', {
      body: { action, items: transfers.map(({ id }) => ({ id })) },
      timeoutMs: BATCH_TIMEOUT_MS,
    });
}

export const TRANSFER_ITEM_TYPE: ItemType<Transfer> = {
  singular: 'transfer',
  plural: 'transfers',
  invalidates: [['transfers'], ['cart']],
  describeItem: (transfer) => ({
    name: transfer.domainName,
    message: describeTransfer(transfer),
  }),
  actions: [
    {
      label: 'Reject and keep the names',
      description: 'These names stay in your account.',
      appliesTo: isAnswerable,
      runBatch: createBatchRunner('reject'),
    },
    {
      label: 'Approve transfers out',
      description: "These names leave your account at once. You can't undo this.",
      destructive: true,
      appliesTo: isAnswerable,
      runBatch: createBatchRunner('approve'),
    },
    {
      label: 'Cancel transfers in',
      description: 'These names stay at their current registrar, and we refund anything you paid.',
      destructive: true,
      appliesTo: isCancellable,
      runBatch: createBatchRunner('cancel'),
    },
  ],
};
